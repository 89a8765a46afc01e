import type {Database} from '@nozbe/watermelondb';
import sql, {raw, type Sql} from 'sql-template-tag';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {selectRows} from '../selectRows';
import {buildEntityCountsSql, type EntitySelection} from './entityCountsSql';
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

export interface EntityQuery extends EntitySelection {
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
        from (${buildEntityCountsSql(query, nowMs)}) counts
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
