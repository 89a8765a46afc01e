import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {PullResponse} from '@stublight/domain/records/syncSchemas';
import {selectRows} from './selectRows';

// One entry for each pulled page keeps every value small.
const KEY_PREFIX = 'purgedConcertIds:';

/** Records the ids that the server never accepts again, so that a restore can avoid them. */
export async function storePurgedConcertIds(
  database: Database,
  {purgedConcertIds, cursor}: PullResponse,
): Promise<void> {
  if (purgedConcertIds.length > 0)
    await database.localStorage.set(KEY_PREFIX + cursor, purgedConcertIds);
}

export async function selectPurgedConcertIds(
  database: Database,
): Promise<string[]> {
  const rows = await selectRows<{value: string}>(
    database,
    sql`select value from local_storage where key like ${`${KEY_PREFIX}%`}`,
  );
  return rows.flatMap((row): string[] => JSON.parse(row.value));
}
