import type {Database} from '@nozbe/watermelondb';
import {sumBy} from 'es-toolkit';
import {
  buildYearFilter,
  type ConcertFilter,
} from '@stublight/domain/concerts/concertFilter';
import type {
  ArtistSummary,
  VenueSummary,
} from '@stublight/domain/concerts/resolvedConcert';
import {getMilestoneOrdinals} from '@stublight/domain/stats/milestones';
import {
  rankCities,
  type CityCount,
  type Counted,
  type NameCount,
} from '@stublight/domain/stats/rankings';
import {
  selectSpending,
  selectTopArtistPage,
  selectTopCompanions,
  selectTopSongs,
  selectTopVenues,
  type SongCount,
  type Spending,
} from '../../../database/queries/rankingQueries';
import {
  ATTENDED_FILTER,
  selectFirstSeenArtists,
  selectMilestones,
  selectPeriodCounts,
  selectTotalHours,
  type Milestone,
  type PeriodCount,
} from './statsQueries';

const SHORT_RANKING_LENGTH = 5;

export interface Stats {
  /** Null for all years. */
  year: number | null;
  /** Selects the concerts that are counted. */
  filter: ConcertFilter;
  concertCount: number;
  artistCount: number;
  venueCount: number;
  cityCount: number;
  totalHours: number;
  /** Covers the whole diary, whatever `year` is. */
  yearCounts: PeriodCount[];
  monthCounts: PeriodCount[];
  weekdayCounts: PeriodCount[];
  topArtists: Counted<ArtistSummary>[];
  topVenues: Counted<VenueSummary>[];
  topCities: CityCount[];
  topSongs: SongCount[];
  topCompanions: NameCount[];
  /** Empty for all years. */
  firstSeenArtists: ArtistSummary[];
  spending: Spending[];
  milestones: Milestone[];
}

export function buildStatsFilter(year: number | null): ConcertFilter {
  if (year === null) return ATTENDED_FILTER;
  return {...ATTENDED_FILTER, ...buildYearFilter(year)};
}

export function getPeriodCount(
  counts: PeriodCount[],
  period: number | null,
): number {
  return counts.find(count => count.period === period)?.concertCount ?? 0;
}

function sumPeriodCounts(counts: PeriodCount[]): number {
  return sumBy(counts, count => count.concertCount);
}

export async function selectStats(
  database: Database,
  year: number | null,
  nowMs: number,
): Promise<Stats> {
  const filter = buildStatsFilter(year);
  const yearCounts = await selectPeriodCounts(
    database,
    'year',
    ATTENDED_FILTER,
    nowMs,
  );
  const concertCount =
    year === null
      ? sumPeriodCounts(yearCounts)
      : getPeriodCount(yearCounts, year);
  const earlierCount =
    year === null
      ? 0
      : sumPeriodCounts(yearCounts.filter(({period}) => Number(period) < year));
  const artists = await selectTopArtistPage(database, filter, nowMs);
  const venues = await selectTopVenues(database, filter, nowMs);
  const cities = rankCities(venues);
  const songs = await selectTopSongs(database, filter, nowMs);
  const companions = await selectTopCompanions(database, filter, nowMs);

  return {
    year,
    filter,
    concertCount,
    artistCount: artists.totalCount,
    venueCount: venues.length,
    cityCount: cities.length,
    totalHours: await selectTotalHours(database, filter, nowMs),
    yearCounts,
    monthCounts: await selectPeriodCounts(database, 'month', filter, nowMs),
    weekdayCounts: await selectPeriodCounts(database, 'weekday', filter, nowMs),
    topArtists: artists.items,
    topVenues: venues.slice(0, SHORT_RANKING_LENGTH),
    topCities: cities.slice(0, SHORT_RANKING_LENGTH),
    topSongs: songs.slice(0, SHORT_RANKING_LENGTH),
    topCompanions: companions.slice(0, SHORT_RANKING_LENGTH),
    firstSeenArtists:
      year === null ? [] : await selectFirstSeenArtists(database, year, nowMs),
    spending: await selectSpending(database, filter, nowMs),
    milestones: await selectMilestones(
      database,
      getMilestoneOrdinals(earlierCount + 1, earlierCount + concertCount),
      nowMs,
    ),
  };
}
