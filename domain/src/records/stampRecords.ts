import {millisecondsInDay} from 'date-fns/constants';
import {isEqual, mapValues, pick} from 'es-toolkit';
import {logConcertEdit, mergeEditLogs, type SeenFields} from './editLogs';
import {getFieldGroups} from './fieldGroups';
import type {SyncMetadata} from './recordSchemas';
import type {Concert, SyncedRecord, TableName} from './recordTypes';

type FieldValues = Record<string, unknown>;
export type CreationStamp = Omit<SyncMetadata, 'id'>;

/** Leaves room for automatic writes, which add 1, between two user edits. */
export const MIN_EDIT_INTERVAL_MS = 1000;
const MAX_CLOCK_SKEW_MS = 2 * millisecondsInDay;
const CLOCK_SHIFT_STEP_MS = 3650 * millisecondsInDay;

export interface UserEditOptions {
  /** Fields to stamp even if unchanged, so that they beat an older concurrent edit. */
  confirmedFields?: string[];
  /** What the user saw, if sync can have changed the record since. */
  seenFields?: SeenFields;
}

/**
 * Stamps only `deletedAt`, so that creating an id that another device has
 * already edited reverts none of those edits.
 */
export function buildCreationStamp(nowMs: number): CreationStamp {
  return {
    createdAt: nowMs,
    updatedAt: nowMs,
    deletedAt: null,
    fieldTimestamps: {deletedAt: nowMs},
  };
}

/** Records can share a `stamp`, since no edit changes a record in place. */
export function createStampedRecord(
  id: string,
  fields: FieldValues,
  stamp: CreationStamp,
): SyncedRecord {
  // Without a JIT, adding properties to a spread copy is many times slower.
  return Object.assign({}, fields, stamp, {id});
}

function applyChanges(
  table: TableName,
  record: SyncedRecord,
  changes: FieldValues,
  getTimestamp: (previousTimestamp: number) => number,
  confirmedFields: string[] = [],
): SyncedRecord {
  const changedGroups = getFieldGroups(table).filter(group =>
    group.some(
      field =>
        confirmedFields.includes(field) ||
        (changes[field] !== undefined &&
          !isEqual(changes[field], record[field])),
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
 * If a wrong clock put `previousTimestamp` far ahead, every device shifts its own
 * clock past it by the same whole steps, so later edits keep their real order.
 */
function getEditTimestamp(previousTimestamp: number, nowMs: number): number {
  const leadMs = Math.max(0, previousTimestamp - nowMs - MAX_CLOCK_SKEW_MS);
  const shiftMs = Math.ceil(leadMs / CLOCK_SHIFT_STEP_MS) * CLOCK_SHIFT_STEP_MS;
  return Math.max(nowMs + shiftMs, previousTimestamp + MIN_EDIT_INTERVAL_MS);
}

function updateEditLogs(
  stored: Concert,
  edited: Concert,
  changes: Partial<Concert>,
  seenFields?: SeenFields,
): Concert {
  const editedFields = (['notes', 'companions'] as const).filter(
    field => edited[field] !== stored[field],
  );
  const logged = logConcertEdit(
    {...edited, ...mergeEditLogs(edited, changes)},
    pick({...stored, ...seenFields}, editedFields),
  );
  return edited === stored && isEqual(logged, stored) ? stored : logged;
}

/**
 * Stamps each changed field above its previous write, whatever the device's clock
 * says. An edit log in `changes` is merged in. Returns `record` itself when
 * nothing changes.
 */
export function applyUserEdit(
  table: TableName,
  record: SyncedRecord,
  changes: FieldValues,
  nowMs: number,
  {confirmedFields, seenFields}: UserEditOptions = {},
): SyncedRecord {
  const edited = applyChanges(
    table,
    record,
    changes,
    previousTimestamp => getEditTimestamp(previousTimestamp, nowMs),
    confirmedFields,
  );
  return table === 'concerts'
    ? updateEditLogs(record as Concert, edited as Concert, changes, seenFields)
    : edited;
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

/** True if a user has edited a field since the creation. It reads no clock: automatic writes count up from 0. */
export function hasUserEdit({
  fieldTimestamps,
}: Pick<SyncedRecord, 'fieldTimestamps'>): boolean {
  return Object.entries(fieldTimestamps).some(
    ([field, timestamp]) =>
      field !== 'deletedAt' && timestamp >= MIN_EDIT_INTERVAL_MS,
  );
}

/** Only for timestamps that no other device has received, since a merge never lowers one. */
export function clampTimestamps(
  record: SyncedRecord,
  maxTimestamp: number,
): SyncedRecord {
  return {
    ...record,
    updatedAt: Math.min(record.updatedAt, maxTimestamp),
    fieldTimestamps: mapValues(record.fieldTimestamps, timestamp =>
      Math.min(timestamp, maxTimestamp),
    ),
  };
}
