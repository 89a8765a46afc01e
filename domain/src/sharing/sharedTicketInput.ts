import {pick, without} from 'es-toolkit';
import {buildLineup, type ConcertInput} from '../concerts/concertInput';
import {
  buildConcertSchedule,
  hasKnownDay,
  toPartialDate,
} from '../concerts/concertSchedule';
import {PLACEHOLDER_ARTIST_KEY} from '../concerts/placeholderArtist';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '../concerts/resolvedConcert';
import {toNameKey} from '../text/nameKey';
import {getDeviceTimezone} from '../time/timezones';
import type {SharedTicket} from './sharingSchemas';

/** A title that is not the headliner's name is a festival's. */
export function getFestivalName({
  title,
  artistNames,
}: SharedTicket): string | null {
  return title === artistNames[0] ? null : title;
}

export function toDraftValues(ticket: SharedTicket): Partial<ConcertInput> {
  return {
    ...pick(ticket, ['date', 'startTime', 'venue', 'tourName']),
    festivalName: getFestivalName(ticket),
    lineup: buildLineup(ticket.artistNames.map(name => ({name}))),
  };
}

/** A ticket has no timezone, so the viewer's serves. */
export function isUpcomingTicket(
  {date, startTime}: SharedTicket,
  nowMs: number,
): boolean {
  const {startAt} = buildConcertSchedule(
    {date, startTime, endTime: null},
    getDeviceTimezone(),
  );
  return startAt > nowMs;
}

/**
 * Two fans spell a venue and order a lineup differently, so a common day and one
 * common name suffice. Where either date lacks its day, the venue must match too.
 */
export function isSameConcert(
  ticket: SharedTicket,
  concert: ResolvedConcert,
): boolean {
  const date = toPartialDate(concert);
  const ticketKeys = without(
    [ticket.title, ...ticket.artistNames].map(toNameKey),
    PLACEHOLDER_ARTIST_KEY,
  );
  const concertNames = [
    getConcertTitle(concert),
    ...concert.lineup.map(entry => entry.artist.name),
  ];
  if (!concertNames.some(name => ticketKeys.includes(toNameKey(name))))
    return false;
  if (hasKnownDay(concert) && date === ticket.date) return true;
  return (
    (date.startsWith(ticket.date) || ticket.date.startsWith(date)) &&
    toNameKey(concert.venue.name) === toNameKey(ticket.venue.name)
  );
}
