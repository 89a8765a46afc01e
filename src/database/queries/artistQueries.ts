import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {Artist} from '@stublight/domain/records/recordTypes';
import {selectRecords} from '../selectRows';
import {buildCanonicalIdSql} from './mergeSql';

/** Returns the canonical artist of `artistId`, or null for an unknown id. */
export async function selectArtist(
  database: Database,
  artistId: string,
): Promise<Artist | null> {
  const [artist] = await selectRecords(
    database,
    'artists',
    sql`id = ${buildCanonicalIdSql('artists', artistId)}`,
  );
  return artist ?? null;
}
