import {
  getMaxConcertDate,
  isConcertDateInRange,
  parsePartialDate,
} from '../../concerts/concertSchedule';
import {getLocalYear} from '../../time/localDates';
import {parseDate, type ParsedDate} from '../dates/parseDate';
import type {DateOrder} from '../dates/resolveDate';
import type {ImportField} from '../mapping/importFields';
import type {RowErrorReason} from './parsedRow';
import type {RowReader} from './RowReader';

export const DATE_FIELDS: ImportField[] = ['date', 'year', 'month', 'day'];

export interface RowDate {
  text: string;
  result: ParsedDate | RowErrorReason;
}

type ConcertDateParser = (
  text: string,
  yearText?: string,
) => ParsedDate | RowErrorReason;

function parseYear(text: string): number | undefined {
  const digits = /^'?(\d{4}|\d{2})(\.0)?$/.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Returns a parser that accepts only the dates that a concert can have. */
export function createConcertDateParser(
  order: DateOrder,
  today: string,
): ConcertDateParser {
  const maxYear = getLocalYear(getMaxConcertDate(today));
  return (text, yearText = '') => {
    if (text === '') return 'missing_date';
    const year = parseYear(yearText);
    const parsedDate = parseDate(text, {order, maxYear, year});
    if (parsedDate === null) return 'invalid_date';
    const {localDate, datePrecision} = parsePartialDate(parsedDate.date);
    if (!isConcertDateInRange(localDate, today)) return 'date_out_of_range';
    // Only a past concert can lack its day.
    return datePrecision !== 'day' && localDate > today
      ? 'invalid_date'
      : parsedDate;
  };
}

/** Returns the date cell, or else what the year, month and day columns hold. */
function readDateText(reader: RowReader): string {
  const dateText = reader.getText('date');
  if (dateText !== '') return dateText;
  const year = reader.getText('year').replace(/^(\d{4})\.0$/, '$1');
  const month = reader.getText('month');
  if (year === '' || month === '') return year;
  // The apostrophe marks two digits as the year.
  return `${year.replace(/^\d\d$/, "'$&")} ${month} ${reader.getText('day')}`.trim();
}

/** `fixedText` is what the user typed in place of the cells. */
export function readDate(
  reader: RowReader,
  fixedText: string | undefined,
  parseConcertDate: ConcertDateParser,
): RowDate {
  const text = fixedText ?? readDateText(reader);
  return {text, result: parseConcertDate(text, reader.getText('year'))};
}
