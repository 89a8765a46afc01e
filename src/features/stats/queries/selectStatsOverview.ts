import type {Database} from '@nozbe/watermelondb';
import type {
  ResolvedConcert,
  VenueSummary,
} from '@stublight/domain/concerts/resolvedConcert';
import {
  countByMonth,
  type MonthCount,
} from '@stublight/domain/stats/countByMonth';
import {
  findLongestGap,
  findLongestStreak,
  type DateSpan,
  type Gap,
} from '@stublight/domain/stats/dateSpans';
import {
  findFurthestVenue,
  type FurthestVenue,
} from '@stublight/domain/stats/findFurthestVenue';
import {
  rankCities,
  type CityCount,
  type Counted,
} from '@stublight/domain/stats/rankings';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {
  selectConcertDates,
  selectTotalHours,
  type PeriodCount,
} from '../../../database/queries/periodQueries';
import {selectTopVenues} from '../../../database/queries/rankingQueries';
import {sumMonthCounts} from '../periodCounts';
import {ATTENDED_FILTER, buildStatsFilter} from '../statsFilters';
import {selectArtistStats, type ArtistStats} from './selectArtistStats';

/** What the first screenful of Stats shows. */
export interface StatsOverview extends ArtistStats {
  /** Null for all years. */
  year: number | null;
  concertCount: number;
  totalHours: number;
  /** Covers the whole diary, whatever `year` is. */
  yearCounts: PeriodCount[];
  monthCounts: MonthCount[];
  firstConcert: ResolvedConcert | undefined;
  /** The most visited first. */
  venues: Counted<VenueSummary>[];
  cities: CityCount[];
  longestGap: Gap | undefined;
  longestStreak: DateSpan | undefined;
  furthestVenue: FurthestVenue | undefined;
}

export async function selectStatsOverview(
  database: Database,
  year: number | null,
  nowMs: number,
): Promise<StatsOverview> {
  const filter = buildStatsFilter(year);
  const [allDates, artistStats, venues, totalHours, [firstConcert]] =
    await Promise.all([
      selectConcertDates(database, ATTENDED_FILTER, nowMs),
      selectArtistStats(database, year, nowMs),
      selectTopVenues(database, filter, nowMs),
      selectTotalHours(database, filter, nowMs),
      selectConcerts(database, {filter, order: 'oldest', limit: 1}, nowMs),
    ]);
  const dates =
    year === null
      ? allDates
      : allDates.filter(date => date.startsWith(String(year)));
  const allMonthCounts = countByMonth(allDates);
  const monthCounts = allMonthCounts.filter(
    count => year === null || count.year === year,
  );
  return {
    year,
    concertCount: dates.length,
    totalHours,
    yearCounts: sumMonthCounts(allMonthCounts, 'year'),
    monthCounts,
    firstConcert,
    ...artistStats,
    venues,
    cities: rankCities(venues),
    longestGap: findLongestGap(dates),
    longestStreak: findLongestStreak(dates),
    furthestVenue: findFurthestVenue(venues),
  };
}
