import {isUndefined} from 'es-toolkit';
import sql, {type Sql} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {excludeDeleted, NO_LIMIT} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';
import {LINEUP_SQL} from './lineupSql';
import {
  buildAliasesSql,
  buildMergedIdsSql,
  type MergeableTable,
} from './mergeSql';

export interface EntitySelection {
  table: MergeableTable;
  /** Selects the concerts whose artists or venues are listed and counted. */
  filter?: ConcertFilter;
  /** Lists only these. */
  ids?: string[];
}

/** Selects `id`, `concertCount` and `attendedCount` for the entities of the concerts that meet `condition`. */
function buildCountsSql(
  table: MergeableTable,
  condition: Sql,
  isAttended: Sql,
): Sql {
  if (table === 'venues')
    return sql`select coalesce(alias.canonicalId, venueId) as id, count(*) as concertCount, sum(${isAttended}) as attendedCount
      from concerts left join ${buildAliasesSql('venues')} alias on alias.id = venueId
      where ${condition} group by 1`;
  return sql`select lineup.artistId as id, count(*) as concertCount,
      count(distinct case when lineup.wasSeen and ${isAttended} then concerts.rowid end) as attendedCount
    from concerts join ${LINEUP_SQL} lineup on lineup.concertId = concerts.id
    where ${condition} group by 1`;
}

/**
 * Matches the seen entries that no edit has touched. No two of them have the same concert
 * and artist: app 1.0.0 added a duplicate only while the first entry was deleted.
 */
const UNEDITED_ENTRY_CONDITION = sql`wasSeen and ${excludeDeleted('concert_artists')} and updatedAt = createdAt`;

/**
 * `buildCountsSql` for every artist, in a fraction of the time. It counts all lineup
 * entries from their index, and recounts only the entries for which that can be wrong.
 */
function buildAllArtistCountsSql(isAttended: Sql): Sql {
  // `union` would read each table in index order. The offset makes SQLite 3.35 and later run this once.
  const exceptionsSql = sql`select rowid from concert_artists where not (${UNEDITED_ENTRY_CONDITION})
    union all select rowid from concert_artists
      where concertId in (select id from concerts where not (${isAttended}))
    union all select rowid from concert_artists
      where artistId in (select id from ${buildAliasesSql('artists')} where id <> canonicalId)
    limit ${NO_LIMIT} offset 0`;
  // The unary plus leaves only the index on `concertId`, which has fewer entries for each key.
  const isAlreadyCounted = sql`exists (select 1 from concert_artists
    where concertId = lineup.concertId and +artistId = lineup.artistId and ${UNEDITED_ENTRY_CONDITION})`;
  const recountSql = buildCountsSql(
    'artists',
    sql`lineup.entryRowid in exceptions and ${excludeDeleted('concerts')}`,
    sql`${isAttended} and not ${isAlreadyCounted}`,
  );
  return sql`with exceptions as (${exceptionsSql})
    select id, sum(attendedCount) as attendedCount from (
      select artistId as id, count(*) as concertCount, count(*) as attendedCount from concert_artists group by artistId
      union all select artistId, -1, -1 from concert_artists where rowid in exceptions
      union all ${recountSql}
    ) group by id having sum(concertCount) > 0`;
}

/** Selects the canonical `id` and the `attendedCount` of each entity. */
export function buildEntityCountsSql(
  {table, filter = {}, ids}: EntitySelection,
  nowMs: number,
): Sql {
  const isAttended = buildConcertCondition({statuses: ['attended']}, nowMs);
  if (table === 'artists' && !ids && Object.values(filter).every(isUndefined))
    return buildAllArtistCountsSql(isAttended);
  const storedId = table === 'artists' ? sql`storedArtistId` : sql`venueId`;
  const hasId = ids
    ? sql`${storedId} in ${buildMergedIdsSql(table, ids)}`
    : sql`1`;
  return buildCountsSql(
    table,
    sql`${hasId} and ${buildConcertCondition(filter, nowMs)}`,
    isAttended,
  );
}
