import {LRUCache} from 'lru-cache';

export type ResponseCache = <Value>(
  url: URL,
  loadValue: () => Promise<Value>,
) => Promise<Value>;

/** Concurrent reads of one URL share a load, and a failed load is not kept. */
export function createResponseCache(
  maxEntryCount: number,
  ttlMs: number,
): ResponseCache {
  const cache = new LRUCache<string, {value: unknown}, () => Promise<unknown>>({
    max: maxEntryCount,
    ttl: ttlMs,
    // An eviction must not fail the requests that wait for the entry.
    ignoreFetchAbort: true,
    fetchMethod: async (_url, _staleEntry, {context: loadValue}) => ({
      value: await loadValue(),
    }),
  });
  return async <Value>(url: URL, loadValue: () => Promise<Value>) => {
    const entry = await cache.forceFetch(url.href, {context: loadValue});
    return entry.value as Value;
  };
}
