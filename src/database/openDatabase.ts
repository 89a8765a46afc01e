import type {Database} from '@nozbe/watermelondb';
import type {DatabaseAdapterFactory} from '../platform/DatabaseAdapterFactory';
import {createDatabase} from './createDatabase';
import {refreshDerivedColumns} from './refreshDerivedColumns';

/**
 * Resolves once the database is up to date. After a failed migration the iOS
 * driver settles no query, and only calls `onSetUpError`.
 */
export function openDatabase(
  createAdapter: DatabaseAdapterFactory,
): Promise<Database> {
  return new Promise((resolve, reject) => {
    const database = createDatabase(options =>
      createAdapter({...options, onSetUpError: reject}),
    );
    refreshDerivedColumns(database).then(() => resolve(database), reject);
  });
}
