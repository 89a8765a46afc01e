import type {Database} from '@nozbe/watermelondb';
import {partition} from 'es-toolkit';
import sql, {raw} from 'sql-template-tag';
import {resetAbsentFields} from '@stublight/domain/records/fieldDefaults';
import type {
  PullResponse,
  RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {insertRecords} from '../mutations/insertRecords';
import {selectRows, toSqlList} from '../selectRows';
import {getFutureTimestamp} from './futureTimestamps';

/**
 * Bulk-inserts the pulled records that the device lacks, as synced, and returns
 * the others. Call it inside `database.write`.
 */
export async function insertNewRecords(
  database: Database,
  {records, serverTime}: PullResponse,
): Promise<RecordsByTable> {
  const remainingRecords: RecordsByTable = {};
  const insertions = [];
  for (const table of TABLE_NAMES) {
    const pulledRecords = records[table] ?? [];
    if (pulledRecords.length === 0) continue;
    const rows = await selectRows<{id: string}>(
      database,
      sql`select id from ${raw(table)} where id in ${toSqlList(pulledRecords.map(({id}) => id))}`,
    );
    const storedIds = new Set(rows.map(({id}) => id));
    const [storedRecords, newRecords] = partition(pulledRecords, ({id}) =>
      storedIds.has(id),
    );
    remainingRecords[table] = storedRecords;
    insertions.push({
      table,
      records: newRecords.map(record => resetAbsentFields(table, record)),
    });
  }
  await insertRecords(database, insertions, [
    {name: '_status', encode: () => 'synced'},
    {
      name: 'pulledFutureTimestamp',
      encode: record => getFutureTimestamp(record, serverTime),
    },
  ]);
  return remainingRecords;
}
