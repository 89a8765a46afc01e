import type {Database} from '@nozbe/watermelondb';
import sql, {join} from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {getMilestoneOrdinals} from '@stublight/domain/stats/milestones';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {
  countConcerts,
  selectConcerts,
} from '../../../database/queries/concertQueries';
import {selectRows} from '../../../database/selectRows';
import {ATTENDED_FILTER, buildStatsFilter} from '../statsFilters';

export interface Milestone {
  ordinal: number;
  concert: ResolvedConcert;
}

export async function selectMilestones(
  database: Database,
  year: number | null,
  nowMs: number,
): Promise<Milestone[]> {
  const concertCount = await countConcerts(
    database,
    buildStatsFilter(year),
    nowMs,
  );
  const earlierCount =
    year === null
      ? 0
      : await countConcerts(
          database,
          {...ATTENDED_FILTER, toDate: `${year - 1}-12-31`},
          nowMs,
        );
  const ordinals = getMilestoneOrdinals(
    earlierCount + 1,
    earlierCount + concertCount,
  );
  if (ordinals.length === 0) return [];
  const ordinalQueries = ordinals.map(
    ordinal => sql`select ${ordinal} as ordinal, id from (
      select id from concerts where ${buildConcertCondition(ATTENDED_FILTER, nowMs)}
      order by startAt limit 1 offset ${ordinal - 1}
    )`,
  );
  const rows = await selectRows<{ordinal: number; id: string}>(
    database,
    join(ordinalQueries, ' union all '),
  );
  const concerts = await selectConcerts(
    database,
    {filter: {ids: rows.map(row => row.id)}},
    nowMs,
  );
  return rows.flatMap(({ordinal, id}) =>
    concerts
      .filter(concert => concert.id === id)
      .map(concert => ({ordinal, concert})),
  );
}
