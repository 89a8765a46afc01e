import type {PeriodCount} from '../../database/queries/periodQueries';
import {i18n} from '../../i18n/i18n';
import {getPeriodCount} from './periodCounts';

/** Returns "4 more than 2025", or that `year` is the diary's first. */
export function formatYearComparison(
  yearCounts: PeriodCount[],
  year: number,
): string {
  if (year === yearCounts[0]?.period) return i18n.t('stats:totals.firstYear');
  const difference =
    getPeriodCount(yearCounts, year) - getPeriodCount(yearCounts, year - 1);
  return i18n.t(
    difference < 0 ? 'stats:totals.fewerThan' : 'stats:totals.moreThan',
    {
      count: Math.abs(difference),
      year: year - 1,
    },
  );
}
