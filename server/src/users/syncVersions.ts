import type {PoolClient} from 'pg';
import {getOnlyRow} from '../database/getOnlyRow';

/** Blocks other writers of the user's records until the transaction ends, and returns the newest version. */
export async function lockUserRecords(
  client: PoolClient,
  userId: string,
): Promise<number> {
  const {rows} = await client.query<{version: number}>(
    'select sync_version as version from users where id = $1 for no key update',
    [userId],
  );
  return rows[0]?.version ?? 0;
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
