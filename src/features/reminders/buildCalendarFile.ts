import {compact} from 'es-toolkit';
import {createEvent, type DateArray, type DateTime} from 'ics';
import {getConcertEndAt} from '@stublight/domain/concerts/concertStatus';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {addLocalDays, toUtcDate} from '@stublight/domain/time/localDates';
import {formatVenueLocation} from '../../components/concerts/formatVenueLocation';
import {i18n} from '../../i18n/i18n';
import {getConcertUrl} from '../deepLinks/deepLinkUrls';

function toDateArray(localDate: string): DateArray {
  const date = toUtcDate(localDate);
  return [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
}

/** A concert without a start time is an all-day event. */
function getEventPeriod(concert: ResolvedConcert): {
  start: DateTime;
  end: DateTime;
} {
  if (concert.datePrecision === 'time')
    return {start: concert.startAt, end: getConcertEndAt(concert)};
  return {
    start: toDateArray(concert.localDate),
    end: toDateArray(addLocalDays(concert.localDate, 1)),
  };
}

/** Returns iCalendar text. It leaves the notes out, since calendars are often shared. */
export function buildCalendarFile(concert: ResolvedConcert): string {
  const {venue, lineup, tourName} = concert;
  const artistNames = lineup.map(entry => entry.artist.name).join(', ');
  const {error, value} = createEvent({
    ...getEventPeriod(concert),
    productId: 'app.stublight',
    uid: concert.id,
    title: i18n.t('calendar.eventTitle', {
      ns: 'reminders',
      title: getConcertTitle(concert),
      venue: venue.name,
    }),
    location: compact([venue.name, formatVenueLocation(venue)]).join(', '),
    description: compact([
      tourName,
      artistNames,
      getConcertUrl(concert.id),
    ]).join('\n'),
  });
  if (!value) throw error;
  return value;
}
