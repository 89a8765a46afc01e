import type {Database} from '@nozbe/watermelondb';
import type {SQLiteQuery} from '@nozbe/watermelondb/adapters/sqlite';
import sql from 'sql-template-tag';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {getDerivedColumns} from './derivedColumns';
import {selectRecords} from './selectRows';

const STALE_FLAG_KEY = 'areDerivedColumnsStale';

/** Runs in each migration's transaction, so an interrupted refresh is repeated. */
export const SET_STALE_FLAG_SQL = `insert or replace into local_storage (key, value) values ('${STALE_FLAG_KEY}', 'true');`;

async function planRowUpdates(
  database: Database,
  table: TableName,
): Promise<SQLiteQuery[]> {
  const columns = Object.entries(getDerivedColumns(table));
  if (columns.length === 0) return [];
  const assignments = columns.map(([name]) => `"${name}" = ?`).join();
  const records = await selectRecords(database, table, sql`1`);
  return records.map(record => [
    `update "${table}" set ${assignments} where id = ?`,
    [...columns.map(([, getValue]) => getValue(record)), record.id],
  ]);
}

/**
 * Recomputes the derived columns after a migration, without queueing a record
 * for sync. Call it before any model is fetched, since it bypasses their cache.
 */
export async function refreshDerivedColumns(database: Database): Promise<void> {
  if (!(await database.localStorage.get(STALE_FLAG_KEY))) return;
  for (const table of TABLE_NAMES) {
    const sqls = await planRowUpdates(database, table);
    if (sqls.length > 0) await database.adapter.unsafeExecute({sqls});
  }
  await database.localStorage.remove(STALE_FLAG_KEY);
}
