import type {Database} from '@nozbe/watermelondb';
import initSqlJs from 'sql.js';
import {openDatabase} from '../../src/database/openDatabase';
import type {DatabaseAdapterFactory} from '../../src/platform/DatabaseAdapterFactory';
import {createSqlJsAdapter} from './createSqlJsAdapter';

export async function createMemoryDatabaseAdapterFactory(
  fileBytes?: Uint8Array,
): Promise<DatabaseAdapterFactory> {
  const sqlJs = await initSqlJs();
  return options => createSqlJsAdapter(new sqlJs.Database(fileBytes), options);
}

/** Returns the app's database over in-memory SQLite, for scripts and tests. */
export async function createMemoryDatabase(
  fileBytes?: Uint8Array,
): Promise<Database> {
  return openDatabase(await createMemoryDatabaseAdapterFactory(fileBytes));
}
