import {isEqual} from 'es-toolkit';
import {getFieldGroups} from './fieldGroups';
import type {SyncedRecord, TableName} from './recordTypes';

type FieldValues = Record<string, unknown>;

/** Leaves room for automatic writes, which add 1, between two user edits. */
const MIN_EDIT_INTERVAL_MS = 1000;

/**
 * Stamps only `deletedAt`, so that creating an id that another device has
 * already edited reverts none of those edits.
 */
export function createStampedRecord(
  id: string,
  fields: FieldValues,
  nowMs: number,
): SyncedRecord {
  return {
    ...fields,
    id,
    createdAt: nowMs,
    updatedAt: nowMs,
    deletedAt: null,
    fieldTimestamps: {deletedAt: nowMs},
  };
}

function applyChanges(
  table: TableName,
  record: SyncedRecord,
  changes: FieldValues,
  getTimestamp: (previousTimestamp: number) => number,
): SyncedRecord {
  const changedGroups = getFieldGroups(table).filter(group =>
    group.some(
      field =>
        changes[field] !== undefined && !isEqual(changes[field], record[field]),
    ),
  );
  if (changedGroups.length === 0) return record;

  const updated: SyncedRecord = {
    ...record,
    fieldTimestamps: {...record.fieldTimestamps},
  };
  for (const group of changedGroups) {
    for (const field of group) {
      if (changes[field] !== undefined) updated[field] = changes[field];
    }
    const timestamp = getTimestamp(record.fieldTimestamps[group[0]] ?? 0);
    updated.fieldTimestamps[group[0]] = timestamp;
    updated.updatedAt = Math.max(updated.updatedAt, timestamp);
  }
  return updated;
}

/**
 * Stamps the changed fields above every write that `record` has seen, whatever
 * the device's clock says. Returns `record` itself when nothing changes.
 */
export function applyUserEdit(
  table: TableName,
  record: SyncedRecord,
  changes: FieldValues,
  nowMs: number,
): SyncedRecord {
  const timestamp = Math.max(nowMs, record.updatedAt + MIN_EDIT_INTERVAL_MS);
  return applyChanges(table, record, changes, () => timestamp);
}

/**
 * Stamps the changed fields below any concurrent user edit. Returns `record`
 * itself when nothing changes.
 */
export function applyAutomaticEdit(
  table: TableName,
  record: SyncedRecord,
  changes: FieldValues,
): SyncedRecord {
  return applyChanges(
    table,
    record,
    changes,
    previousTimestamp => previousTimestamp + 1,
  );
}
