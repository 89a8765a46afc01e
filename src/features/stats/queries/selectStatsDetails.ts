import type {Database} from '@nozbe/watermelondb';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {
  selectFirstSeenArtists,
  selectNewArtistCounts,
  type NewArtistCount,
} from '../../../database/queries/firstSeenQueries';
import {
  selectPeriodCounts,
  type PeriodCount,
} from '../../../database/queries/periodQueries';
import {
  selectSpending,
  type Spending,
} from '../../../database/queries/rankingQueries';
import type {RankingKind} from '../../../routes';
import {SHORT_RANKING_LENGTH, type Ranking} from '../rankingItems';
import {buildStatsFilter} from '../statsFilters';
import {selectMilestones, type Milestone} from './selectMilestones';
import {selectRanking} from './selectRanking';

const RANKING_KINDS: RankingKind[] = [
  'festivals',
  'tours',
  'songs',
  'companions',
];

/** What Stats shows below its first screenful. */
export interface StatsDetails {
  year: number | null;
  weekdayCounts: PeriodCount[];
  rankings: Ranking[];
  /** Empty for one year. */
  newArtistCounts: NewArtistCount[];
  /** Empty for all years. */
  firstSeenArtists: ArtistSummary[];
  spending: Spending[];
  milestones: Milestone[];
}

export async function selectStatsDetails(
  database: Database,
  year: number | null,
  nowMs: number,
): Promise<StatsDetails> {
  const filter = buildStatsFilter(year);
  const rankings = await Promise.all(
    RANKING_KINDS.map(async kind => ({
      kind,
      items: await selectRanking(
        database,
        {kind, year, limit: SHORT_RANKING_LENGTH},
        nowMs,
      ),
    })),
  );
  return {
    year,
    rankings,
    weekdayCounts: await selectPeriodCounts(database, 'weekday', filter, nowMs),
    newArtistCounts:
      year === null ? await selectNewArtistCounts(database, nowMs) : [],
    firstSeenArtists:
      year === null
        ? []
        : await selectFirstSeenArtists(database, filter, nowMs),
    spending: await selectSpending(database, filter, nowMs),
    milestones: await selectMilestones(database, year, nowMs),
  };
}
