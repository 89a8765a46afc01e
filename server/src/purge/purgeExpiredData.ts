import {millisecondsInDay} from 'date-fns/constants';
import type {Pool, PoolClient} from 'pg';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {getOnlyRow} from '../database/getOnlyRow';
import {runInTransaction} from '../database/runInTransaction';
import {deleteTemporaryFiles} from '../files/temporaryFiles';
import {deleteStoredFile, getFilePaths} from '../files/userFiles';
import {purgeConcerts} from '../sync/purgedConcerts';
import {lockUserRecords} from '../users/syncVersions';

// `deleted_at` comes from a device's clock, which can be wrong, so the days count from `received_at`.
const IS_EXPIRED_SQL = `deleted_at is not null and received_at < now() - interval '${PURGE_AFTER_DAYS} days'`;
const HAS_EXPIRED_FILE_SQL = `${IS_EXPIRED_SQL} and file_purged_at < received_at`;

/** Returns the storage keys that no remaining attachment uses. */
async function purgeUserRecords(
  client: PoolClient,
  userId: string,
): Promise<string[]> {
  await lockUserRecords(client, userId);
  const concerts = await client.query<{id: string}>(
    `select id from concerts where user_id = $1 and ${IS_EXPIRED_SQL}`,
    [userId],
  );
  const concertIds = concerts.rows.map(row => row.id);
  const attachments = await client.query<{key: string}>(
    `update attachments set file_purged_at = now()
     where user_id = $1 and (concert_id = any($2) or (${HAS_EXPIRED_FILE_SQL}))
     returning storage_key as key`,
    [userId, concertIds],
  );
  await purgeConcerts(client, userId, concertIds);

  const unusedKeys = await client.query<{key: string}>(
    `select unnest($2::uuid[]) as key
     except select storage_key from attachments where user_id = $1 and deleted_at is null`,
    [userId, attachments.rows.map(row => row.key)],
  );
  return unusedKeys.rows.map(row => row.key);
}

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

/** Does nothing while another replica is purging the user. */
function purgeUser(
  pool: Pool,
  filesDirectory: string,
  userId: string,
): Promise<void> {
  return runInTransaction(pool, async client => {
    if (!(await tryLockPurge(client, userId))) return;
    // Files are deleted before the commit, so after a crash the next run finds their records again.
    for (const storageKey of await purgeUserRecords(client, userId))
      await deleteStoredFile(getFilePaths(filesDirectory, userId, storageKey));
  });
}

/** Purges one user a transaction. A failure blocks no other user, and is thrown at the end. */
export async function purgeExpiredData(
  pool: Pool,
  filesDirectory: string,
  signal: AbortSignal,
): Promise<void> {
  const {rows} = await pool.query<{userId: string}>(
    `select user_id as "userId" from concerts where ${IS_EXPIRED_SQL}
     union select user_id from attachments where ${HAS_EXPIRED_FILE_SQL}`,
  );
  const errors: unknown[] = [];
  for (const {userId} of rows) {
    if (signal.aborted) return;
    await purgeUser(pool, filesDirectory, userId).catch((error: unknown) =>
      errors.push(error),
    );
  }
  await deleteTemporaryFiles(filesDirectory, Date.now() - millisecondsInDay);
  if (errors.length > 0) throw errors[0];
}
