import type {Database} from '@nozbe/watermelondb';
import {
  hasUnsyncedChanges,
  synchronize,
  type SyncConflictResolver,
} from '@nozbe/watermelondb/sync';
import sql, {raw} from 'sql-template-tag';
import {toDatabaseRow, toRecord} from '../database/rowMapping';
import {selectRows, toSqlList} from '../database/selectRows';
import {
  pushQueuedRecords,
  type ChangeSet,
  type PushOutcome,
} from './pushQueuedRecords';
import type {SyncTransport} from './syncTransport';
import {mergeWithServerRecord} from '@stublight/domain/records/mergeRecords';
import type {TableName} from '@stublight/domain/records/recordTypes';
import type {
  PullResponse,
  RecordRejection,
} from '@stublight/domain/records/syncSchemas';
import {
  CONCERT_CHILD_TABLES,
  TABLE_NAMES,
} from '@stublight/domain/records/tables';

const resolveConflict: SyncConflictResolver = (
  tableName,
  localRow,
  remoteRow,
) => {
  const table = tableName as TableName;
  const merged = mergeWithServerRecord(
    table,
    toRecord(table, localRow),
    toRecord(table, remoteRow),
  );
  // `localRow` contributes `_status` and `_changed`, which keep an edit queued.
  return {...localRow, ...toDatabaseRow(table, merged)};
};

async function selectPurgedIds(
  database: Database,
  table: TableName,
  purgedConcertIds: string[],
): Promise<string[]> {
  if (table === 'concerts') return purgedConcertIds;
  if (purgedConcertIds.length === 0 || !CONCERT_CHILD_TABLES.includes(table))
    return [];
  const rows = await selectRows<{id: string}>(
    database,
    sql`select id from ${raw(table)} where concertId in ${toSqlList(purgedConcertIds)}`,
  );
  return rows.map(row => row.id);
}

async function toChangeSet(
  database: Database,
  {records, purgedConcertIds}: PullResponse,
): Promise<ChangeSet> {
  const changeSet: ChangeSet = {};
  for (const table of TABLE_NAMES) {
    const updated = (records[table] ?? []).map(record =>
      toDatabaseRow(table, record),
    );
    const deleted = await selectPurgedIds(database, table, purgedConcertIds);
    if (updated.length + deleted.length > 0)
      changeSet[table] = {created: [], updated, deleted};
  }
  return changeSet;
}

/**
 * Pulls every page, then pushes the queue. Returns the records that the server
 * rejected, which stay queued. `onProgress` receives a fraction from 0 to 1
 * while a pull has more pages.
 */
export async function syncRecords(
  database: Database,
  transport: SyncTransport,
  onProgress?: (fraction: number) => void,
): Promise<RecordRejection[]> {
  let hasMorePages = true;
  let pushOutcome: PushOutcome | undefined;

  // `synchronize` applies one page, and reads the whole queue whenever it has `pushChanges`.
  function synchronizePage(shouldPush: boolean): Promise<void> {
    return synchronize({
      database,
      sendCreatedAsUpdated: true,
      migrationsEnabledAtVersion: 1,
      conflictResolver: resolveConflict,
      async pullChanges({lastPulledAt}) {
        const page = await transport.pullRecords(lastPulledAt ?? 0);
        hasMorePages = page.cursor < page.latestCursor;
        if (hasMorePages) onProgress?.(page.cursor / page.latestCursor);
        return {
          changes: await toChangeSet(database, page),
          timestamp: page.cursor,
        };
      },
      pushChanges: shouldPush
        ? async ({changes}) => {
            pushOutcome = await pushQueuedRecords(transport, changes);
            return {experimentalRejectedIds: pushOutcome.queuedIds};
          }
        : undefined,
    });
  }

  while (hasMorePages) await synchronizePage(false);
  if (await hasUnsyncedChanges({database})) await synchronizePage(true);

  if (pushOutcome?.error !== undefined) throw pushOutcome.error;
  return pushOutcome?.rejections ?? [];
}
