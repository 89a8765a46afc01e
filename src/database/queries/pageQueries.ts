import type {Database} from '@nozbe/watermelondb';
import sql, {type Sql} from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {
  NO_LIMIT,
  selectCount,
  selectRecords,
  selectRows,
  toSqlList,
} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';
import {CONCERT_ORDER_SQL, type ConcertQuery} from './concertQueries';
import {resolveConcerts} from './resolveConcerts';

export interface PageRange {
  offset: number;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  /** The index of `items[0]` in the whole result. */
  offset: number;
  totalCount: number;
}

/** `order` names columns of `query`. */
export async function selectPage<Row>(
  database: Database,
  query: Sql,
  order: Sql,
  {offset, limit}: PageRange,
): Promise<Page<Row>> {
  // The inner offset prevents flattening, so SQLite 3.35 and later run `query` once for the rows and the count.
  const items = await selectRows<Row & {totalCount: number}>(
    database,
    sql`with matches as (${query} limit ${NO_LIMIT} offset 0)
        select *, (select count(*) from matches) as totalCount from matches
        order by ${order} limit ${limit} offset ${offset}`,
  );
  const isPastEnd = offset > 0 && items.length === 0;
  const totalCount = isPastEnd
    ? await selectCount(database, sql`select count(*) as count from (${query})`)
    : (items[0]?.totalCount ?? 0);
  return {items, offset, totalCount};
}

export async function selectConcertPageWhere(
  database: Database,
  condition: Sql,
  order: Sql,
  range: PageRange,
  nowMs: number,
): Promise<Page<ResolvedConcert>> {
  const page = await selectPage<{id: string}>(
    database,
    sql`select id, startAt, rating, status, deletedAt from concerts where ${condition}`,
    order,
    range,
  );
  const concerts = await selectRecords(
    database,
    'concerts',
    sql`id in ${toSqlList(page.items.map(row => row.id))} order by ${order}`,
  );
  return {...page, items: await resolveConcerts(database, concerts, nowMs)};
}

export function selectConcertPage(
  database: Database,
  {filter, order = 'newest'}: Pick<ConcertQuery, 'filter' | 'order'>,
  range: PageRange,
  nowMs: number,
): Promise<Page<ResolvedConcert>> {
  return selectConcertPageWhere(
    database,
    buildConcertCondition(filter, nowMs),
    CONCERT_ORDER_SQL[order],
    range,
    nowMs,
  );
}
