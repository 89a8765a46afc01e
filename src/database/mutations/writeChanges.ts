import type {Database} from '@nozbe/watermelondb';
import {difference, groupBy} from 'es-toolkit';
import {getFieldDefaults} from '@stublight/domain/records/fieldDefaults';
import type {SyncedRecord} from '@stublight/domain/records/recordTypes';
import {
  applyAutomaticEdit,
  applyUserEdit,
  createStampedRecord,
} from '@stublight/domain/records/stampRecords';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {selectRecordsByIds} from '../selectRows';
import type {RecordChange} from './recordChanges';
import {sanitizeFields} from './sanitizeFields';
import {storeRecords} from './storeRecords';

function createRecord(
  {table, id, fields}: RecordChange,
  nowMs: number,
): SyncedRecord {
  const record = createStampedRecord(id, sanitizeFields(fields), nowMs);
  const defaults = getFieldDefaults(table);
  for (const field in defaults) record[field] ??= defaults[field];
  return record;
}

function applyChange(
  record: SyncedRecord | undefined,
  change: RecordChange,
  nowMs: number,
): SyncedRecord {
  const {kind, table, id} = change;
  if (record === undefined) {
    if (kind === 'creation') return createRecord(change, nowMs);
    throw new Error(`Cannot edit id ${id}: it is not in table ${table}`);
  }
  const fields = sanitizeFields(change.fields);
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

/** Returns the records that `changes` create or leave different from `storedRecords`. */
function computeChangedRecords(
  storedRecords: SyncedRecord[],
  changes: RecordChange[],
  nowMs: number,
): SyncedRecord[] {
  const recordsById = new Map(storedRecords.map(record => [record.id, record]));
  for (const change of changes) {
    recordsById.set(
      change.id,
      applyChange(recordsById.get(change.id), change, nowMs),
    );
  }
  return difference([...recordsById.values()], storedRecords);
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
    const changesByTable = groupBy(await planChanges(), ({table}) => table);
    const records: RecordsByTable = {};
    const storedIds = new Set<string>();
    for (const table of TABLE_NAMES.filter(name => name in changesByTable)) {
      const changes = changesByTable[table];
      const storedRecords: SyncedRecord[] = await selectRecordsByIds(
        database,
        table,
        changes.map(change => change.id),
      );
      for (const {id} of storedRecords) storedIds.add(id);
      records[table] = computeChangedRecords(storedRecords, changes, nowMs);
    }
    await storeRecords(database, records, id => storedIds.has(id));
  });
}
