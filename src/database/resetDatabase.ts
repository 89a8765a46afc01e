import type {Database} from '@nozbe/watermelondb';

/** Erases every record, the sync queue and the sync cursor. */
export function resetDatabase(database: Database): Promise<void> {
  return database.write(() => database.unsafeResetDatabase());
}
