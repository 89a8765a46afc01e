import {millisecondsInDay} from 'date-fns/constants';
import type {Pool, PoolClient} from 'pg';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {deleteStoredFiles} from '../files/storedFiles';
import {deleteTemporaryFiles} from '../files/temporaryFiles';
import {purgeConcerts} from '../sync/purgedConcerts';
import {purgeEachUser} from './purgeEachUser';

// `deleted_at` comes from a device's clock, which can be wrong, so the days count from `received_at`.
const IS_EXPIRED_SQL = `deleted_at is not null and received_at < now() - interval '${PURGE_AFTER_DAYS} days'`;
const HAS_EXPIRED_FILE_SQL = `${IS_EXPIRED_SQL} and file_purged_at < received_at`;

/** Returns the storage keys that no remaining attachment uses. */
async function purgeUserRecords(
  client: PoolClient,
  userId: string,
): Promise<string[]> {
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

export async function purgeExpiredData(
  pool: Pool,
  filesDirectory: string,
  signal: AbortSignal,
): Promise<void> {
  await deleteTemporaryFiles(filesDirectory, Date.now() - millisecondsInDay);
  const {rows} = await pool.query<{userId: string}>(
    `select user_id as "userId" from concerts where ${IS_EXPIRED_SQL}
     union select user_id from attachments where ${HAS_EXPIRED_FILE_SQL}`,
  );
  await purgeEachUser(pool, rows, signal, async (client, userId) => {
    const unusedKeys = await purgeUserRecords(client, userId);
    await deleteStoredFiles(client, filesDirectory, userId, unusedKeys);
  });
}
