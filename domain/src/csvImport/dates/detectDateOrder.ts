import {uniq} from 'es-toolkit';
import {ANY_MAX_YEAR} from './parseDate';
import {DATE_ORDERS, resolveDate, type DateOrder} from './resolveDate';
import {tokenizeDate} from './tokenizeDate';

/** An order wins over typing errors when it has this many times their evidence. */
const MIN_EVIDENCE_RATIO = 3;
const LEAP_YEAR = 2000;
const SHORT_YEAR_FIRST_PATTERN = /^[5-9]\d([-/.])\d\d?\1\d\d?$/;

/** Returns the only order that can read `text`, `ambiguous` if the order changes its date, or null. */
function getOrderEvidence(text: string): DateOrder | 'ambiguous' | null {
  if (SHORT_YEAR_FIRST_PATTERN.test(text)) return 'yearFirst';
  const hasAdjacentNumbers = /(^|[^\d:])\d{1,2}[-–/. ]+\d{1,2}\b/.test(text);
  const date =
    hasAdjacentNumbers && !/^\d{4}/.test(text) ? tokenizeDate(text) : null;
  if (!date) return null;
  const resolveAs = (order: DateOrder): string | null =>
    resolveDate(date, {order, maxYear: ANY_MAX_YEAR, year: LEAP_YEAR});
  const dayFirstDate = resolveAs('dayFirst');
  const monthFirstDate = resolveAs('monthFirst');
  if (dayFirstDate && monthFirstDate)
    return dayFirstDate === monthFirstDate ? null : 'ambiguous';
  if (dayFirstDate) return 'dayFirst';
  if (monthFirstDate) return 'monthFirst';
  return null;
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
  for (const value of uniq(values)) {
    const evidence = getOrderEvidence(value);
    if (evidence) counts[evidence] += 1;
  }
  const evidenceCount = counts.dayFirst + counts.monthFirst + counts.yearFirst;
  if (evidenceCount === 0) return counts.ambiguous > 0 ? null : 'dayFirst';
  return (
    DATE_ORDERS.find(
      order =>
        counts[order] >= MIN_EVIDENCE_RATIO * (evidenceCount - counts[order]),
    ) ?? null
  );
}
