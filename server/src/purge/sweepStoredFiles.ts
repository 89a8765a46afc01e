import {stat} from 'node:fs/promises';
import {difference} from 'es-toolkit';
import type {Pool, PoolClient} from 'pg';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {deleteStoredFiles, upsertStoredFile} from '../files/storedFiles';
import {getFilePaths, listStorageKeys, listUserIds} from '../files/userFiles';
import {purgeEachUser} from './purgeEachUser';

/** The rows can differ from the directory after an upgrade, a crash or a restore from backup. */
async function reconcileStoredFiles(
  client: PoolClient,
  filesDirectory: string,
  userId: string,
): Promise<void> {
  const storageKeys = await listStorageKeys(filesDirectory, userId);
  const {rows} = await client.query<{key: string}>(
    'select storage_key as key from stored_files where user_id = $1',
    [userId],
  );
  const countedKeys = rows.map(row => row.key);
  const lostKeys = difference(countedKeys, storageKeys);
  await deleteStoredFiles(client, filesDirectory, userId, lostKeys);
  for (const storageKey of difference(storageKeys, countedKeys)) {
    const {original} = getFilePaths(filesDirectory, userId, storageKey);
    const {size} = await stat(original);
    await upsertStoredFile(client, userId, storageKey, size);
  }
}

/** Sets `orphaned_at` where a file has lost its record, and clears it where the record has returned. */
async function markOrphanedFiles(
  client: PoolClient,
  userId: string,
): Promise<void> {
  await client.query(
    `update stored_files set orphaned_at = case when orphaned_at is null then now() end
     where user_id = $1 and (orphaned_at is null) <> exists (
       select from attachments where user_id = $1 and storage_key = stored_files.storage_key
     )`,
    [userId],
  );
}

async function selectExpiredKeys(
  client: PoolClient,
  userId: string,
): Promise<string[]> {
  const {rows} = await client.query<{key: string}>(
    `select storage_key as key from stored_files
     where user_id = $1 and orphaned_at < now() - make_interval(days => $2)`,
    [userId, PURGE_AFTER_DAYS],
  );
  return rows.map(row => row.key);
}

/** Counts every file in `filesDirectory`, and deletes those that have had no record for `PURGE_AFTER_DAYS`. */
export async function sweepStoredFiles(
  pool: Pool,
  filesDirectory: string,
  signal: AbortSignal,
): Promise<void> {
  const {rows} = await pool.query<{userId: string}>(
    'select id as "userId" from users where id = any($1)',
    [await listUserIds(filesDirectory)],
  );
  await purgeEachUser(pool, rows, signal, async (client, userId) => {
    await reconcileStoredFiles(client, filesDirectory, userId);
    await markOrphanedFiles(client, userId);
    const expiredKeys = await selectExpiredKeys(client, userId);
    await deleteStoredFiles(client, filesDirectory, userId, expiredKeys);
  });
}
