import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {DatabaseAdapterFactory} from '../platform/DatabaseAdapterFactory';
import {createDatabase} from './createDatabase';
import {selectRows} from './selectRows';

/**
 * Resolves once the database answers a query. After a failed migration the iOS
 * driver settles no query, and only calls `onSetUpError`.
 */
export function openDatabase(
  createAdapter: DatabaseAdapterFactory,
): Promise<Database> {
  return new Promise((resolve, reject) => {
    const database = createDatabase(options =>
      createAdapter({...options, onSetUpError: reject}),
    );
    selectRows(database, sql`select 1`).then(() => resolve(database), reject);
  });
}
