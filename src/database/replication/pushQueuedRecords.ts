import type {Database} from '@nozbe/watermelondb';
import type {SyncedRecord} from '@stublight/domain/records/recordTypes';
import type {
  PushResponse,
  RecordRejection,
  RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {getConcertId, TABLE_NAMES} from '@stublight/domain/records/tables';
import {readPushQueue} from './readPushQueue';
import {splitIntoPushPages} from './splitIntoPushPages';
import type {SyncTransport} from './SyncTransport';

/** Leaves out the rejected records, and those of purged concerts, which the next pull rescues. */
function pickStoredRecords(
  page: RecordsByTable,
  {rejections, purgedConcertIds}: PushResponse,
): SyncedRecord[] {
  const rejectedKeys = new Set(rejections.map(({table, id}) => table + id));
  const purgedIds = new Set<unknown>(purgedConcertIds);
  return TABLE_NAMES.flatMap(table =>
    (page[table] ?? []).filter(
      record =>
        !rejectedKeys.has(table + record.id) &&
        !purgedIds.has(getConcertId(record)),
    ),
  );
}

export async function pushQueuedRecords(
  database: Database,
  transport: SyncTransport,
): Promise<RecordRejection[]> {
  const {records, markAsSynced} = await readPushQueue(database);
  const rejections: RecordRejection[] = [];
  let storedRecords: SyncedRecord[] = [];
  for (const page of splitIntoPushPages(records, transport.getMaxPushBytes)) {
    // The previous page leaves the queue while the server stores this one.
    const [response] = await Promise.all([
      transport.pushRecords(page),
      markAsSynced(storedRecords),
    ]);
    rejections.push(...response.rejections);
    storedRecords = pickStoredRecords(page, response);
  }
  await markAsSynced(storedRecords);
  return rejections;
}
