import type {Database} from '@nozbe/watermelondb';
import {
  hasUnsyncedChanges,
  synchronize,
  type SyncConflictResolver,
  type SyncPullArgs,
  type SyncPullResult,
  type SyncTableChangeSet,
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
import {hasCompletedPull, markPullCompleted} from './completedPull';
import {createPageReader} from './createPageReader';
import {
  finishFullSyncRequest,
  isFullSyncRequested,
  requestFullSync,
} from './fullSync';
import {getFutureTimestamp, lowerFutureTimestamps} from './futureTimestamps';
import {insertNewRecords} from './insertNewRecords';
import {pushQueuedRecords} from './pushQueuedRecords';
import {
  rescueOrphanedSongs,
  selectConcurrentSongIds,
} from './rescueOrphanedSongs';
import {rescuePurgedConcerts, type FileCheck} from './rescuePurgedConcerts';
import {restoreChangedImports} from './restoreChangedImports';
import type {SyncTransport} from './SyncTransport';

const FIRST_SCHEMA_VERSION = 1;

type ChangeSet = Partial<Record<TableName, SyncTableChangeSet>>;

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

async function getPullCursor(
  database: Database,
  {lastPulledAt, migration}: SyncPullArgs,
): Promise<number> {
  // After a migration, earlier pages hold fields and tables that the device skipped.
  if (migration || (await isFullSyncRequested(database))) return 0;
  return lastPulledAt ?? 0;
}

/** Resolves with the server's time. */
async function pullAllPages(
  database: Database,
  transport: SyncTransport,
  {
    onProgress,
    hasFile = async ({uploadState}) => uploadState !== 'uploaded',
  }: SyncOptions,
): Promise<number | undefined> {
  const resetCount = database._resetCount;
  const isFirstPull = !(await hasCompletedPull(database));
  const pageReader = createPageReader(transport);
  let serverTime: number | undefined;
  let hasPulledChanges = false;
  let concurrentSongIds: string[] = [];

  async function pullChanges(pullArgs: SyncPullArgs): Promise<SyncPullResult> {
    const since = await getPullCursor(database, pullArgs);
    let page = await pageReader.readPage(since);
    // The server's cursor goes back only when it is restored from a backup.
    if (page.latestCursor < since) {
      await requestFullSync(database);
      page = await pageReader.readPage(0);
    }
    if (isFirstPull) page = await pageReader.extendPage(page);
    serverTime = page.serverTime;
    hasPulledChanges ||= page.cursor !== since;
    await storePurgedConcertIds(database, page);
    await rescuePurgedConcerts(
      database,
      page.purgedConcertIds,
      hasFile,
      Date.now(),
    );
    if (pageReader.hasNextPage()) onProgress?.(page.cursor / page.latestCursor);
    if (isFirstPull) {
      page.records = await database.write(async () => {
        // `synchronize` checks this only for the changes that it applies.
        if (database._resetCount !== resetCount)
          throw new Error('The database was reset during the pull');
        return insertNewRecords(database, page);
      });
    } else {
      concurrentSongIds = await selectConcurrentSongIds(database, page);
    }
    return {changes: await toChangeSet(database, page), timestamp: page.cursor};
  }

  // `synchronize` applies one page.
  do {
    await synchronize({
      database,
      sendCreatedAsUpdated: true,
      migrationsEnabledAtVersion: FIRST_SCHEMA_VERSION,
      conflictResolver: resolveConflict,
      pullChanges,
      onDidPullChanges: () => finishFullSyncRequest(database),
    });
    await rescueOrphanedSongs(database, concurrentSongIds, Date.now());
  } while (pageReader.hasNextPage());
  await markPullCompleted(database);
  if (hasPulledChanges) await restoreChangedImports(database, Date.now());
  return serverTime;
}

async function pushQueue(
  database: Database,
  transport: SyncTransport,
  pulledServerTime?: number,
): Promise<RecordRejection[]> {
  if (!(await hasUnsyncedChanges({database}))) return [];
  // After a failed pull, an empty push gets the server's time.
  const serverTime =
    pulledServerTime ?? (await transport.pushRecords({})).serverTime;
  if (serverTime !== undefined)
    await lowerFutureTimestamps(database, serverTime);
  return pushQueuedRecords(database, transport);
}

/**
 * Pulls every page, then pushes the queue, even if the pull fails. Returns the
 * records that the server rejected, which stay queued.
 */
export async function syncRecords(
  database: Database,
  transport: SyncTransport,
  options: SyncOptions = {},
): Promise<RecordRejection[]> {
  let serverTime: number | undefined;
  try {
    serverTime = await pullAllPages(database, transport, options);
  } catch (pullError) {
    // The push's error must not hide the pull's, which can end the session.
    await pushQueue(database, transport).catch(noop);
    throw pullError;
  }
  return pushQueue(database, transport, serverTime);
}
