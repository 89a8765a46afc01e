import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type {DatabaseAdapterFactory} from '../DatabaseAdapterFactory';

// The asynchronous driver keeps queries off the JavaScript thread.
export const createNativeDatabaseAdapter: DatabaseAdapterFactory = options =>
  new SQLiteAdapter({...options, dbName: 'stublight', jsi: false});
