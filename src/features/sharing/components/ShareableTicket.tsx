import {compact} from 'es-toolkit';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {hasKnownDay} from '@stublight/domain/concerts/concertSchedule';
import {
  getArtworkSeed,
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueAndCity} from '@stublight/domain/concerts/venueLabels';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {Perforation} from '../../../components/artwork/Perforation';
import {ConcertArtwork} from '../../../components/concerts/ConcertImage';
import {formatConcertSubtitle} from '../../../components/concerts/formatConcertSubtitle';
import {TicketValues} from '../../../components/concerts/TicketCard';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {useFormatters} from '../../../i18n/useFormatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII, SCREEN_GUTTER} from '../../../theme/metrics';
import {DarkThemeScope} from '../../../theme/ThemeContext';
import {BrandMark} from '../BrandMark';

interface ShareableTicketProps {
  concert: ResolvedConcert;
  ref: Ref<View>;
}

/** The view that becomes the shared image. It shows the artist's image, never the private cover photo. */
export function ShareableTicket({
  concert,
  ref,
}: ShareableTicketProps): ReactElement {
  const {t} = useTranslation(['sharing', 'common']);
  const styles = useStyles();
  const {formatDate, formatConcertDate, formatStartTime} = useFormatters();
  const palette = getArtworkPalette(getArtworkSeed(concert));
  const subtitle = formatConcertSubtitle(concert);
  const startTime = formatStartTime(concert);
  const dateValues = compact([
    hasKnownDay(concert) && {
      label: t('day'),
      value: formatDate(concert.localDate, 'shortWeekday'),
    },
    {label: t('date'), value: formatConcertDate(concert)},
    startTime !== null && {label: t('time'), value: startTime},
  ]);

  return (
    <View ref={ref} collapsable={false} style={styles.canvas}>
      <View style={styles.ticket}>
        <View style={styles.artwork}>
          <ConcertArtwork concert={concert} />
          {concert.status === 'cancelled' ? (
            <Badge tone="error" label={t('common:status.cancelled')} />
          ) : (
            <DarkThemeScope>
              <Badge tone="overlay" label={t('admitOne')} />
            </DarkThemeScope>
          )}
        </View>
        <PaletteSurface palette={palette} fill="light" style={styles.part}>
          <AppText variant="heading">{getConcertTitle(concert)}</AppText>
          {subtitle !== '' && (
            <AppText variant="bodyStrong">{subtitle}</AppText>
          )}
          <AppText variant="bodyStrong">{formatVenueAndCity(concert)}</AppText>
        </PaletteSurface>
        <Perforation lineColor={palette.primary} />
        <PaletteSurface palette={palette} fill="light" style={styles.part}>
          <TicketValues values={dateValues} />
        </PaletteSurface>
      </View>
      <BrandMark />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: {
    gap: 12,
    padding: SCREEN_GUTTER,
    paddingBottom: 12,
    backgroundColor: colors.background,
  },
  ticket: {overflow: 'hidden', borderRadius: RADII.ticket},
  artwork: {height: 170, padding: 16},
  part: {paddingHorizontal: 18, paddingVertical: 14},
}));
