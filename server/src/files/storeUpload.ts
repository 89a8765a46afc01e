import {mkdir, rename, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';
import type {Pool} from 'pg';
import {MAX_ATTACHMENT_BYTES} from '@stublight/domain/limits';
import type {Config} from '../config';
import type {Queryable} from '../database/createPool';
import {runInTransaction} from '../database/runInTransaction';
import {HttpError} from '../http/HttpError';
import {lockUserRecords} from '../users/syncVersions';
import {readFileFormat} from './readFileFormat';
import {sumStoredBytes, upsertStoredFile} from './storedFiles';
import {runWithTemporaryFile} from './temporaryFiles';
import {getFilePaths} from './userFiles';

interface Upload {
  userId: string;
  storageKey: string;
  /** The Content-Length header, or 0 for a chunked body. */
  declaredByteCount: number;
  body: Readable;
}

function enforceSizeLimit(byteCount: number): void {
  if (byteCount > MAX_ATTACHMENT_BYTES) {
    throw new HttpError(
      413,
      'file_too_large',
      `byteCount ${byteCount} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`,
    );
  }
}

async function* readLimitedBody(body: Readable): AsyncGenerator<Buffer> {
  let byteCount = 0;
  try {
    // Destroying the body would close the socket before the client receives the refusal.
    for await (const chunk of body.iterator({destroyOnReturn: false})) {
      byteCount += chunk.length;
      enforceSizeLimit(byteCount);
      yield chunk;
    }
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError(
      400,
      'upload_interrupted',
      `body ended at byteCount ${byteCount}`,
    );
  } finally {
    body.resume();
  }
}

async function requireAttachment(
  database: Queryable,
  {userId, storageKey}: Upload,
): Promise<void> {
  const {rowCount} = await database.query(
    'select from attachments where user_id = $1 and storage_key = $2 and deleted_at is null',
    [userId, storageKey],
  );
  if (rowCount === 0)
    throw new HttpError(
      404,
      'attachment_not_found',
      `No attachment record has storageKey ${storageKey}`,
    );
}

async function enforceStorageLimit(
  database: Queryable,
  {MAX_FILE_BYTES_PER_ACCOUNT}: Config,
  {userId, storageKey}: Upload,
  byteCount: number,
): Promise<void> {
  const totalByteCount =
    byteCount + (await sumStoredBytes(database, userId, storageKey));
  if (totalByteCount > MAX_FILE_BYTES_PER_ACCOUNT) {
    throw new HttpError(
      413,
      'storage_limit_exceeded',
      `totalByteCount ${totalByteCount} exceeds MAX_FILE_BYTES_PER_ACCOUNT ${MAX_FILE_BYTES_PER_ACCOUNT}`,
    );
  }
}

/** Stores the whole file or nothing. Only the key of a synced attachment takes a file. */
export async function storeUpload(
  pool: Pool,
  config: Config,
  upload: Upload,
): Promise<void> {
  const {userId, storageKey, declaredByteCount} = upload;
  enforceSizeLimit(declaredByteCount);
  await requireAttachment(pool, upload);
  await enforceStorageLimit(pool, config, upload, declaredByteCount);
  const filePaths = getFilePaths(config.FILES_DIRECTORY, userId, storageKey);

  await runWithTemporaryFile(config.FILES_DIRECTORY, async temporaryPath => {
    await writeFile(temporaryPath, readLimitedBody(upload.body), {flush: true});
    await readFileFormat(temporaryPath);
    const {size} = await stat(temporaryPath);
    await runInTransaction(pool, async client => {
      // The lock excludes other uploads, the purge and the account's deletion, any of which can have run meanwhile.
      await lockUserRecords(client, userId);
      await requireAttachment(client, upload);
      await enforceStorageLimit(client, config, upload, size);
      await upsertStoredFile(client, userId, storageKey, size);
      await mkdir(path.dirname(filePaths.original), {recursive: true});
      await rename(temporaryPath, filePaths.original);
      await rm(filePaths.thumbnail, {force: true});
    });
  });
}
