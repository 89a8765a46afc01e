import type {Database} from '@nozbe/watermelondb';
import {
  countConcerts,
  selectConcerts,
  type ConcertQuery,
} from './concertQueries';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';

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

/** Calls `countItems` only if `items` may not be the whole result. */
export async function buildPage<Item>(
  items: Item[],
  {offset, limit}: PageRange,
  countItems: () => Promise<number>,
): Promise<Page<Item>> {
  const isWholeResult = offset === 0 && items.length < limit;
  return {
    items,
    offset,
    totalCount: isWholeResult ? items.length : await countItems(),
  };
}

export async function selectConcertPage(
  database: Database,
  query: Pick<ConcertQuery, 'filter' | 'order'>,
  range: PageRange,
  nowMs: number,
): Promise<Page<ResolvedConcert>> {
  const concerts = await selectConcerts(database, {...query, ...range}, nowMs);
  return buildPage(concerts, range, () =>
    countConcerts(database, query.filter, nowMs),
  );
}
