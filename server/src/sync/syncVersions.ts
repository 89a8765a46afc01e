import type {PoolClient} from 'pg';
import {getOnlyRow} from '../database/getOnlyRow';

/** Blocks other writers of the user's records until the transaction ends. */
export async function lockUserRecords(
  client: PoolClient,
  userId: string,
): Promise<void> {
  await client.query('select from users where id = $1 for no key update', [
    userId,
  ]);
}

/**
 * Reserves `versionCount` consecutive versions and returns the first. It takes
 * the same lock as `lockUserRecords`, so call it before writing any record.
 */
export async function allocateVersions(
  client: PoolClient,
  userId: string,
  versionCount: number,
): Promise<number> {
  const result = await client.query<{lastVersion: number}>(
    'update users set sync_version = sync_version + $2 where id = $1 returning sync_version as "lastVersion"',
    [userId, versionCount],
  );
  return getOnlyRow(result).lastVersion - versionCount + 1;
}
