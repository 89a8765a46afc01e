import {
  buildLineup,
  CONCERT_INPUT_DEFAULTS,
} from '@stublight/domain/concerts/concertInput';
import {toWallClock} from '@stublight/domain/time/timezones';

export const LEEDS_VENUE = {
  name: 'Brudenell Social Club',
  city: 'Leeds',
  country: 'United Kingdom',
  lat: 53.79648,
  lng: -1.54785,
  locationPrecision: 'city',
  timezone: 'Europe/London',
};

/** `artists` is shorthand for a lineup of names, headliner first. */
export function buildConcertInput({
  artists = ['Wolf Alice'],
  ...overrides
} = {}) {
  return {
    ...CONCERT_INPUT_DEFAULTS,
    date: '2024-11-23',
    venue: LEEDS_VENUE,
    lineup: buildLineup(artists.map(name => ({name}))),
    ...overrides,
  };
}

/** Returns the `date` and `startTime` of a Leeds concert `hourCount` hours from now. */
export function buildRelativeSchedule(hourCount) {
  const {localDate, localTime} = toWallClock(
    Date.now() + hourCount * 3_600_000,
    LEEDS_VENUE.timezone,
  );
  return {date: localDate, startTime: localTime};
}
