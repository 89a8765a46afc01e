import {uniq, windowed} from 'es-toolkit';
import {ANY_MAX_YEAR} from './parseDate';
import {
  DATE_ORDERS,
  DEFAULT_DATE_ORDER,
  resolveDate,
  type DateOrder,
} from './resolveDate';
import {tokenizeDate} from './tokenizeDate';

/** An order wins over typing errors when it has this many times their evidence. */
const MIN_EVIDENCE_RATIO = 3;
/** Below this share, a leading number above 49 can be a mistyped day. */
const MIN_YEAR_FIRST_SHARE = 0.1;
const LEAP_YEAR = 2000;
// "98-03-04"
const SHORT_YEAR_FIRST_PATTERN = /^[5-9]\d([-/.])\d\d?\1\d\d?\b/;
// "19-03-04" is 19 March 2004 or 4 March 2019.
const DAY_OR_YEAR_FIRST_PATTERN =
  /^\d\d([-/.])(0?[1-9]|1[0-2])\1(0?[1-9]|[12]\d|3[01])\b/;

function resolveInOrders(text: string, orders: DateOrder[]): (string | null)[] {
  const date = tokenizeDate(text);
  return orders.map(
    order =>
      date &&
      resolveDate(date, {order, maxYear: ANY_MAX_YEAR, year: LEAP_YEAR}),
  );
}

/** Returns the order that `text` favours, `ambiguous` if it favours none but depends on the order, or null. */
function getOrderEvidence(text: string): DateOrder | 'ambiguous' | null {
  if (SHORT_YEAR_FIRST_PATTERN.test(text)) return 'yearFirst';
  const hasAdjacentNumbers = /(^|[^\d:])\d{1,2}[-–/. ]+\d{1,2}\b/.test(text);
  if (!hasAdjacentNumbers || /^\d{4}/.test(text)) return null;

  const [dayFirstDate, monthFirstDate] = resolveInOrders(text, [
    'dayFirst',
    'monthFirst',
  ]);
  if (!dayFirstDate) return monthFirstDate ? 'monthFirst' : null;
  if (!monthFirstDate) return 'dayFirst';
  return dayFirstDate !== monthFirstDate || DAY_OR_YEAR_FIRST_PATTERN.test(text)
    ? 'ambiguous'
    : null;
}

/** Counts the adjacent dates that go against the prevailing direction when `values` are read in `order`. */
function countUnsortedPairs(values: string[], order: DateOrder): number {
  const dates = values.flatMap(
    value => resolveInOrders(value, [order])[0] ?? [],
  );
  const pairs = windowed(dates, 2);
  const ascendingCount = pairs.filter(
    ([previous = '', next = '']) => previous < next,
  ).length;
  return Math.min(ascendingCount, pairs.length - ascendingCount);
}

/** The reverse is no evidence for year first: day-first text that is sorted alphabetically would pass it. */
function isSortedOnlyAsDayFirst(values: string[]): boolean {
  return (
    countUnsortedPairs(values, 'yearFirst') >=
    MIN_EVIDENCE_RATIO * (countUnsortedPairs(values, 'dayFirst') + 1)
  );
}

/** Decides the order of `values` that all match `DAY_OR_YEAR_FIRST_PATTERN`. */
function detectShortYearOrder(values: string[]): DateOrder | null {
  if (isSortedOnlyAsDayFirst(values)) return 'dayFirst';
  const yearFirstCount = values.filter(value =>
    SHORT_YEAR_FIRST_PATTERN.test(value),
  ).length;
  return yearFirstCount >= values.length * MIN_YEAR_FIRST_SHARE
    ? 'yearFirst'
    : null;
}

/** Returns a value whose reading depends on the order, by preference one that is a date either way. */
export function findOrderedDate(values: string[]): string | undefined {
  return (
    values.find(value => getOrderEvidence(value) === 'ambiguous') ??
    values.find(getOrderEvidence)
  );
}

/** Decides a column's order from all of its values. Returns null if the user has to choose. */
export function detectDateOrder(values: string[]): DateOrder | null {
  const counts = {dayFirst: 0, monthFirst: 0, yearFirst: 0, ambiguous: 0};
  const orderedValues: string[] = [];
  for (const value of uniq(values)) {
    const evidence = getOrderEvidence(value);
    if (evidence === null) continue;
    counts[evidence] += 1;
    orderedValues.push(value);
  }
  if (orderedValues.length === 0) return DEFAULT_DATE_ORDER;
  if (orderedValues.every(value => DAY_OR_YEAR_FIRST_PATTERN.test(value)))
    return detectShortYearOrder(orderedValues);

  const evidenceCount = orderedValues.length - counts.ambiguous;
  if (evidenceCount === 0) return null;
  return (
    DATE_ORDERS.find(
      order =>
        counts[order] >= MIN_EVIDENCE_RATIO * (evidenceCount - counts[order]),
    ) ?? null
  );
}
