import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {toScheduleInput} from '@stublight/domain/concerts/concertSchedule';
import {
  getArtworkSeed,
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLabel} from '@stublight/domain/concerts/venueLabels';
import {Perforation} from '../../components/artwork/Perforation';
import {PosterBanner} from '../../components/artwork/PosterBanner';
import {useIsNarrowLayout} from '../../components/layout/useIsNarrowLayout';
import {AppText} from '../../components/primitives/AppText';
import {ListRow} from '../../components/primitives/ListRow';
import {Touchable} from '../../components/primitives/Touchable';
import {useAppNavigation} from '../../components/useAppNavigation';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {ConcertCover} from '../attachments/ConcertCover';
import {openDirections} from '../map/openDirections';
import {ArrivalForecast} from '../weather/ArrivalForecast';
import {TicketStub} from './components/TicketStub';
import {Timeline} from './components/Timeline';
import {TimesSeenCard} from './components/TimesSeenCard';
import {TimeUntilStart} from './components/TimeUntilStart';

const MAX_LARGE_TITLE_LENGTH = 18;
const MORNING_START_TIME = '06:00';
const EVENING_START_TIME = '17:00';

function getPhase(concert: ResolvedConcert): 'today' | 'tonight' | 'onNow' {
  const {startTime} = toScheduleInput(concert);
  if (startTime === null)
    return concert.festivalName === null ? 'tonight' : 'today';
  if (concert.status === 'attended') return 'onNow';
  return startTime > MORNING_START_TIME && startTime < EVENING_START_TIME
    ? 'today'
    : 'tonight';
}

export function TonightCard({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('concertDay');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const palette = getArtworkPalette(getArtworkSeed(concert));
  const {venue} = concert;

  return (
    <>
      <View style={styles.card}>
        <Touchable
          onPress={() =>
            navigation.navigate('ConcertDetail', {concertId: concert.id})
          }>
          <PosterBanner
            artwork={<ConcertCover concert={concert} />}
            artworkHeight={112}
            palette={palette}
            badge={t(`badge.${getPhase(concert)}`)}>
            <AppText
              variant={
                getConcertTitle(concert).length > MAX_LARGE_TITLE_LENGTH
                  ? 'subheading'
                  : 'title'
              }
              numberOfLines={3}>
              {getConcertTitle(concert)}
            </AppText>
            <View style={styles.subtitle}>
              <AppText variant="caption" style={styles.venue}>
                {formatVenueLabel(concert)}
              </AppText>
              <TimeUntilStart concert={concert} />
            </View>
          </PosterBanner>
        </Touchable>
        <Perforation lineColor={palette.dark} />
        <TicketStub concert={concert} />
        <View style={styles.details}>
          <Timeline concert={concert} />
          <View style={!isNarrow && styles.columns}>
            <View style={!isNarrow && styles.column}>
              <ListRow
                icon="directions"
                title={t('directions')}
                subtitle={venue.city}
                trailing={null}
                onPress={() => openDirections(venue)}
              />
            </View>
            <View style={!isNarrow && styles.column}>
              <ArrivalForecast concert={concert} />
            </View>
          </View>
        </View>
      </View>
      {concert.festivalName === null && (
        <TimesSeenCard concert={concert} palette={palette} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.ticket,
    backgroundColor: colors.card,
  },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  venue: {flexShrink: 1},
  details: {paddingHorizontal: 18, paddingTop: 2, paddingBottom: 6},
  columns: {flexDirection: 'row', alignItems: 'center', gap: 4},
  column: {flexGrow: 1, flexShrink: 1},
}));
