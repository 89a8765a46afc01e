import type {Database} from '@nozbe/watermelondb';
import {difference, groupBy} from 'es-toolkit';
import {getFieldDefaults} from '@stublight/domain/records/fieldDefaults';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {
  applyAutomaticEdit,
  applyUserEdit,
  buildCreationStamp,
  createStampedRecord,
} from '@stublight/domain/records/stampRecords';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {selectRecordsByIds} from '../selectRows';
import type {RecordChange} from './recordChanges';
import {sanitizeFields} from './sanitizeFields';
import {storeRecords} from './storeRecords';

function applyChange(
  record: SyncedRecord,
  {kind, table, fields, options}: RecordChange,
  nowMs: number,
): SyncedRecord {
  const storableFields = sanitizeFields(table, fields);
  if (kind === 'automaticEdit')
    return applyAutomaticEdit(table, record, storableFields);
  return applyUserEdit(
    table,
    record,
    kind === 'creation' ? {...storableFields, deletedAt: null} : storableFields,
    nowMs,
    options,
  );
}

/** Returns the records that `changes` create or leave different from `storedRecords`. */
function computeChangedRecords(
  table: TableName,
  storedRecords: SyncedRecord[],
  changes: RecordChange[],
  nowMs: number,
): SyncedRecord[] {
  const stamp = buildCreationStamp(nowMs);
  const defaults = getFieldDefaults(table);

  function createRecord({kind, id, fields}: RecordChange): SyncedRecord {
    if (kind !== 'creation')
      throw new Error(`Cannot edit id ${id}: it is not in table ${table}`);
    const record = createStampedRecord(
      id,
      sanitizeFields(table, fields),
      stamp,
    );
    for (const field in defaults) record[field] ??= defaults[field];
    return record;
  }

  const recordsById = new Map(storedRecords.map(record => [record.id, record]));
  for (const change of changes) {
    const record = recordsById.get(change.id);
    recordsById.set(
      change.id,
      record ? applyChange(record, change, nowMs) : createRecord(change),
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
        changes.filter(change => !change.hasNewId).map(change => change.id),
      );
      for (const {id} of storedRecords) storedIds.add(id);
      records[table] = computeChangedRecords(
        table,
        storedRecords,
        changes,
        nowMs,
      );
    }
    await storeRecords(database, records, id => storedIds.has(id));
  });
}
