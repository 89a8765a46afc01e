import type {Database} from '@nozbe/watermelondb';
import {millisecondsInMinute} from 'date-fns/constants';
import {maxBy} from 'es-toolkit';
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
const LAST_LOWERED_KEY = 'lastLoweredTimestamp';

/** Returns a pulled row's `pulledFutureTimestamp`: 0 if an edit at `serverTime` would beat every field. */
export function getFutureTimestamp(
  {updatedAt}: SyncedRecord,
  serverTime = Infinity,
): number {
  return updatedAt + MIN_EDIT_INTERVAL_MS > serverTime ? updatedAt : 0;
}

/**
 * Lowers the queued timestamps of a fast clock to `serverTime`, before any other
 * device sees them. A record that is already far ahead on the server stays as it is.
 */
export function lowerFutureTimestamps(
  database: Database,
  serverTime: number,
): Promise<void> {
  const maxTimestamp = serverTime + CLOCK_TOLERANCE_MS;
  return database.write(async () => {
    // Keeps an edit above this device's previous one, which it may not have pulled back yet.
    const lastLowered =
      (await database.localStorage.get<number>(LAST_LOWERED_KEY)) ?? 0;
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
            Math.max(row.pulledFutureTimestamp, lastLowered) +
              MIN_EDIT_INTERVAL_MS,
          ),
        ),
      );
    }
    const latestRecord = maxBy(
      Object.values(records).flat(),
      record => record.updatedAt,
    );
    if (latestRecord === undefined) return;
    await database.localStorage.set(LAST_LOWERED_KEY, latestRecord.updatedAt);
    await storeRecords(database, records);
  });
}
