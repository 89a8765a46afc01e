import {xor} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/primitives/Button';
import {RadioIcon} from '../../../components/primitives/RadioIcon';
import {Touchable} from '../../../components/primitives/Touchable';
import {Sheet} from '../../../components/sheets/Sheet';
import {useFormatters} from '../../../i18n/useFormatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import type {PhotoMatch} from '../planPhotoImport';
import type {ChoiceProps} from './ChoiceProps';
import {LimitNotice} from './LimitNotice';
import {PhotoPreview} from './PhotoStrip';

interface PhotoChoiceSheetProps extends ChoiceProps {
  /** Undefined closes the sheet. */
  match: PhotoMatch | undefined;
  onClose: () => void;
}

export function PhotoChoiceSheet({
  match,
  onClose,
  choices: {excludedUris},
  onChoose,
}: PhotoChoiceSheetProps): ReactElement {
  const {t} = useTranslation(['photoImport', 'common']);
  const styles = useStyles();
  const {formatTime} = useFormatters();
  return (
    <Sheet
      isOpen={match !== undefined}
      onClose={onClose}
      title={t('choice.title')}
      subtitle={t('choice.hint')}
      footer={<Button label={t('common:done')} onPress={onClose} />}>
      {match && <LimitNotice match={match} />}
      <View style={styles.grid}>
        {match?.photos.map(photo => {
          const isIncluded = !excludedUris.includes(photo.uri);
          return (
            <Touchable
              key={photo.uri}
              role="checkbox"
              aria-checked={isIncluded}
              aria-label={t('choice.photo', {
                time: formatTime(photo.captureTime.slice(11, 16)),
              })}
              onPress={() =>
                onChoose({excludedUris: xor(excludedUris, [photo.uri])})
              }
              style={styles.cell}>
              <View
                style={!match.photosToAdd.includes(photo) && styles.omitted}>
                <PhotoPreview photo={photo} />
              </View>
              <View style={styles.mark}>
                <RadioIcon isSelected={isIncluded} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -2},
  cell: {width: '25%', padding: 2},
  omitted: {opacity: 0.35},
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.background,
  },
}));
