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
      count(distinct case when ${isAttended} and lineup.wasSeen then concerts.rowid end) as attendedCount
    from concerts join ${LINEUP_SQL} lineup on lineup.concertId = concerts.id
    where ${condition} group by 1`;
}

/**
 * `buildCountsSql` for every artist, in a third of the time. It counts all lineup
 * entries from their index, and recounts only the concerts where that can be wrong.
 * An edited entry can have a duplicate, which app 1.0.0 added while it was deleted.
 */
function buildAllArtistCountsSql(isAttended: Sql): Sql {
  const isException = sql`concerts.id in exceptions and ${excludeDeleted('concerts')}`;
  return sql`with exceptions as (
      select id from concerts where not (${isAttended})
      union select concertId from concert_artists
        where not (wasSeen and ${excludeDeleted('concert_artists')} and updatedAt = createdAt)
      union select concertId from concert_artists where artistId in (select id from ${buildAliasesSql('artists')})
    )
    select id, entryCount + coalesce(attendedCount, 0) as attendedCount
    from (
      select id, (select count(*) from concert_artists where artistId = artists.id) as entryCount
      from artists limit ${NO_LIMIT}
    ) left join (
      select id, sum(concertCount) as concertCount, sum(attendedCount) as attendedCount from (
        ${buildCountsSql('artists', isException, isAttended)}
        union all select artistId, -1, -1 from concert_artists where concertId in exceptions
      ) group by id
    ) using (id)
    where entryCount + coalesce(concertCount, 0) > 0`;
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
