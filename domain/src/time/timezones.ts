// moment-timezone bundles the IANA database, so Hermes, whose Intl has no
// reliable offset API, computes the same instants as Node.
import {millisecondsInMinute} from 'date-fns/constants';
import moment from 'moment-timezone/moment-timezone.js';
import timezoneData from './timezoneData.json';

// The package's own data runs to 2499 and is four times as large. timezoneData.test.ts generates this extract.
moment.tz.load(timezoneData);

export interface WallClock {
  /** `YYYY-MM-DD` */
  localDate: string;
  /** `HH:mm` */
  localTime: string;
}

function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (zone === null) {
    throw new RangeError(`timezone "${timezone}" is not an IANA zone name`);
  }
  return zone;
}

export function isKnownTimezone(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

export function getDeviceTimezone(): string {
  const ignoreCache = true;
  return moment.tz.guess(ignoreCache);
}

export function getUtcOffsetMinutes(epochMs: number, timezone: string): number {
  // A zone reports minutes west of UTC.
  return -getZone(timezone).utcOffset(epochMs);
}

/** A skipped wall-clock time moves forward; a repeated one takes its first occurrence. */
export function toEpochMs(
  {localDate, localTime}: WallClock,
  timezone: string,
): number {
  const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`);
  return Math.round(
    wallClockMs + getZone(timezone).parse(wallClockMs) * millisecondsInMinute,
  );
}

export function toWallClock(epochMs: number, timezone: string): WallClock {
  const offsetMs = Math.round(
    getUtcOffsetMinutes(epochMs, timezone) * millisecondsInMinute,
  );
  const isoText = new Date(epochMs + offsetMs).toISOString();
  return {localDate: isoText.slice(0, 10), localTime: isoText.slice(11, 16)};
}

export function getDeviceLocalDate(epochMs: number): string {
  return toWallClock(epochMs, getDeviceTimezone()).localDate;
}
