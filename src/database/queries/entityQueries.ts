import type {Database} from '@nozbe/watermelondb';
import {isUndefined} from 'es-toolkit';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {excludeDeleted, NO_LIMIT, selectRows} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';
import {LINEUP_SQL} from './lineupSql';
import {
  buildAliasesSql,
  buildMergedIdsSql,
  type MergeableTable,
} from './mergeSql';
import {selectPage, type Page, type PageRange} from './pageQueries';

/** A canonical artist or venue, in the code that treats the two alike. */
export interface Entity {
  id: string;
  name: string;
  /** Artists only. */
  imageUrl?: string | null;
  /** Venues only. */
  city?: string;
}

export interface CountedEntity extends Entity {
  /** The times that an artist was seen, or that a venue was visited. */
  attendedCount: number;
}

export type EntityOrder = 'attendedCount' | 'name';

export interface EntityQuery {
  table: MergeableTable;
  /** Selects the concerts whose artists or venues are listed and counted. */
  filter?: ConcertFilter;
  /** Lists only these. */
  ids?: string[];
  order?: EntityOrder;
  /** Listed before the others, in this order. */
  firstIds?: string[];
  excludedId?: string;
}

export const ENTITY_COLUMNS: Record<MergeableTable, Sql> = {
  artists: sql`entity.id as id, entity.name as name, entity.imageUrl as imageUrl`,
  venues: sql`entity.id as id, entity.name as name, entity.city as city`,
};

const ORDER_SQL: Record<EntityOrder, Sql> = {
  attendedCount: sql`attendedCount desc, normalizedName, id`,
  name: sql`normalizedName, id`,
};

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
 * entries from their index, and recounts only the concerts where that is wrong.
 */
function buildAllArtistCountsSql(isAttended: Sql): Sql {
  const isException = sql`concerts.id in exceptions and ${excludeDeleted('concerts')}`;
  return sql`with exceptions as (
      select id from concerts where not (${isAttended})
      union select concertId from concert_artists where not (wasSeen and ${excludeDeleted('concert_artists')})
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

function buildQueryCountsSql(
  {table, filter = {}, ids}: EntityQuery,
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

export function selectEntityPage(
  database: Database,
  query: EntityQuery,
  range: PageRange,
  nowMs: number,
): Promise<Page<CountedEntity>> {
  const {
    table,
    order = 'attendedCount',
    firstIds = [],
    excludedId = '',
  } = query;
  return selectPage(
    database,
    sql`select ${ENTITY_COLUMNS[table]}, entity.normalizedName as normalizedName, attendedCount
        from (${buildQueryCountsSql(query, nowMs)}) counts
        join ${raw(table)} entity on entity.id = counts.id where entity.id <> ${excludedId}`,
    sql`instr(${[...firstIds].reverse().join()}, id) desc, ${ORDER_SQL[order]}`,
    range,
  );
}

/**
 * Returns the other entity that `name` already leads to, or null. Venues in
 * two different cities do not conflict.
 */
export async function selectNameConflict(
  database: Database,
  table: MergeableTable,
  {id, city = ''}: Entity,
  name: string,
): Promise<Entity | null> {
  const cityCondition =
    city === ''
      ? sql`1`
      : sql`nameMatch.normalizedCity in ('', ${normalizeText(city)})`;
  const [entity] = await selectRows<Entity>(
    database,
    sql`select ${ENTITY_COLUMNS[table]} from ${raw(table)} nameMatch
        left join ${buildAliasesSql(table)} alias on alias.id = nameMatch.id
        join ${raw(table)} entity on entity.id = coalesce(alias.canonicalId, nameMatch.id)
        where nameMatch.nameKey = ${toNameKey(name)} and entity.id <> ${id} and ${cityCondition}
        order by nameMatch.name = ${name} desc, nameMatch.createdAt, nameMatch.id limit 1`,
  );
  return entity ?? null;
}
