import {millisecondsInMinute, minutesInDay} from 'date-fns/constants';
import {resolveDate, type DateContext} from './resolveDate';
import {tokenizeDate} from './tokenizeDate';

export interface ParsedDate {
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD` */
  date: string;
  /** The start time, then the end time, as far as the cell has them. */
  times: string[];
  isRange: boolean;
  /** True if the cell marks its time as UTC. */
  isUtc: boolean;
}

/** For checks whose result does not depend on the century. */
export const ANY_MAX_YEAR = 2099;

const MAX_DATE_LENGTH = 80;
const UTC_TIME_PATTERN = /:\d\d(\.\d+)? ?(z|utc|\+00(:?00)?)$/i;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Rewrites what spreadsheets make of a date: the serial number 43528, and "Mar-19" for a month. */
function expandSpreadsheetDate(text: string, {year}: DateContext): string {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const minuteCount = Math.round(
      Number(text.replace(',', '.')) * minutesInDay,
    );
    return new Date(
      SERIAL_DATE_EPOCH_MS + minuteCount * millisecondsInMinute,
    ).toISOString();
  }
  return year === undefined
    ? text.replace(/^([^\d\s-]{3,5})-(\d\d)$/, "$1 '$2")
    : text;
}

export function parseDate(
  text: string,
  context: DateContext,
): ParsedDate | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const tokenizedDate = tokenizeDate(expandSpreadsheetDate(text, context));
  const date = tokenizedDate && resolveDate(tokenizedDate, context);
  if (!date) return null;
  const {times, endTokens} = tokenizedDate;
  return {
    date,
    // Spreadsheets append midnight to a date that has no time.
    times: times[0] === '00:00' ? [] : times,
    isRange: endTokens.length > 0,
    isUtc: UTC_TIME_PATTERN.test(text),
  };
}

/** True if `text` is a date when read day first or month first. */
export function isDateText(text: string): boolean {
  return (
    /\d/.test(text) &&
    (['dayFirst', 'monthFirst'] as const).some(order =>
      /^(19|20)/.test(
        parseDate(text, {order, maxYear: ANY_MAX_YEAR})?.date ?? '',
      ),
    )
  );
}
