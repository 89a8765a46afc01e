import type {Pool, PoolClient} from 'pg';
import {getOnlyRow} from '../database/getOnlyRow';
import {runInTransaction} from '../database/runInTransaction';
import {lockUserRecords} from '../users/syncVersions';

async function tryLockPurge(
  client: PoolClient,
  userId: string,
): Promise<boolean> {
  const result = await client.query<{isLockAcquired: boolean}>(
    `select pg_try_advisory_xact_lock(hashtext('purgeUser'), hashtext($1)) as "isLockAcquired"`,
    [userId],
  );
  return getOnlyRow(result).isLockAcquired;
}

/**
 * Calls `purgeUser` in one transaction for each user, with the user's records
 * locked. Skips a user whom another replica is purging. A failure blocks no
 * other user, and is thrown at the end.
 */
export async function purgeEachUser(
  pool: Pool,
  users: {userId: string}[],
  signal: AbortSignal,
  purgeUser: (client: PoolClient, userId: string) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const {userId} of users) {
    if (signal.aborted) return;
    await runInTransaction(pool, async client => {
      if (!(await tryLockPurge(client, userId))) return;
      await lockUserRecords(client, userId);
      await purgeUser(client, userId);
    }).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
