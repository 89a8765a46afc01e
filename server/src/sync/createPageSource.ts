import {LRUCache} from 'lru-cache';
import type {Pool} from 'pg';
import {pullRecords, type PullPage} from './pullRecords';

const MAX_PREFETCH_COUNT = 32;
const PREFETCH_TTL_MS = 10_000;

interface Prefetch {
  since: number;
  /** Undefined after a failure, which the request for the page then meets itself. */
  page: Promise<PullPage | undefined>;
}

type GetPage = (
  account: {userId: string; syncVersion: number},
  since: number,
  maxBytes: number,
) => Promise<PullPage>;

/**
 * Reads an account's next page while its device downloads the current one. The
 * prefetched page is served only if the account's records have not changed since.
 */
export function createPageSource(pool: Pool): GetPage {
  const prefetchesByUserId = new LRUCache<string, Prefetch>({
    max: MAX_PREFETCH_COUNT,
    ttl: PREFETCH_TTL_MS,
    ttlAutopurge: true,
  });

  return async ({userId, syncVersion}, since, maxBytes) => {
    const prefetch = prefetchesByUserId.get(userId);
    prefetchesByUserId.delete(userId);
    // Waiting even for another page keeps an account to one connection.
    const prefetchedPage = await prefetch?.page;
    const isPrefetchUsable =
      prefetch?.since === since &&
      prefetchedPage?.latestCursor === syncVersion &&
      prefetchedPage.json.length <= maxBytes;
    const page = isPrefetchUsable
      ? prefetchedPage
      : await pullRecords(pool, userId, since, maxBytes);

    if (page.cursor < page.latestCursor) {
      prefetchesByUserId.set(userId, {
        since: page.cursor,
        page: pullRecords(pool, userId, page.cursor, maxBytes).catch(
          () => undefined,
        ),
      });
    }
    return page;
  };
}
