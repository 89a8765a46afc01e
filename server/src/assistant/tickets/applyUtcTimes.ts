import {union, without} from 'es-toolkit';
import type {
  Extraction,
  UncertainField,
} from '@stublight/domain/assistant/extractionSchemas';
import {isConcertDateInRange} from '@stublight/domain/concerts/concertSchedule';
import {countDaysBetween} from '@stublight/domain/time/localDates';
import {toWallClock} from '@stublight/domain/time/timezones';
import type {Booking} from './bookings/Booking';

/**
 * Sets the booking's UTC times in the venue's timezone, or as a guess in the
 * device's. A date and time that the text states for the same night stay.
 */
export function applyUtcTimes(
  extraction: Extraction,
  {startAtMs, doorsAtMs}: Booking,
  device: {today: string; timezone: string},
): Extraction {
  if (startAtMs === undefined) return extraction;
  const {values, uncertainFields} = extraction;
  const venueTimezone = values.venue?.timezone;
  const start = toWallClock(startAtMs, venueTimezone ?? device.timezone);
  if (!isConcertDateInRange(start.localDate, device.today)) return extraction;

  const isStated = (field: 'date' | 'startTime'): boolean =>
    field in values && !uncertainFields.includes(field);
  const keepsDate =
    isStated('date') &&
    Math.abs(countDaysBetween(values.date ?? '', start.localDate)) <= 1;
  const converted = {
    ...(!keepsDate && {date: start.localDate}),
    ...(!(keepsDate && isStated('startTime')) && {startTime: start.localTime}),
  };
  const convertedFields = Object.keys(converted) as UncertainField[];
  if (!venueTimezone) {
    return {
      values: {...values, ...converted},
      uncertainFields: union(uncertainFields, convertedFields),
    };
  }
  const doors = doorsAtMs !== undefined && {
    doorsTime: toWallClock(doorsAtMs, venueTimezone).localTime,
  };
  return {
    values: {...values, ...converted, ...doors},
    uncertainFields: without(uncertainFields, ...convertedFields),
  };
}
