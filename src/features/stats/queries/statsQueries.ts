import type {Database} from '@nozbe/watermelondb';
import sql, {join, raw} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {
  ArtistSummary,
  ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import type {Counted} from '@stublight/domain/stats/rankings';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {buildSeenLineupSql} from '../../../database/queries/rankingQueries';
import {ARTIST_SUMMARY_COLUMNS} from '../../../database/queries/summaryColumns';
import {selectCount, selectRows} from '../../../database/selectRows';

export const ATTENDED_FILTER: ConcertFilter = {statuses: ['attended']};

/** Each is null for a concert whose date lacks that part. */
const PERIOD_EXPRESSIONS = {
  year: `cast(substr(localDate, 1, 4) as integer)`,
  month: `case when datePrecision <> 'year' then cast(substr(localDate, 6, 2) as integer) end`,
  weekday: `case when monthDay <> '' then cast(strftime('%w', localDate) as integer) end`,
};

export type PeriodCount = Counted<{period: number | null}>;

export interface Milestone {
  ordinal: number;
  concert: ResolvedConcert;
}

export function selectPeriodCounts(
  database: Database,
  unit: keyof typeof PERIOD_EXPRESSIONS,
  filter: ConcertFilter,
  nowMs: number,
): Promise<PeriodCount[]> {
  return selectRows(
    database,
    sql`select ${raw(PERIOD_EXPRESSIONS[unit])} as period, count(*) as concertCount
        from concerts where ${buildConcertCondition(filter, nowMs)} group by period order by period`,
  );
}

/** Returns the hours of live music, rounded to 0.1. */
export async function selectTotalHours(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<number> {
  const minuteCount = await selectCount(
    database,
    sql`select total(coalesce((endAt - startAt) / 60000.0, durationMinutes)) as count
        from concerts where ${buildConcertCondition(filter, nowMs)}`,
  );
  const minutesInTenthOfHour = 6;
  return Math.round(minuteCount / minutesInTenthOfHour) / 10;
}

/** Returns the artists whose first attended concert was in `year`, headliners first. */
export function selectFirstSeenArtists(
  database: Database,
  year: number,
  nowMs: number,
): Promise<ArtistSummary[]> {
  return selectRows(
    database,
    sql`select ${ARTIST_SUMMARY_COLUMNS}
        from (
          select lineup.artistId as artistId, min(localDate) as firstDate, max(role = 'headliner') as hasHeadlined
          ${buildSeenLineupSql(ATTENDED_FILTER, nowMs)}
          group by lineup.artistId having substr(firstDate, 1, 4) = ${String(year)}
        ) join artists on artists.id = artistId
        order by hasHeadlined desc, firstDate, name`,
  );
}

export async function selectMilestones(
  database: Database,
  ordinals: number[],
  nowMs: number,
): Promise<Milestone[]> {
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
