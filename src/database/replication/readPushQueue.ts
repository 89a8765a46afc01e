import {Q, type Database, type Model} from '@nozbe/watermelondb';
import type {DirtyRaw} from '@nozbe/watermelondb/RawRecord';
import {groupBy} from 'es-toolkit';
import sql, {raw} from 'sql-template-tag';
import type {SyncedRecord} from '@stublight/domain/records/recordTypes';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {toRecord} from '../rowMapping';
import {toSqlList} from '../selectRows';

interface QueueEntry {
  model: Model;
  /** The model's columns when the queue was read. */
  row: DirtyRaw;
}

interface PushQueue {
  records: RecordsByTable;
  /** Takes elements of `records`. One that was edited since the read stays queued. */
  markAsSynced(storedRecords: SyncedRecord[]): Promise<void>;
}

function isUnchanged({model, row}: QueueEntry): boolean {
  return Object.keys(row).every(
    column => model._getRaw(column) === row[column],
  );
}

/** Call it inside `database.write`. `database.batch` would rewrite every column and index of each row. */
async function storeSyncedStatus(
  database: Database,
  models: Model[],
): Promise<void> {
  const tableEntries = Object.entries(groupBy(models, model => model.table));
  await database.adapter.unsafeExecute({
    sqls: tableEntries.map(([table, tableModels]) => [
      sql`update ${raw(table)} set _status = 'synced', _changed = ''
          where id in ${toSqlList(tableModels.map(model => model.id))}`.sql,
      [],
    ]),
  });
  // WatermelonDB caches each model, and writes all of its columns with the next edit.
  for (const {_raw} of models) {
    _raw._status = 'synced';
    _raw._changed = '';
  }
  for (const [table] of tableEntries) database.get(table).changes.next([]);
}

/**
 * Reads a snapshot of the queued records. Unlike in `synchronize`, which marks a
 * whole push as synced at its end, they can leave the queue a page at a time.
 */
export function readPushQueue(database: Database): Promise<PushQueue> {
  const resetCount = database._resetCount;
  const entriesByRecord = new Map<SyncedRecord, QueueEntry>();

  function markAsSynced(storedRecords: SyncedRecord[]): Promise<void> {
    return database.write(async () => {
      if (database._resetCount !== resetCount)
        throw new Error('The database was reset during the push');
      const models = storedRecords
        .flatMap(record => entriesByRecord.get(record) ?? [])
        .filter(isUnchanged)
        .map(entry => entry.model);
      await storeSyncedStatus(database, models);
    });
  }

  return database.read(async () => {
    const records: RecordsByTable = {};
    for (const table of TABLE_NAMES) {
      const models = await database
        .get(table)
        .query(Q.where('_status', Q.oneOf(['created', 'updated'])))
        .fetch();
      for (const model of models) {
        const row: DirtyRaw = {...model._raw};
        const record = toRecord(table, row);
        (records[table] ??= []).push(record);
        entriesByRecord.set(record, {model, row});
      }
    }
    return {records, markAsSynced};
  });
}
