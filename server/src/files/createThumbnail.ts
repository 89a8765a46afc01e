import {rename, writeFile} from 'node:fs/promises';
import {THUMBNAIL_PIXELS} from '@stublight/domain/attachments/fileSchemas';
import sharp from 'sharp';
import {HttpError} from '../http/HttpError';
import {runWithTemporaryFile} from './temporaryFiles';
import type {FilePaths} from './userFiles';

/** Throws 422 for a PDF, or for an image that sharp cannot decode. */
export async function createThumbnail(
  filesDirectory: string,
  {original, thumbnail}: FilePaths,
): Promise<void> {
  const jpegBytes = await sharp(original, {failOn: 'error', autoOrient: true})
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg()
    .toBuffer()
    .catch(() => {
      throw new HttpError(
        422,
        'thumbnail_unavailable',
        'The file is not a decodable image',
      );
    });
  await runWithTemporaryFile(filesDirectory, async temporaryPath => {
    await writeFile(temporaryPath, jpegBytes);
    await rename(temporaryPath, thumbnail);
  });
}
