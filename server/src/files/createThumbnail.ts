import {rename, writeFile} from 'node:fs/promises';
import {THUMBNAIL_PIXELS} from '@stublight/domain/attachments/fileSchemas';
import {HttpError} from '../http/HttpError';
import {resizeToJpeg} from './resizeToJpeg';
import {runWithTemporaryFile} from './temporaryFiles';
import type {FilePaths} from './userFiles';

/** Throws 422 for a PDF, and for an image that is damaged or has too many pixels. */
export async function createThumbnail(
  filesDirectory: string,
  {original, thumbnail}: FilePaths,
): Promise<void> {
  const jpegBytes = await resizeToJpeg(original, {
    maxSidePixels: THUMBNAIL_PIXELS,
    quality: 80,
  }).catch((error: Error) => {
    throw new HttpError(
      422,
      'thumbnail_unavailable',
      `Cannot decode the image: ${error.message.replaceAll(original, 'file')}`,
    );
  });
  await runWithTemporaryFile(filesDirectory, async temporaryPath => {
    await writeFile(temporaryPath, jpegBytes, {flush: true});
    await rename(temporaryPath, thumbnail);
  });
}
