import {groupIntoSyncUnits} from '@stublight/domain/records/groupIntoSyncUnits';
import {
  countRecords,
  type RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import type {Queryable} from '../database/createPool';
import {getOnlyRow} from '../database/getOnlyRow';
import {selectExistingIds} from './recordSql';

const RECORD_COUNT_SQL = TABLE_NAMES.map(
  table => `(select count(*) from ${table} where user_id = $1)`,
).join(' + ');

/** Includes the deleted records that are not purged. */
export async function countStoredRecords(
  database: Queryable,
  userId: string,
): Promise<number> {
  const result = await database.query<{recordCount: number}>(
    `select ${RECORD_COUNT_SQL} as "recordCount"`,
    [userId],
  );
  return getOnlyRow(result).recordCount;
}

/** Returns the ids of the new records that do not fit in `maxRecordCount`. A concert fits only with its lineup. */
export async function findIdsOverRecordLimit(
  database: Queryable,
  userId: string,
  records: RecordsByTable,
  {lastVersion, maxRecordCount}: {lastVersion: number; maxRecordCount: number},
): Promise<Set<string>> {
  // Each stored record has its own version, so most accounts need no count.
  if (lastVersion + countRecords(records) <= maxRecordCount) return new Set();

  const newRecords: RecordsByTable = {};
  for (const table of TABLE_NAMES) {
    const tableRecords = records[table] ?? [];
    const ids = tableRecords.map(record => record.id);
    const storedIds = new Set(
      await selectExistingIds(database, userId, table, ids),
    );
    newRecords[table] = tableRecords.filter(({id}) => !storedIds.has(id));
  }

  let recordCount = await countStoredRecords(database, userId);
  const excessIds: string[] = [];
  for (const unit of groupIntoSyncUnits(newRecords)) {
    recordCount += unit.length;
    if (recordCount > maxRecordCount)
      excessIds.push(...unit.map(({record}) => record.id));
  }
  return new Set(excessIds);
}
