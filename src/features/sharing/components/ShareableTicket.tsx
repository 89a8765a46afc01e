import {compact} from 'es-toolkit';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hasKnownDay} from '@stublight/domain/concerts/concertSchedule';
import {
  getArtworkSeed,
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {ArtworkBanner} from '../../../components/artwork/ArtworkBanner';
import {formatConcertSubtitle} from '../../../components/concerts/formatConcertSubtitle';
import {
  TicketCard,
  TicketValues,
} from '../../../components/concerts/TicketCard';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {useFormatters} from '../../../i18n/useFormatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {SCREEN_GUTTER} from '../../../theme/metrics';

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
  const title = getConcertTitle(concert);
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
      <TicketCard
        top={
          <>
            <ArtworkBanner
              artwork={
                <ArtistImage
                  artist={{
                    ...getArtworkSeed(concert),
                    imageUrl: concert.headliner.imageUrl,
                  }}
                />
              }
              badge={t('admitOne')}
              scrimOpacity={0.72}
              style={styles.banner}>
              <AppText variant="heading">{title}</AppText>
              {subtitle !== '' && (
                <AppText variant="bodyStrong">{subtitle}</AppText>
              )}
            </ArtworkBanner>
            <View accessible style={styles.venue}>
              <AppText variant="overline" color="textSubtle">
                {t('venue')}
              </AppText>
              <AppText variant="cardTitle">
                {compact([concert.venue.name, concert.venue.city]).join(', ')}
              </AppText>
            </View>
          </>
        }>
        <TicketValues values={dateValues} />
      </TicketCard>
      <View style={styles.brand}>
        <Icon name="ticket-confirmation" size={18} color="emphasis" />
        <AppText variant="label">{t('common:appName')}</AppText>
      </View>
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
  banner: {minHeight: 200},
  venue: {gap: 4, paddingHorizontal: 18, paddingVertical: 14},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
}));
