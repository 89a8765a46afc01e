import {compact, maxBy, range} from 'es-toolkit';
import type {MonthCount} from '@stublight/domain/stats/countByMonth';
import type {PeriodCount} from '../../database/queries/periodQueries';

const MIN_CHARTED_YEAR_COUNT = 5;

export function getPeriodCount(
  counts: PeriodCount[],
  period: number | null,
): number {
  return counts.find(count => count.period === period)?.concertCount ?? 0;
}

/** Sums `monthCounts` by year, or by month across the years. */
export function sumMonthCounts(
  monthCounts: MonthCount[],
  unit: 'year' | 'month',
): PeriodCount[] {
  const counts = new Map<number | null, number>();
  for (const {[unit]: period, concertCount} of monthCounts)
    counts.set(period, (counts.get(period) ?? 0) + concertCount);
  return [...counts].map(([period, concertCount]) => ({period, concertCount}));
}

/** Returns every year from the first to the last, after earlier ones if they are few. */
export function listChartedYears(yearCounts: PeriodCount[]): number[] {
  const years = compact(yearCounts.map(count => count.period));
  const endYear = Math.max(...years) + 1;
  return range(Math.min(...years, endYear - MIN_CHARTED_YEAR_COUNT), endYear);
}

/** Returns the latest of the months with the most concerts, if that is two or more. */
export function findBusiestMonth(
  monthCounts: MonthCount[],
): (MonthCount & {month: number}) | undefined {
  const candidates = monthCounts.flatMap(({year, month, concertCount}) =>
    month !== null && concertCount > 1 ? {year, month, concertCount} : [],
  );
  return maxBy(candidates.reverse(), count => count.concertCount);
}
