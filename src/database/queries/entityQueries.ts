import type {Database} from '@nozbe/watermelondb';
import sql, {join, raw, type Sql} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {selectRows} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';
import {LINEUP_SQL} from './lineupSql';
import {buildAliasesSql, type MergeableTable} from './mergeSql';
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
  /** Each word occurs in the name, or in a venue's city. */
  text?: string;
  order?: EntityOrder;
  excludedId?: string;
}

const ENTITY_COLUMNS: Record<MergeableTable, Sql> = {
  artists: sql`entity.id as id, entity.name as name, entity.imageUrl as imageUrl`,
  venues: sql`entity.id as id, entity.name as name, entity.city as city`,
};

const ORDER_SQL: Record<EntityOrder, Sql> = {
  attendedCount: sql`attendedCount desc, normalizedName, id`,
  name: sql`normalizedName, id`,
};

/** Joins each of `concerts` to its canonical artists or venue as `entity`. */
const JOIN_SQL: Record<MergeableTable, Sql> = {
  artists: sql`join ${LINEUP_SQL} lineup on lineup.concertId = concerts.id
    join artists entity on entity.id = lineup.artistId`,
  venues: sql`left join ${buildAliasesSql('venues')} alias on alias.id = concerts.venueId
    join venues entity on entity.id = coalesce(alias.canonicalId, concerts.venueId)`,
};

export function selectEntityPage(
  database: Database,
  {
    table,
    filter = {},
    text = '',
    order = 'attendedCount',
    excludedId = '',
  }: EntityQuery,
  range: PageRange,
  nowMs: number,
): Promise<Page<CountedEntity>> {
  const words = normalizeText(text).match(/\S+/g) ?? [];
  const conditions = [
    buildConcertCondition(filter, nowMs),
    sql`entity.id <> ${excludedId}`,
    ...words.map(word => sql`instr(entity.searchText, ${word}) > 0`),
  ];
  const isAttended = buildConcertCondition({statuses: ['attended']}, nowMs);
  const isCounted =
    table === 'artists' ? sql`${isAttended} and lineup.wasSeen` : isAttended;
  return selectPage(
    database,
    sql`select ${ENTITY_COLUMNS[table]}, entity.normalizedName as normalizedName,
          count(distinct case when ${isCounted} then concerts.rowid end) as attendedCount
        from concerts ${JOIN_SQL[table]}
        where ${join(conditions, ' and ')} group by entity.rowid`,
    ORDER_SQL[order],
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
