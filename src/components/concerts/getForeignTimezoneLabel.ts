import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {
  getDeviceTimezone,
  getUtcOffsetMinutes,
} from '@stublight/domain/time/timezones';
import {i18n} from '../../i18n/i18n';

/** Returns "Paris time" when the concert's clock differs from the device's, otherwise null. */
export function getForeignTimezoneLabel({
  datePrecision,
  startAt,
  timezone,
  venue,
}: ResolvedConcert): string | null {
  const hasDeviceOffset =
    getUtcOffsetMinutes(startAt, timezone) ===
    getUtcOffsetMinutes(startAt, getDeviceTimezone());
  if (datePrecision !== 'time' || hasDeviceOffset) return null;
  const zoneCity = timezone.replace(/^.*\//, '').replaceAll('_', ' ');
  return i18n.t('localTime', {
    city: (venue.timezone === timezone && venue.city) || zoneCity,
  });
}
