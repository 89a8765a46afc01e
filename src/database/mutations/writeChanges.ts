import type {Database} from '@nozbe/watermelondb';
import {mapValues, uniq} from 'es-toolkit';
import {resetAbsentFields} from '@stublight/domain/records/fieldDefaults';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {
  applyAutomaticEdit,
  applyUserEdit,
  createStampedRecord,
} from '@stublight/domain/records/stampRecords';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';
import {selectRecordsByIds} from '../selectRows';
import type {RecordChange} from './recordChanges';
import {storeRecords} from './storeRecords';

function sanitizeValue(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(sanitizeValue);
  return typeof value === 'string' ? removeUnstorableCharacters(value) : value;
}

function applyChange(
  record: SyncedRecord | undefined,
  change: RecordChange,
  nowMs: number,
): SyncedRecord {
  const {kind, table, id} = change;
  const fields = mapValues(change.fields, sanitizeValue);
  if (record === undefined) {
    if (kind === 'creation')
      return resetAbsentFields(table, createStampedRecord(id, fields, nowMs));
    throw new Error(`Cannot edit id ${id}: it is not in table ${table}`);
  }
  if (kind === 'automaticEdit')
    return applyAutomaticEdit(table, record, fields);
  return applyUserEdit(
    table,
    record,
    kind === 'creation' ? {...fields, deletedAt: null} : fields,
    nowMs,
    change.options,
  );
}

/** Returns the records of `table` that `changes` leave different from what is stored. */
async function computeChangedRecords(
  database: Database,
  table: TableName,
  changes: RecordChange[],
  nowMs: number,
): Promise<SyncedRecord[]> {
  const storedRecords: SyncedRecord[] = await selectRecordsByIds(
    database,
    table,
    changes.map(change => change.id),
  );
  const recordsById = new Map(storedRecords.map(record => [record.id, record]));
  for (const change of changes) {
    recordsById.set(
      change.id,
      applyChange(recordsById.get(change.id), change, nowMs),
    );
  }
  const unchangedRecords = new Set(storedRecords);
  return [...recordsById.values()].filter(
    record => !unchangedRecords.has(record),
  );
}

/**
 * Runs `planChanges` with no other writer active, then commits all of its
 * changes or none.
 */
export function writeChanges(
  database: Database,
  nowMs: number,
  planChanges: () => RecordChange[] | Promise<RecordChange[]>,
): Promise<void> {
  return database.write(async () => {
    const changes = await planChanges();
    const records: RecordsByTable = {};
    for (const table of uniq(changes.map(change => change.table))) {
      records[table] = await computeChangedRecords(
        database,
        table,
        changes.filter(change => change.table === table),
        nowMs,
      );
    }
    await storeRecords(database, records);
  });
}
