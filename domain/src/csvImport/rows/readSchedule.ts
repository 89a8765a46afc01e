import type {ConcertInput, VenueInput} from '../../concerts/concertInput';
import {parseTimes} from '../../time/parseTimes';
import {toEpochMs, toWallClock} from '../../time/timezones';
import type {ParsedDate} from '../dates/parseDate';
import type {ImportField} from '../mapping/importFields';
import {findTimezone} from '../values/findTimezone';
import type {RowReader} from './RowReader';

export const TIME_FIELDS = [
  'doorsTime',
  'startTime',
  'endTime',
] as const satisfies ImportField[];

export type RowTimes = Pick<ConcertInput, (typeof TIME_FIELDS)[number]>;

/** Converts a UTC timestamp to the venue's clock. Without a timezone it stays as written, with a warning. */
export function toVenueDate(
  reader: RowReader,
  parsedDate: ParsedDate,
  venue: VenueInput,
): Pick<ParsedDate, 'date' | 'times'> {
  const utcTime = parsedDate.isUtc ? parsedDate.times[0] : undefined;
  if (utcTime === undefined) return parsedDate;
  const timezone = findTimezone(venue);
  if (timezone === null) {
    reader.warnings.push({
      code: 'unknown_timezone',
      value: reader.getText('date'),
    });
    return parsedDate;
  }
  const {localDate, localTime} = toWallClock(
    toEpochMs({localDate: parsedDate.date, localTime: utcTime}, 'UTC'),
    timezone,
  );
  return {date: localDate, times: localTime === '00:00' ? [] : [localTime]};
}

function keepTimeText(text: string): string | null {
  return parseTimes(text) ? text : null;
}

/** `defaultStartText` has the times that the date cell states. */
export function readTimes(
  reader: RowReader,
  defaultStartText: string,
): RowTimes {
  const doorsTime = reader.parseOptional('doorsTime', parseTimes)?.[0] ?? null;
  const startText =
    reader.parseOptional('startTime', keepTimeText) ?? defaultStartText;
  const endText = reader.parseOptional('endTime', keepTimeText) ?? '';
  if (startText === '') return {doorsTime, startTime: null, endTime: null};
  const [startTime = null, ...endTimes] = parseTimes(startText, endText) ?? [];
  return {doorsTime, startTime, endTime: endTimes.at(-1) ?? null};
}
