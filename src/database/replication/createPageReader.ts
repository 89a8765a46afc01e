import {noop, uniqBy} from 'es-toolkit';
import {
  countRecords,
  type PullResponse,
  type RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import type {SyncTransport} from './SyncTransport';

/**
 * Ids are random, so a commit rewrites much of each index. Batches of this share
 * of the records read so far keep the total cost linear.
 */
const BATCH_RATIO = 0.2;

interface PageReader {
  /** Uses `since` only if no page is downloading yet. */
  readPage(since: number): Promise<PullResponse>;
  /** Joins `page`, which was read last, with as many of the next pages as fill a batch. */
  extendPage(page: PullResponse): Promise<PullResponse>;
  hasNextPage(): boolean;
}

/** Keeps the latest copy of a record that is in several pages. */
function joinRecords(pages: PullResponse[]): RecordsByTable {
  const records: RecordsByTable = {};
  for (const table of TABLE_NAMES) {
    const copies = pages.flatMap(page => page.records[table] ?? []);
    records[table] = uniqBy(copies.reverse(), ({id}) => id).reverse();
  }
  return records;
}

/** Reads the pages of one pull in order. The next page downloads while the caller stores one. */
export function createPageReader(transport: SyncTransport): PageReader {
  let nextPage: Promise<PullResponse> | undefined;
  let recordCount = 0;

  async function readPage(since: number): Promise<PullResponse> {
    const page = await (nextPage ?? transport.pullRecords(since));
    recordCount += countRecords(page.records);
    nextPage =
      page.cursor < page.latestCursor
        ? transport.pullRecords(page.cursor)
        : undefined;
    // The next `readPage` reports the failure.
    nextPage?.catch(noop);
    return page;
  }

  /** A failure, a purge or a restored server needs the earlier pages stored first. */
  async function canJoinNextPage(cursor: number): Promise<boolean> {
    const page = await nextPage?.catch(() => undefined);
    return page?.purgedConcertIds.length === 0 && page.cursor > cursor;
  }

  async function extendPage(page: PullResponse): Promise<PullResponse> {
    const previousCount = recordCount - countRecords(page.records);
    const pages = [page];
    let lastPage = page;
    while (
      recordCount - previousCount < previousCount * BATCH_RATIO &&
      (await canJoinNextPage(lastPage.cursor))
    ) {
      lastPage = await readPage(lastPage.cursor);
      pages.push(lastPage);
    }
    return {
      ...lastPage,
      records: joinRecords(pages),
      purgedConcertIds: page.purgedConcertIds,
    };
  }

  return {readPage, extendPage, hasNextPage: () => nextPage !== undefined};
}
