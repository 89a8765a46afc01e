import type {Database} from '@nozbe/watermelondb';
import {deleteQueryCache} from './queryCache';

/** Erases every record, the sync queue and the sync cursor. */
export function resetDatabase(database: Database): Promise<void> {
  return database.write(() => {
    deleteQueryCache(database);
    return database.unsafeResetDatabase();
  });
}
