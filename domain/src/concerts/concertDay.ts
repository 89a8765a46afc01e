import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import type {Concert} from '../records/recordTypes';
import {addLocalDays} from '../time/localDates';
import {toEpochMs, toWallClock} from '../time/timezones';
import {hasKnownDay} from './concertSchedule';
import {getConcertEndAt} from './concertStatus';

/** The day of a concert in the small hours begins this long before its start. */
const MIN_LEAD_TIME_MS = 6 * millisecondsInHour;
const MORNING_AFTER_TIME = '10:00';

/** How long after its end an unrated concert is asked about. */
const RATING_PROMPT_DURATION_MS = 2 * millisecondsInDay;

function getVenueEpochMs(
  {localDate, timezone}: Concert,
  dayOffset: number,
  localTime: string,
): number {
  return toEpochMs(
    {localDate: addLocalDays(localDate, dayOffset), localTime},
    timezone,
  );
}

/** A festival day without an end time lasts at least until midnight. */
function getDayEndAt(concert: Concert): number {
  const endAt = getConcertEndAt(concert);
  return concert.festivalName !== null && concert.endAt === null
    ? Math.max(endAt, getVenueEpochMs(concert, 1, '00:00'))
    : endAt;
}

function isAttending(concert: Concert): boolean {
  return (
    hasKnownDay(concert) &&
    (concert.status === 'upcoming' || concert.status === 'attended')
  );
}

/** True from the start of the concert's day at the venue until the concert ends. */
export function isConcertDay(concert: Concert, nowMs: number): boolean {
  const dayStartAt = Math.min(
    getVenueEpochMs(concert, 0, '00:00'),
    concert.startAt - MIN_LEAD_TIME_MS,
  );
  return (
    isAttending(concert) && nowMs >= dayStartAt && nowMs < getDayEndAt(concert)
  );
}

/** Doors at 23:00 for a start at 00:30 open on the day before. */
export function getDoorsAt(concert: Concert): number | null {
  if (concert.doorsTime === null) return null;
  const doorsAt = getVenueEpochMs(concert, 0, concert.doorsTime);
  return doorsAt - concert.startAt > millisecondsInDay / 2
    ? getVenueEpochMs(concert, -1, concert.doorsTime)
    : doorsAt;
}

/** True for an unrated concert until `RATING_PROMPT_DURATION_MS` after its end. */
export function needsRatingPrompt(concert: Concert, nowMs: number): boolean {
  return (
    isAttending(concert) &&
    concert.rating === 0 &&
    nowMs < getDayEndAt(concert) + RATING_PROMPT_DURATION_MS
  );
}

/** Returns the first 10:00 at the venue after the concert's end. */
export function getMorningAfterAt(concert: Concert): number {
  const {localDate, localTime} = toWallClock(
    getDayEndAt(concert),
    concert.timezone,
  );
  return toEpochMs(
    {
      localDate: addLocalDays(
        localDate,
        localTime < MORNING_AFTER_TIME ? 0 : 1,
      ),
      localTime: MORNING_AFTER_TIME,
    },
    concert.timezone,
  );
}
