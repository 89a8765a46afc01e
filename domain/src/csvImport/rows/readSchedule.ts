import type {ConcertInput, VenueInput} from '../../concerts/concertInput';
import {hasKnownDay, parsePartialDate} from '../../concerts/concertSchedule';
import {parseTimes} from '../../time/parseTimes';
import {toEpochMs, toWallClock} from '../../time/timezones';
import type {ParsedDate} from '../dates/parseDate';
import {findTimezone} from '../values/findTimezone';
import type {RowReader} from './RowReader';

type RowSchedule = Pick<
  ConcertInput,
  'date' | 'doorsTime' | 'startTime' | 'endTime'
>;

/** Converts a UTC timestamp to the venue's clock. Without a timezone it stays as written, with a warning. */
function toVenueDate(
  reader: RowReader,
  parsedDate: ParsedDate,
  venue: VenueInput,
): Pick<ParsedDate, 'date' | 'times'> {
  const [utcTime] = parsedDate.times;
  if (!parsedDate.isUtc || utcTime === undefined) return parsedDate;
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

export function readSchedule(
  reader: RowReader,
  parsedDate: ParsedDate,
  venue: VenueInput,
): RowSchedule {
  const {date, times} = toVenueDate(reader, parsedDate, venue);
  const doorsTime = reader.parseOptional('doorsTime', parseTimes)?.[0] ?? null;
  const startText =
    reader.parseOptional('startTime', keepTimeText) ?? times.join(', ');
  const endText = reader.parseOptional('endTime', keepTimeText) ?? '';
  if (startText === '' || !hasKnownDay(parsePartialDate(date)))
    return {date, doorsTime, startTime: null, endTime: null};
  const [startTime = null, ...endTimes] = parseTimes(startText, endText) ?? [];
  return {date, doorsTime, startTime, endTime: endTimes.at(-1) ?? null};
}
