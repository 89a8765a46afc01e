import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Perforation} from '../../components/artwork/Perforation';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {AppText} from '../../components/primitives/AppText';
import {Button} from '../../components/primitives/Button';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {usePlatform} from '../../platform/PlatformContext';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {BookingTile} from './components/BookingTile';
import {identifyTicketFile} from './ticketFiles';

const FANNED_TILES = [
  {format: 'pdf', translateY: 7, rotate: '-9deg'},
  {format: 'email', translateY: 0, rotate: '-3deg'},
  {format: 'pass', translateY: 0, rotate: '3deg'},
  {format: 'calendar', translateY: 7, rotate: '9deg'},
] as const;

/** Offers to read a booking. `onSelect` receives the action to run once its sheet has closed. */
export function BookingCard({
  onSelect,
}: {
  onSelect: (action: () => void) => void;
}): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'booking'});
  const styles = useStyles();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const reportUnexpectedError = useErrorReporter();
  const {documentPicker, fileStorage} = usePlatform();

  async function pickFile(): Promise<void> {
    try {
      const file = await documentPicker.pickDocument('booking');
      if (file)
        navigation.navigate('Scan', {
          file: await identifyTicketFile(fileStorage, file),
        });
    } catch (error) {
      reportUnexpectedError(error);
      showToast({message: t('pickerFailed')});
    }
  }

  return (
    <View style={styles.card}>
      <View style={styles.body}>
        <View
          accessible
          role="img"
          aria-label={t('formatList')}
          style={styles.tiles}>
          {FANNED_TILES.map(({format, translateY, rotate}) => (
            <BookingTile
              key={format}
              format={format}
              style={{transform: [{translateY}, {rotate}]}}
            />
          ))}
        </View>
        <AppText role="heading" variant="cardTitle" align="center">
          {t('title')}
        </AppText>
        <AppText variant="caption" color="textSubtle" align="center">
          {t('subtitle')}
        </AppText>
      </View>
      <Perforation notchSize={20} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="tinted"
          icon="content-paste"
          label={t('paste')}
          style={styles.action}
          onPress={() => onSelect(() => navigation.navigate('PasteBooking'))}
        />
        <Button
          isCompact
          variant="tinted"
          icon="folder-outline"
          label={t('pickFile')}
          style={styles.action}
          onPress={() => onSelect(pickFile)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  body: {gap: 4, padding: 14},
  tiles: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginTop: 2,
    marginBottom: 16,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 10, padding: 14},
  action: {flexGrow: 1, borderRadius: RADII.card},
}));
