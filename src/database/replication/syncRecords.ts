import type {Database} from '@nozbe/watermelondb';
import {
  hasUnsyncedChanges,
  synchronize,
  type SyncConflictResolver,
  type SyncPullArgs,
  type SyncPullResult,
  type SyncPushArgs,
  type SyncPushResult,
} from '@nozbe/watermelondb/sync';
import {noop} from 'es-toolkit';
import sql, {raw} from 'sql-template-tag';
import {resetAbsentFields} from '@stublight/domain/records/fieldDefaults';
import {mergeWithServerRecord} from '@stublight/domain/records/mergeWithServerRecord';
import type {TableName} from '@stublight/domain/records/recordTypes';
import type {
  PullResponse,
  RecordRejection,
} from '@stublight/domain/records/syncSchemas';
import {
  CONCERT_CHILD_TABLES,
  TABLE_NAMES,
} from '@stublight/domain/records/tables';
import {storePurgedConcertIds} from '../purgedConcertIds';
import {toDatabaseRow, toRecord} from '../rowMapping';
import {selectRows, toSqlList} from '../selectRows';
import {
  finishFullSyncRequest,
  isFullSyncRequested,
  requestFullSync,
} from './fullSync';
import {getFutureTimestamp, lowerFutureTimestamps} from './futureTimestamps';
import {
  pushQueuedRecords,
  type ChangeSet,
  type PushOutcome,
} from './pushQueuedRecords';
import {rescuePurgedConcerts, type FileCheck} from './rescuePurgedConcerts';
import {restoreChangedImports} from './restoreChangedImports';
import type {SyncTransport} from './SyncTransport';

interface SyncOptions {
  /** Receives a fraction from 0 to 1 while a pull has more pages. */
  onProgress?: (fraction: number) => void;
  /** Whether the device has an attachment's file. By default, it has those not yet uploaded. */
  hasFile?: FileCheck;
}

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
  return {
    ...localRow,
    ...toDatabaseRow(table, merged),
    pulledFutureTimestamp: remoteRow.pulledFutureTimestamp,
  };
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
  {records, purgedConcertIds, serverTime}: PullResponse,
): Promise<ChangeSet> {
  const changeSet: ChangeSet = {};
  for (const table of TABLE_NAMES) {
    const updated = (records[table] ?? []).map(record => ({
      ...toDatabaseRow(table, resetAbsentFields(table, record)),
      pulledFutureTimestamp: getFutureTimestamp(record, serverTime),
    }));
    const deleted = await selectPurgedIds(database, table, purgedConcertIds);
    if (updated.length + deleted.length > 0)
      changeSet[table] = {created: [], updated, deleted};
  }
  return changeSet;
}

/**
 * Pulls every page, then pushes the queue. Returns the records that the server
 * rejected, which stay queued.
 */
export async function syncRecords(
  database: Database,
  transport: SyncTransport,
  {
    onProgress,
    hasFile = async ({uploadState}) => uploadState !== 'uploaded',
  }: SyncOptions = {},
): Promise<RecordRejection[]> {
  let nextPage: Promise<PullResponse> | undefined;
  let pushOutcome: PushOutcome | undefined;
  let serverTime: number | undefined;
  let hasPulledChanges = false;

  async function pullChanges({
    lastPulledAt,
    migration,
  }: SyncPullArgs): Promise<SyncPullResult> {
    // After a migration, earlier pages hold fields and tables that the device skipped.
    const since =
      migration || (await isFullSyncRequested(database))
        ? 0
        : (lastPulledAt ?? 0);
    let page = await (nextPage ?? transport.pullRecords(since));
    // The server's cursor goes back only when it is restored from a backup.
    if (page.latestCursor < since) {
      await requestFullSync(database);
      page = await transport.pullRecords(0);
    }
    serverTime = page.serverTime;
    hasPulledChanges ||= page.cursor !== since;
    await storePurgedConcertIds(database, page);
    await rescuePurgedConcerts(
      database,
      page.purgedConcertIds,
      hasFile,
      Date.now(),
    );
    const hasMorePages = page.cursor < page.latestCursor;
    // The next page downloads while this one is stored. Awaiting it reports its failure.
    nextPage = hasMorePages ? transport.pullRecords(page.cursor) : undefined;
    nextPage?.catch(noop);
    if (hasMorePages) onProgress?.(page.cursor / page.latestCursor);
    return {changes: await toChangeSet(database, page), timestamp: page.cursor};
  }

  async function pushChanges({changes}: SyncPushArgs): Promise<SyncPushResult> {
    pushOutcome = await pushQueuedRecords(transport, changes);
    return {experimentalRejectedIds: pushOutcome.queuedIds};
  }

  const pullOptions = {
    database,
    sendCreatedAsUpdated: true,
    migrationsEnabledAtVersion: 1,
    conflictResolver: resolveConflict,
    pullChanges,
    onDidPullChanges: () => finishFullSyncRequest(database),
  };
  // `synchronize` applies one page, and reads the whole queue if it can push.
  do {
    await synchronize(pullOptions);
  } while (nextPage !== undefined);
  if (hasPulledChanges) await restoreChangedImports(database, Date.now());
  if (await hasUnsyncedChanges({database})) {
    if (serverTime !== undefined)
      await lowerFutureTimestamps(database, serverTime);
    await synchronize({...pullOptions, pushChanges});
  }

  if (pushOutcome?.error !== undefined) throw pushOutcome.error;
  return pushOutcome?.rejections ?? [];
}
