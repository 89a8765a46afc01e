import {mkdir, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';
import type {Pool} from 'pg';
import {MAX_ATTACHMENT_BYTES} from '@stublight/domain/limits';
import type {Queryable} from '../database/createPool';
import {runInTransaction} from '../database/runInTransaction';
import {HttpError} from '../http/HttpError';
import {readFileFormat} from './readFileFormat';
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

/** Inside a transaction, it also keeps the record from being purged until the commit. */
async function requireAttachment(
  database: Queryable,
  {userId, storageKey}: Upload,
): Promise<void> {
  const {rowCount} = await database.query(
    'select from attachments where user_id = $1 and storage_key = $2 and deleted_at is null for key share',
    [userId, storageKey],
  );
  if (rowCount === 0)
    throw new HttpError(
      404,
      'attachment_not_found',
      `No attachment record has storageKey ${storageKey}`,
    );
}

/** Stores the whole file or nothing. Only the key of a synced attachment takes a file. */
export async function storeUpload(
  pool: Pool,
  filesDirectory: string,
  upload: Upload,
): Promise<void> {
  enforceSizeLimit(upload.declaredByteCount);
  await requireAttachment(pool, upload);
  const {original} = getFilePaths(
    filesDirectory,
    upload.userId,
    upload.storageKey,
  );

  await runWithTemporaryFile(filesDirectory, async temporaryPath => {
    await writeFile(temporaryPath, readLimitedBody(upload.body), {flush: true});
    await readFileFormat(temporaryPath);
    await runInTransaction(pool, async client => {
      // The concert or the account can have been deleted during the upload.
      await requireAttachment(client, upload);
      await mkdir(path.dirname(original), {recursive: true});
      await rename(temporaryPath, original);
    });
  });
}
