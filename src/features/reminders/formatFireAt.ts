import {getDeviceTimezone, toWallClock} from '@stublight/domain/time/timezones';
import type {Formatters} from '../../i18n/createFormatters';

/** Uses the device's clock, not the venue's, since that is when the phone will sound. */
export function formatFireAt(
  fireAt: number,
  {formatDate, formatTime}: Formatters,
): string {
  const {localDate, localTime} = toWallClock(fireAt, getDeviceTimezone());
  return `${formatDate(localDate, 'upcoming')} · ${formatTime(localTime)}`;
}
