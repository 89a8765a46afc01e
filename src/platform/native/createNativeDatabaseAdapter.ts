import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type {DatabaseAdapterFactory} from '../DatabaseAdapterFactory';

// The asynchronous driver keeps queries off the JavaScript thread. On Android it
// binds every number as a REAL, so SQL must not rely on integer division or formatting.
export const createNativeDatabaseAdapter: DatabaseAdapterFactory = options =>
  new SQLiteAdapter({...options, dbName: 'stublight', jsi: false});
