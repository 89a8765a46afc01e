import {padTwoDigits} from '../../time/parseTimes';
import type {DateToken, TokenizedDate} from './tokenizeDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** For a file in which no date depends on the order. */
export const DEFAULT_DATE_ORDER: DateOrder = 'dayFirst';

export interface DateContext {
  order: DateOrder;
  /** The latest year that two digits can mean. */
  maxYear: number;
  /** The row's value in a separate year column. */
  year?: number;
}

/** A month or day of 0 is unknown. */
interface DateParts {
  year: number | undefined;
  month: number;
  day: number;
}

function orderDayAndMonth(
  year: number | undefined,
  first: DateToken,
  second: DateToken,
  order: DateOrder,
): DateParts {
  const isMonthFirst =
    first.kind === 'month' || (second.kind !== 'month' && order !== 'dayFirst');
  return isMonthFirst
    ? {year, month: first.value, day: second.value}
    : {year, month: second.value, day: first.value};
}

function orderTokens(
  tokens: DateToken[],
  {order, year}: DateContext,
): DateParts | null {
  const [first, second, third] = tokens;
  if (!first || tokens.length > 3) return null;
  if (!second) {
    if (first.kind === 'year') return {year: first.value, month: 0, day: 0};
    return first.kind === 'month' ? {year, month: first.value, day: 0} : null;
  }
  if (!third) {
    if (first.kind === 'year')
      return {year: first.value, month: second.value, day: 0};
    if (second.kind === 'year')
      return {year: second.value, month: first.value, day: 0};
    return orderDayAndMonth(year, first, second, order);
  }
  if (third.kind === 'month') return null;
  const isYearFirst =
    first.kind === 'year' ||
    (order === 'yearFirst' &&
      first.kind === 'number' &&
      second.kind === 'number');
  return isYearFirst
    ? {year: first.value, month: second.value, day: third.value}
    : orderDayAndMonth(third.value, first, second, order);
}

function expandYear(year: number, maxYear: number): number {
  if (year >= 100) return year;
  return 2000 + year <= maxYear ? 2000 + year : 1900 + year;
}

function formatDateParts(
  parts: DateParts | null,
  maxYear: number,
): string | null {
  if (parts?.year === undefined) return null;
  const year = expandYear(parts.year, maxYear);
  const {month, day} = parts;
  if (year < 1000 || year > 9999 || month > 12) return null;
  if (month === 0) return day === 0 ? String(year) : null;
  if (day === 0) return `${year}-${padTwoDigits(month)}`;
  const isInMonth = Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  return isInMonth
    ? `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`
    : null;
}

/** Completes the start of a range with the month and year that only its end states. */
function orderRangeStart(
  {tokens, endTokens}: TokenizedDate,
  context: DateContext,
): DateParts | null {
  // "21–23 June 2019"
  if (tokens.length === 1)
    return orderTokens([...tokens, ...endTokens.slice(1)], {
      ...context,
      order: 'dayFirst',
    });

  // "June 21–23, 2019" or "30 Dec – 1 Jan 2020"
  const yearToken =
    endTokens[2] ?? endTokens.find(token => token.kind === 'year');
  if (!yearToken) return orderTokens(tokens, context);
  const start = orderTokens([...tokens, yearToken], context);
  const end = endTokens.length === 3 ? orderTokens(endTokens, context) : null;
  const spansNewYear = start?.month === 12 && end?.month === 1;
  return spansNewYear
    ? {...start, year: expandYear(yearToken.value, context.maxYear) - 1}
    : start;
}

/** Returns `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, or null if the calendar has no such date. A range gives its first day. */
export function resolveDate(
  date: TokenizedDate,
  context: DateContext,
): string | null {
  const isComplete =
    date.endTokens.length === 0 ||
    date.tokens.length === 3 ||
    date.tokens.some(token => token.kind === 'year');
  return formatDateParts(
    isComplete
      ? orderTokens(date.tokens, context)
      : orderRangeStart(date, context),
    context.maxYear,
  );
}
