import {parseISO} from 'date-fns/parseISO';
import {compact} from 'es-toolkit';
import {getConcertEndAt} from '@stublight/domain/concerts/concertStatus';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLocation} from '../../components/concerts/formatVenueLocation';
import {i18n} from '../../i18n/i18n';
import type {CalendarEvent} from '../../platform/EventEditor';
import {getConcertUrl} from '../deepLinks/deepLinkUrls';

/** A concert without a start time is an all-day event. */
function getEventPeriod(
  concert: ResolvedConcert,
): Pick<CalendarEvent, 'startAt' | 'endAt' | 'isAllDay'> {
  if (concert.datePrecision === 'time')
    return {
      startAt: concert.startAt,
      endAt: getConcertEndAt(concert),
      isAllDay: false,
    };
  const deviceNoonAt = parseISO(`${concert.localDate}T12:00`).getTime();
  return {startAt: deviceNoonAt, endAt: deviceNoonAt, isAllDay: true};
}

/** Leaves the notes out, since calendars are often shared. */
export function buildCalendarEvent(concert: ResolvedConcert): CalendarEvent {
  const {venue, lineup, tourName} = concert;
  const artistNames = lineup.map(entry => entry.artist.name).join(', ');
  return {
    ...getEventPeriod(concert),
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
  };
}
