import type {Database} from '@nozbe/watermelondb';
import {millisecondsInMinute} from 'date-fns/constants';
import sql, {raw} from 'sql-template-tag';
import type {SyncedRecord} from '@stublight/domain/records/recordTypes';
import {
  clampTimestamps,
  MIN_EDIT_INTERVAL_MS,
} from '@stublight/domain/records/stampRecords';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {storeRecords} from '../mutations/storeRecords';
import {toRecord, type DatabaseRow} from '../rowMapping';
import {selectRows} from '../selectRows';

const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

/** Returns a pulled row's `pulledFutureTimestamp`: 0 if an edit at `serverTime` would beat every field. */
export function getFutureTimestamp(
  {updatedAt}: SyncedRecord,
  serverTime = Infinity,
): number {
  return updatedAt + MIN_EDIT_INTERVAL_MS > serverTime ? updatedAt : 0;
}

/**
 * Lowers the queued timestamps of a fast clock to `serverTime`, before any other
 * device sees them. Call it after a complete pull, which shows what the server
 * already holds: a record that is far ahead there stays as it is.
 */
export function lowerFutureTimestamps(
  database: Database,
  serverTime: number,
): Promise<void> {
  const maxTimestamp = serverTime + CLOCK_TOLERANCE_MS;
  return database.write(async () => {
    const records: RecordsByTable = {};
    for (const table of TABLE_NAMES) {
      const rows = await selectRows<
        DatabaseRow & {pulledFutureTimestamp: number}
      >(
        database,
        sql`select * from ${raw(table)} where _status in ('created', 'updated')
            and updatedAt > ${maxTimestamp} and pulledFutureTimestamp <= ${maxTimestamp}`,
      );
      records[table] = rows.map(row =>
        clampTimestamps(
          toRecord(table, row),
          Math.max(
            serverTime,
            row.pulledFutureTimestamp + MIN_EDIT_INTERVAL_MS,
          ),
        ),
      );
    }
    await storeRecords(database, records);
  });
}
