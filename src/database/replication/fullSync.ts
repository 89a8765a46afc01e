import type {Database} from '@nozbe/watermelondb';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {queueSyncedRecords} from './queueSyncedRecords';

const FULL_SYNC_KEY = 'isFullSyncRequested';

/** Makes the next sync pull and push every record, which repairs a server that has lost some. */
export function requestFullSync(database: Database): Promise<void> {
  return database.write(async () => {
    for (const table of TABLE_NAMES) await queueSyncedRecords(database, table);
    await database.localStorage.set(FULL_SYNC_KEY, true);
  });
}

export async function isFullSyncRequested(
  database: Database,
): Promise<boolean> {
  return (await database.localStorage.get(FULL_SYNC_KEY)) === true;
}

/** Call it once the first page is applied: the stored cursor then leads through the rest. */
export function finishFullSyncRequest(database: Database): Promise<void> {
  return database.localStorage.remove(FULL_SYNC_KEY);
}
