import type {Database} from '@nozbe/watermelondb';
import {compact, difference} from 'es-toolkit';
import sql, {join, raw} from 'sql-template-tag';
import {
  moveChild,
  moveConcert,
} from '@stublight/domain/records/moveConcertRecords';
import {deriveUsableId} from '@stublight/domain/records/recordIds';
import type {Attachment, Concert} from '@stublight/domain/records/recordTypes';
import {applyAutomaticEdit} from '@stublight/domain/records/stampRecords';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {CONCERT_CHILD_TABLES} from '@stublight/domain/records/tables';
import {mergeWithStoredRecords} from '../mutations/mergeWithStoredRecords';
import {storeRecords} from '../mutations/storeRecords';
import {selectPurgedConcertIds} from '../purgedConcertIds';
import {toRecord, type DatabaseRow} from '../rowMapping';
import {
  excludeDeleted,
  selectRecords,
  selectRows,
  toSqlList,
} from '../selectRows';

export type FileCheck = (attachment: Attachment) => Promise<boolean>;

type PurgedConcertRow = DatabaseRow & {
  _status: string;
  _changed: string;
  hasQueuedChild: number;
};

const DELETION_COLUMNS = ['deletedAt', 'updatedAt', 'fieldTimestamps'];

// A full sync queues every row, but leaves `_changed` empty.
const HAS_QUEUED_CHILD_SQL = join(
  CONCERT_CHILD_TABLES.map(
    table => sql`exists (
      select 1 from ${raw(table)} child where child.concertId = concerts.id
        and ${excludeDeleted('child')} and (child._status = 'created' or child._changed <> '')
    )`,
  ),
  ' or ',
);

function hasQueuedRestore(row: PurgedConcertRow): boolean {
  return (
    row.deletedAt === null &&
    (row._status === 'created' || row._changed.includes('deletedAt'))
  );
}

function hasQueuedWork(row: PurgedConcertRow): boolean {
  const changedColumns = compact(row._changed.split(','));
  return (
    row.hasQueuedChild === 1 ||
    hasQueuedRestore(row) ||
    difference(changedColumns, DELETION_COLUMNS).length > 0
  );
}

async function selectAttachmentsWithFile(
  database: Database,
  concertIds: string[],
  hasFile: FileCheck,
): Promise<Attachment[]> {
  const attachments = await selectRecords(
    database,
    'attachments',
    sql`concertId in ${toSqlList(concertIds)} and ${excludeDeleted('attachments')}`,
  );
  const results = await Promise.all(attachments.map(hasFile));
  return attachments.filter((_attachment, index) => results[index]);
}

async function storeConcertCopy(
  database: Database,
  concert: Concert,
  attachments: Attachment[],
  deletedAt: number | null,
): Promise<void> {
  const purgedIds = new Set(await selectPurgedConcertIds(database));
  const copyId = deriveUsableId('rescued', concert.id, purgedIds);
  const records: RecordsByTable = {
    concerts: await mergeWithStoredRecords(database, 'concerts', [
      applyAutomaticEdit('concerts', moveConcert(concert, copyId), {deletedAt}),
    ]),
  };
  const pendingAttachments = attachments.map(attachment =>
    applyAutomaticEdit('attachments', attachment, {uploadState: 'pending'}),
  );
  for (const table of CONCERT_CHILD_TABLES) {
    const children =
      table === 'attachments'
        ? pendingAttachments
        : await selectRecords(database, table, sql`concertId = ${concert.id}`);
    records[table] = await mergeWithStoredRecords(
      database,
      table,
      children.map(child => moveChild(table, child, copyId)),
    );
  }
  await storeRecords(database, records);
}

/**
 * Copies each purged concert that holds an unsynced edit or the only copy of a file.
 * The copy is soft-deleted, as the concert was, unless this device has restored it.
 */
export async function rescuePurgedConcerts(
  database: Database,
  purgedConcertIds: string[],
  hasFile: FileCheck,
  nowMs: number,
): Promise<void> {
  if (purgedConcertIds.length === 0) return;
  await database.write(async () => {
    const rows = await selectRows<PurgedConcertRow>(
      database,
      sql`select *, (${HAS_QUEUED_CHILD_SQL}) as hasQueuedChild
          from concerts where id in ${toSqlList(purgedConcertIds)}`,
    );
    const allAttachments = await selectAttachmentsWithFile(
      database,
      purgedConcertIds,
      hasFile,
    );
    for (const row of rows) {
      const attachments = allAttachments.filter(
        attachment => attachment.concertId === row.id,
      );
      if (
        hasQueuedWork(row) ||
        attachments.some(({uploadState}) => uploadState !== 'uploaded')
      )
        await storeConcertCopy(
          database,
          toRecord('concerts', row),
          attachments,
          hasQueuedRestore(row) ? null : nowMs,
        );
    }
  });
}
