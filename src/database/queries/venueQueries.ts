import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {Venue} from '@stublight/domain/records/recordTypes';
import {selectRecords} from '../selectRows';
import {buildCanonicalIdSql} from './mergeSql';

/** Returns the canonical venue of `venueId`, or null for an unknown id. */
export async function selectVenue(
  database: Database,
  venueId: string,
): Promise<Venue | null> {
  const [venue] = await selectRecords(
    database,
    'venues',
    sql`id = ${buildCanonicalIdSql('venues', venueId)}`,
  );
  return venue ?? null;
}
