import type {Database} from '@nozbe/watermelondb';
import {sumBy, uniq} from 'es-toolkit';
import {countByMonth} from '@stublight/domain/stats/countByMonth';
import {selectNewArtistCounts} from '../../../database/queries/firstSeenQueries';
import {
  selectConcertDates,
  type PeriodCount,
} from '../../../database/queries/periodQueries';
import {sumMonthCounts} from '../periodCounts';
import {ATTENDED_FILTER} from '../statsFilters';

export interface CalendarYear {
  year: number;
  concertCount: number;
  newArtistCount: number;
  monthCounts: PeriodCount[];
}

/** Returns each year that has an attended concert, newest first. */
export async function selectCalendarYears(
  database: Database,
  nowMs: number,
): Promise<CalendarYear[]> {
  const [dates, newArtistCounts] = await Promise.all([
    selectConcertDates(database, ATTENDED_FILTER, nowMs),
    selectNewArtistCounts(database, nowMs),
  ]);
  const allMonthCounts = countByMonth(dates);
  const years = uniq(allMonthCounts.map(count => count.year)).reverse();
  return years.map(year => {
    const monthCounts = allMonthCounts.filter(count => count.year === year);
    return {
      year,
      concertCount: sumBy(monthCounts, count => count.concertCount),
      newArtistCount:
        newArtistCounts.find(count => count.year === year)?.artistCount ?? 0,
      monthCounts: sumMonthCounts(monthCounts, 'month'),
    };
  });
}
