import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {sortBy} from 'es-toolkit';
import {hasKnownDay} from '../concerts/concertSchedule';
import type {ResolvedConcert} from '../concerts/resolvedConcert';
import {isInSameMetro, type Coordinates} from '../places/coordinates';
import {getCoordinates} from '../places/venueLocation';
import {getUtcOffsetMinutes} from '../time/timezones';

/** Earlier hours belong to the night before. */
const NIGHT_END_HOUR = 6;

export interface PhotoMetadata {
  /** `YYYY-MM-DDTHH:mm:ss` on the camera's wall clock. */
  captureTime: string | null;
  coordinates: Coordinates | null;
}

/** A concert's night and hours. Its milliseconds count the venue's wall clock as if it were UTC. */
export interface ConcertHours {
  concert: ResolvedConcert;
  night: string;
  startMs: number;
  endMs: number;
}

function toWallClockMs(captureTime: string): number {
  return Date.parse(`${captureTime}Z`);
}

function getNightAt(wallClockMs: number): string {
  return new Date(wallClockMs - NIGHT_END_HOUR * millisecondsInHour)
    .toISOString()
    .slice(0, 10);
}

/** Returns the `YYYY-MM-DD` of the evening that `captureTime` belongs to. */
export function getCaptureNight(captureTime: string): string {
  return getNightAt(toWallClockMs(captureTime));
}

export function getConcertHours(concert: ResolvedConcert): ConcertHours {
  const {startAt, endAt, timezone, durationMinutes} = concert;
  const offsetMs =
    getUtcOffsetMinutes(startAt, timezone) * millisecondsInMinute;
  const startMs = startAt + offsetMs;
  const endMs =
    endAt === null
      ? startMs + durationMinutes * millisecondsInMinute
      : endAt + offsetMs;
  return {concert, night: getNightAt(startMs), startMs, endMs};
}

function getDistanceMs(
  wallClockMs: number,
  {startMs, endMs}: ConcertHours,
): number {
  return Math.max(0, startMs - wallClockMs, wallClockMs - endMs);
}

/** Returns the concerts of the photo's night, and any that was still running, the closest in time first. */
export function findPhotoConcerts(
  captureTime: string,
  candidates: ConcertHours[],
): ResolvedConcert[] {
  const captureMs = toWallClockMs(captureTime);
  const night = getNightAt(captureMs);
  const matches = candidates.filter(
    hours =>
      (hours.night === night || getDistanceMs(captureMs, hours) === 0) &&
      hasKnownDay(hours.concert),
  );
  return sortBy(matches, [hours => getDistanceMs(captureMs, hours)]).map(
    ({concert}) => concert,
  );
}

/** Returns the position of the middle photo that was taken during the concert, if its venue lacks an exact pin. */
export function suggestVenuePin(
  concert: ResolvedConcert,
  photos: PhotoMetadata[],
): Coordinates | null {
  if (concert.venue.locationPrecision === 'exact') return null;
  const hours = getConcertHours(concert);
  const cityCentre = getCoordinates(concert.venue);
  const positions = photos.flatMap(({captureTime, coordinates}) => {
    if (captureTime === null || coordinates === null) return [];
    const isDuringConcert =
      getDistanceMs(toWallClockMs(captureTime), hours) === 0;
    const isNearCity =
      cityCentre === null || isInSameMetro(cityCentre, coordinates);
    return isDuringConcert && isNearCity ? coordinates : [];
  });
  return positions[Math.floor(positions.length / 2)] ?? null;
}
