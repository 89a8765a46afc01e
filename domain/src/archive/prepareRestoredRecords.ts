import {moveChild, moveConcert} from '../records/moveConcertRecords';
import {deriveId, deriveUsableId} from '../records/recordIds';
import type {SyncedRecord, TableName} from '../records/recordTypes';
import type {RecordsByTable} from '../records/syncSchemas';
import {CONCERT_CHILD_TABLES, TABLE_NAMES} from '../records/tables';

/** True for a table whose deleted records other records still depend on. */
const KEEPS_DELETED_RECORDS: Record<TableName, boolean> = {
  preferences: false,
  artists: true,
  venues: true,
  import_jobs: false,
  concerts: false,
  concert_artists: true,
  setlist_items: false,
  attachments: false,
  playlist_tracks: false,
  reminders: false,
  wishlist_items: false,
  chat_messages: false,
  skipped_suggestions: false,
};

export interface RestoredRecords {
  records: RecordsByTable;
  /** Maps each attachment's `storageKey` to the one that its file has in the archive. */
  archivedStorageKeys: Map<unknown, string>;
}

/** The result is the same on every restore until that record is deleted too. */
export function deriveRestoredId(
  id: string,
  deletedIds: ReadonlySet<string>,
): string {
  return deriveUsableId('restored', id, deletedIds);
}

/** The server may have purged a deleted attachment's file, so a copy gets a new `storageKey` too. */
function prepareAttachment(
  archived: SyncedRecord,
  concertId: string,
  deletedIds: ReadonlySet<string>,
): SyncedRecord {
  const moved = moveChild('attachments', archived, concertId);
  const id = deriveRestoredId(moved.id, deletedIds);
  if (id !== moved.id) return {...moved, id, storageKey: deriveId(id, 'file')};
  return moved === archived
    ? archived
    : {...moved, storageKey: deriveId(concertId, 'file', archived.id)};
}

/**
 * Returns the archive's undeleted records as this diary has to store them. The
 * server ignores a purged concert's id for good, and may purge a deleted one at
 * any time, so a concert in `deletedIds` gets a new id, as do its children. So
 * does an attachment in `deletedIds`. A concert in `duplicateIds` takes the id there.
 */
export function prepareRestoredRecords(
  archived: RecordsByTable,
  deletedIds: ReadonlySet<string>,
  duplicateIds: ReadonlyMap<string, string>,
): RestoredRecords {
  const records: RecordsByTable = {};
  for (const table of TABLE_NAMES)
    records[table] = archived[table]?.filter(
      record => record.deletedAt === null || KEEPS_DELETED_RECORDS[table],
    );

  const concertIds = new Map<unknown, string>();
  records.concerts = records.concerts?.map(concert => {
    const id =
      duplicateIds.get(concert.id) ?? deriveRestoredId(concert.id, deletedIds);
    concertIds.set(concert.id, id);
    return moveConcert(concert, id);
  });

  const archivedStorageKeys = new Map<unknown, string>();
  for (const table of CONCERT_CHILD_TABLES) {
    records[table] = records[table]?.flatMap(child => {
      const concertId = concertIds.get(child.concertId);
      if (concertId === undefined) return [];
      if (table !== 'attachments') return moveChild(table, child, concertId);
      const attachment = prepareAttachment(child, concertId, deletedIds);
      archivedStorageKeys.set(attachment.storageKey, String(child.storageKey));
      return attachment;
    });
  }

  records.chat_messages = records.chat_messages?.map(message => ({
    ...message,
    citedConcertIds: (message.citedConcertIds as string[]).map(
      id => concertIds.get(id) ?? id,
    ),
  }));
  return {records, archivedStorageKeys};
}
