import {memoize, omit} from 'es-toolkit';
import {z} from 'zod';
import {recordSchemas} from './recordSchemas';
import type {SyncedRecord, TableName} from './recordTypes';

/** Returns the default of each field that was added to `table` after its release. */
export const getFieldDefaults = memoize(
  (table: TableName): Record<string, unknown> =>
    Object.fromEntries(
      Object.entries(recordSchemas[table].shape).flatMap(([field, schema]) =>
        schema instanceof z.ZodDefault
          ? [[field, schema.parse(undefined)]]
          : [],
      ),
    ),
);

/**
 * Gives each field that `source` lacks its default and no timestamp, which loses
 * every merge. An older app keeps the timestamps of the fields that it drops.
 */
export function resetAbsentFields(
  table: TableName,
  record: SyncedRecord,
  source: object = record,
): SyncedRecord {
  const defaults = getFieldDefaults(table);
  const absentFields = Object.keys(defaults).filter(
    field => Reflect.get(source, field) === undefined,
  );
  if (absentFields.length === 0) return record;
  const completed: SyncedRecord = {
    ...record,
    fieldTimestamps: omit(record.fieldTimestamps, absentFields),
  };
  for (const field of absentFields) completed[field] = defaults[field];
  return completed;
}
