import type {Counted} from './rankings';

/** `month` is null for the concerts that have only a year. */
export type MonthCount = Counted<{year: number; month: number | null}>;

const MONTH_KEY_LENGTH = 'YYYY-MM'.length;

/** Counts each month of each year. `dates` is in ascending order: `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export function countByMonth(dates: string[]): MonthCount[] {
  const counts = new Map<string, number>();
  for (const date of dates) {
    const monthKey = date.slice(0, MONTH_KEY_LENGTH);
    counts.set(monthKey, (counts.get(monthKey) ?? 0) + 1);
  }
  return [...counts].map(([monthKey, concertCount]) => {
    const [year, month] = monthKey.split('-');
    return {
      year: Number(year),
      month: month ? Number(month) : null,
      concertCount,
    };
  });
}
