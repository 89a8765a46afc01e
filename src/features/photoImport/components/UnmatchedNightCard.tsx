import {compact, union, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import {parsePartialDate} from '@stublight/domain/concerts/concertSchedule';
import {DateBlock} from '../../../components/concerts/DateBlock';
import {Button} from '../../../components/primitives/Button';
import {Card} from '../../../components/primitives/Card';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useFormatters} from '../../../i18n/useFormatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import type {UnmatchedNight} from '../planPhotoImport';
import type {ChoiceProps} from './ChoiceProps';
import {PhotoStrip} from './PhotoStrip';

export function UnmatchedNightCard({
  night,
  photos,
  choices,
  onChoose,
}: UnmatchedNight & ChoiceProps): ReactElement {
  const {t} = useTranslation('photoImport');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {formatDate, formatTime} = useFormatters();
  const times = compact([photos[0], photos.at(-1)]).map(photo =>
    formatTime(photo.captureTime.slice(11, 16)),
  );
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('unmatched.title')}
        subtitle={`${formatDate(night, 'full')} · ${uniq(times).join('–')}`}
        leading={
          <DateBlock
            date={parsePartialDate(night)}
            palette={ARTWORK_PALETTES.bone}
            surface="card"
          />
        }
      />
      <PhotoStrip photos={photos} />
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          label={t('unmatched.exclude')}
          onPress={() =>
            onChoose({
              excludedUris: union(
                choices.excludedUris,
                photos.map(photo => photo.uri),
              ),
            })
          }
          style={styles.button}
        />
        <Button
          isCompact
          variant="tinted"
          icon="plus"
          label={t('unmatched.addConcert')}
          onPress={() =>
            navigation.push('AddConcert', {
              draft: {values: {date: night}, source: 'photos'},
            })
          }
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {padding: 12, paddingTop: 2, borderColor: colors.emphasisOutline},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12},
  button: {flexGrow: 1},
}));
