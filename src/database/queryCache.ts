import type {Database} from '@nozbe/watermelondb';
import {TABLE_NAMES} from '@stublight/domain/records/tables';

type Query<Result> = (database: Database) => Promise<Result>;

interface QueryCache {
  results: Map<Query<unknown>, Promise<unknown>>;
  unsubscribe: () => void;
}

const caches = new WeakMap<Database, QueryCache>();

function createQueryCache(database: Database): QueryCache {
  const results: QueryCache['results'] = new Map();
  // Such a subscriber runs before the observers that repeat the screens' queries.
  const unsubscribe = database.experimentalSubscribe(TABLE_NAMES, () =>
    results.clear(),
  );
  return {results, unsubscribe};
}

/** Returns the previous result of `runQuery` unless it failed or a record has changed since. */
export function runCachedQuery<Result>(
  database: Database,
  runQuery: Query<Result>,
): Promise<Result> {
  const cache = caches.get(database) ?? createQueryCache(database);
  caches.set(database, cache);
  if (!cache.results.has(runQuery)) {
    const result = runQuery(database);
    cache.results.set(runQuery, result);
    result.catch(() => cache.results.delete(runQuery));
  }
  return cache.results.get(runQuery) as Promise<Result>;
}

export function deleteQueryCache(database: Database): void {
  caches.get(database)?.unsubscribe();
  caches.delete(database);
}
