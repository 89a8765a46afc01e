import {memoize} from 'es-toolkit';
import {
  getMaxConcertDate,
  isConcertDateInRange,
  parsePartialDate,
} from '../../concerts/concertSchedule';
import {getLocalYear} from '../../time/localDates';
import {parseDate, type ParsedDate} from '../dates/parseDate';
import type {DateOrder} from '../dates/resolveDate';
import type {RowErrorReason} from './parsedRow';
import type {RowReader} from './RowReader';

export type ConcertDateParser = (
  text: string,
  yearText?: string,
) => ParsedDate | RowErrorReason;

function parseYear(text: string): number | undefined {
  const digits = /^'?(\d{4}|\d{2})(\.0)?$/.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Returns a memoized parser that accepts only the dates that a concert can have. */
export function createConcertDateParser(
  order: DateOrder,
  today: string,
): ConcertDateParser {
  const maxYear = getLocalYear(getMaxConcertDate(today));
  function parseConcertDate(
    text: string,
    year?: number,
  ): ParsedDate | RowErrorReason {
    if (text === '') return 'missing_date';
    const parsedDate = parseDate(text, {order, maxYear, year});
    if (parsedDate === null) return 'invalid_date';
    const {localDate, datePrecision} = parsePartialDate(parsedDate.date);
    if (!isConcertDateInRange(localDate, today)) return 'date_out_of_range';
    // Only a past concert can lack its day.
    return datePrecision !== 'day' && localDate > today
      ? 'invalid_date'
      : parsedDate;
  }
  const getYearParser = memoize((yearText: string) => {
    const year = parseYear(yearText);
    return memoize((text: string) => parseConcertDate(text, year));
  });
  return (text, yearText = '') => getYearParser(yearText)(text);
}

/** Returns the date cell, or else what the year, month and day columns hold. */
export function readDateText(reader: RowReader): string {
  const dateText = reader.getText('date');
  if (dateText !== '') return dateText;
  const year = reader.getText('year').replace(/^(\d{4})\.0$/, '$1');
  const month = reader.getText('month');
  if (year === '' || month === '') return year;
  // The apostrophe marks two digits as the year.
  return `${year.replace(/^\d\d$/, "'$&")} ${month} ${reader.getText('day')}`.trim();
}
