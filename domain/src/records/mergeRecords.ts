import {isEqual} from 'es-toolkit';
import {mergeEditLogs} from './editLogs';
import {getFieldDefaults} from './fieldDefaults';
import {getFieldGroups, type FieldGroup} from './fieldGroups';
import type {Concert, SyncedRecord, TableName} from './recordTypes';

/** A total order over field values: `defaultValue` is lowest, then null. */
function compareValues(
  left: unknown,
  right: unknown,
  defaultValue: unknown,
): number {
  if (left === right || isEqual(left, right)) return 0;
  if (isEqual(left, defaultValue)) return -1;
  if (isEqual(right, defaultValue)) return 1;
  if (left === null) return -1;
  if (right === null) return 1;
  return JSON.stringify(left) < JSON.stringify(right) ? -1 : 1;
}

function compareFieldGroups(
  table: TableName,
  group: FieldGroup,
  left: SyncedRecord,
  right: SyncedRecord,
): number {
  const key = group[0];
  const timestampOrder =
    (left.fieldTimestamps[key] ?? 0) - (right.fieldTimestamps[key] ?? 0);
  if (timestampOrder !== 0) return timestampOrder;
  for (const field of group) {
    const valueOrder = compareValues(
      left[field],
      right[field],
      getFieldDefaults(table)[field],
    );
    if (valueOrder !== 0) return valueOrder;
  }
  return 0;
}

/**
 * Merges two versions of one record: each field group takes its last write, and
 * each edit log the union. The merge is commutative, associative and idempotent.
 */
export function mergeRecords(
  table: TableName,
  left: SyncedRecord,
  right: SyncedRecord,
): SyncedRecord {
  const merged: SyncedRecord = {
    ...left,
    createdAt: Math.min(left.createdAt, right.createdAt),
    updatedAt: Math.max(left.updatedAt, right.updatedAt),
    fieldTimestamps: {},
  };
  for (const group of getFieldGroups(table)) {
    const latest =
      compareFieldGroups(table, group, left, right) >= 0 ? left : right;
    for (const field of group) merged[field] = latest[field];
    const timestamp = latest.fieldTimestamps[group[0]];
    if (timestamp) merged.fieldTimestamps[group[0]] = timestamp;
  }
  return table === 'concerts'
    ? Object.assign(merged, mergeEditLogs(left as Concert, right as Concert))
    : merged;
}
