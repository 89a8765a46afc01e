import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {DatabaseAdapterFactory} from '../../../src/platform/DatabaseAdapterFactory';
import {createSqlJsAdapter} from '../../database/createSqlJsAdapter';

const DATABASE_KEY = 'stublight.db';

/** Keeps the SQLite file in IndexedDB. */
export async function loadBrowserDatabase(): Promise<DatabaseAdapterFactory> {
  const sqlJs = await initSqlJs({locateFile: () => wasmUrl});
  const connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));
  return options =>
    createSqlJsAdapter(connection, options, () =>
      set(DATABASE_KEY, connection.export()),
    );
}
