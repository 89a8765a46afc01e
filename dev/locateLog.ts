import type {Pool} from 'pg';
import sql from 'sql-template-tag';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {getDeviceTimezone} from '@stublight/domain/time/timezones';
import {locateVenues} from '../server/src/places/locate/locateVenues';
import {VENUE_SUMMARY_COLUMNS} from '../src/database/queries/summaryColumns';
import {selectRows} from '../src/database/selectRows';
import {locatePendingVenues} from '../src/features/map/locatePendingVenues';
import {createMemoryDatabase} from './database/createMemoryDatabase';
import {importCsv} from './import/importCsv';

/** Imports a log into an empty account and locates it as the app does. Returns each concert's venue, in file order. */
export async function locateLog(
  pool: Pool,
  bytes: Uint8Array,
  nowMs: number,
): Promise<VenueSummary[]> {
  const database = await createMemoryDatabase();
  await importCsv(database, bytes, nowMs);
  const userId = createRandomId();
  await locatePendingVenues(
    database,
    (venues, diary) =>
      locateVenues(pool, userId, {
        venues,
        diary,
        timezone: getDeviceTimezone(),
      }),
    nowMs,
    new AbortController().signal,
  );
  return selectRows(
    database,
    sql`select ${VENUE_SUMMARY_COLUMNS} from concerts
        join venues on venues.id = venueId order by concerts.rowid`,
  );
}
