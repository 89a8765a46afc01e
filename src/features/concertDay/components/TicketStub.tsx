import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {isImage} from '@stublight/domain/attachments/fileFormats';
import {
  getArtworkSeed,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Icon} from '../../../components/primitives/Icon';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {selectAttachments} from '../../../database/queries/attachmentQueries';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {AttachmentImage} from '../../attachments/AttachmentImage';

const MAX_THUMBNAIL_FONT_SCALE = 1.4;

/** The seat, and the concert's ticket in one tap. */
export function TicketStub({
  concert,
  style,
}: {
  concert: ResolvedConcert;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const {t} = useTranslation('concertDay', {keyPrefix: 'ticket'});
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {fontScale} = useWindowDimensions();
  const concertId = concert.id;
  const attachments = useDatabaseQuery(selectAttachments, concertId);
  const tickets = attachments?.filter(({kind}) => kind === 'ticket') ?? [];
  const [ticket] = tickets;

  function openTicket(): void {
    if (ticket)
      navigation.navigate('AttachmentViewer', {
        concertId,
        attachmentId: ticket.id,
      });
    else navigation.navigate('Attachments', {concertId});
  }

  return (
    <PaletteSurface
      palette={getArtworkPalette(getArtworkSeed(concert))}
      fill="light"
      style={[styles.stub, style]}>
      {fontScale <= MAX_THUMBNAIL_FONT_SCALE && (
        <View aria-hidden style={styles.thumbnail}>
          {ticket && isImage(ticket) ? (
            <AttachmentImage attachment={ticket}>
              <Icon name="qrcode" size={44} />
            </AttachmentImage>
          ) : (
            <Icon name={ticket ? 'file-pdf-box' : 'ticket-outline'} size={44} />
          )}
        </View>
      )}
      {attachments && (
        <View style={styles.body}>
          <View style={styles.labels}>
            <AppText variant="mono" style={styles.seat}>
              {concert.seat ?? t('title')}
            </AppText>
            {tickets.length > 1 && (
              <AppText variant="caption">
                {t('count', {count: tickets.length})}
              </AppText>
            )}
          </View>
          <Button
            icon={ticket ? 'ticket-confirmation-outline' : 'plus'}
            label={t(ticket ? 'show' : 'add')}
            onPress={openTicket}
            style={styles.button}
          />
        </View>
      )}
    </PaletteSurface>
  );
}

const useStyles = createThemedStyles(colors => ({
  stub: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 18,
    paddingVertical: 14,
  },
  thumbnail: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.artworkLight,
  },
  body: {flex: 1, gap: 8},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  seat: {flexShrink: 1, textTransform: 'uppercase'},
  button: {paddingHorizontal: 8, minHeight: 48},
}));
