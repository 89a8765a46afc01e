import type {PoolClient} from 'pg';
import type {Queryable} from '../database/createPool';
import {getOnlyRow} from '../database/getOnlyRow';
import {deleteFileVariants, getFilePaths} from './userFiles';

/** Leaves out the file of `replacedKey`, which an upload is about to overwrite. */
export async function sumStoredBytes(
  database: Queryable,
  userId: string,
  replacedKey: string | null = null,
): Promise<number> {
  const result = await database.query<{byteCount: number}>(
    `select coalesce(sum(byte_count), 0)::bigint as "byteCount" from stored_files
     where user_id = $1 and storage_key is distinct from $2`,
    [userId, replacedKey],
  );
  return getOnlyRow(result).byteCount;
}

export async function upsertStoredFile(
  client: PoolClient,
  userId: string,
  storageKey: string,
  byteCount: number,
): Promise<void> {
  await client.query(
    `insert into stored_files (user_id, storage_key, byte_count) values ($1, $2, $3)
     on conflict (user_id, storage_key) do update set byte_count = excluded.byte_count`,
    [userId, storageKey, byteCount],
  );
}

/** Deletes the files before the commit, so after a crash the next run finds their rows again. */
export async function deleteStoredFiles(
  client: PoolClient,
  filesDirectory: string,
  userId: string,
  storageKeys: string[],
): Promise<void> {
  await client.query(
    'delete from stored_files where user_id = $1 and storage_key = any($2)',
    [userId, storageKeys],
  );
  for (const storageKey of storageKeys)
    await deleteFileVariants(getFilePaths(filesDirectory, userId, storageKey));
}
