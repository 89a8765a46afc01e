import type {Database} from '@nozbe/watermelondb';
import type {RecordRejection} from '@stublight/domain/records/syncSchemas';
import {syncRecords} from '../src/database/replication/syncRecords';
import {createSyncTransport} from '../src/sync/syncTransport';
import {createMemoryDatabase} from './database/createMemoryDatabase';

interface HeadlessDevice {
  database: Database;
  syncRecords(): Promise<RecordRejection[]>;
}

/** The app's database and sync code without its screens. */
export async function createHeadlessDevice(
  apiUrl: string,
  token: string,
): Promise<HeadlessDevice> {
  const database = await createMemoryDatabase();
  const transport = createSyncTransport(() => ({apiUrl, token}));
  return {database, syncRecords: () => syncRecords(database, transport)};
}
