import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {
  hasKnownDay,
  toScheduleInput,
} from '@stublight/domain/concerts/concertSchedule';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLocation} from '../../../components/concerts/formatVenueLocation';
import {getForeignTimezoneLabel} from '../../../components/concerts/getForeignTimezoneLabel';
import {
  TicketCard,
  TicketValues,
} from '../../../components/concerts/TicketCard';
import {AppText} from '../../../components/primitives/AppText';
import {IconTile} from '../../../components/primitives/IconTile';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {countConcerts} from '../../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {useFormatters} from '../../../i18n/useFormatters';

export function ConcertTicket({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('concertDetail');
  const navigation = useAppNavigation();
  const {formatConcertDate, formatDate, formatTime, formatMoney} =
    useFormatters();
  const {venue, doorsTime, seat, priceMinorUnits, currency} = concert;
  const {startTime, endTime} = toScheduleInput(concert);
  const visitFilter: ConcertFilter = {
    venueIds: [venue.id],
    statuses: ['attended'],
  };
  const visitCount = useTimeDependentQuery(countConcerts, visitFilter);

  const hasRoomForWeekday = !doorsTime && !startTime && !seat;
  const values = compact([
    {label: t('date'), value: formatConcertDate(concert)},
    hasRoomForWeekday &&
      hasKnownDay(concert) && {
        label: t('day'),
        value: formatDate(concert.localDate, 'weekday'),
      },
    doorsTime && {label: t('doors'), value: formatTime(doorsTime)},
    startTime && {
      label: getForeignTimezoneLabel(concert) ?? t('time'),
      value: compact([startTime, endTime]).map(formatTime).join('–'),
    },
    seat && {label: t('seat'), value: seat},
    priceMinorUnits !== null &&
      currency && {
        label: t('price'),
        value: formatMoney(priceMinorUnits, currency),
      },
  ]);
  const venueCaption = compact([
    formatVenueLocation(venue),
    visitCount && t('visits', {count: visitCount}),
  ]).join(' · ');

  return (
    <TicketCard
      top={
        <View style={styles.values}>
          <TicketValues values={values} />
        </View>
      }>
      <Touchable
        onPress={() => navigation.push('Venue', {venueId: venue.id})}
        style={styles.venue}>
        <View style={styles.venueText}>
          <AppText variant="cardTitle">{venue.name}</AppText>
          {venueCaption !== '' && (
            <AppText variant="caption" color="textSubtle">
              {venueCaption}
            </AppText>
          )}
        </View>
        <IconTile icon="map-marker" size={48} />
      </Touchable>
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  values: {paddingHorizontal: 18, paddingVertical: 15},
  venue: {flexDirection: 'row', alignItems: 'center', gap: 12},
  venueText: {flex: 1, gap: 2},
});
