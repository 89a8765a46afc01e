import {MAX_SCAN_PIXELS} from '@stublight/domain/assistant/extractionSchemas';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';
import {HttpError} from '../../http/HttpError';

const SCAN_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const MAX_INPUT_PIXEL_COUNT = 50_000_000;

/** Returns an upright JPEG of at most `MAX_SCAN_PIXELS` a side, without metadata such as a location. */
export async function decodeScanImage(body: unknown): Promise<Buffer> {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
  try {
    const {mime = 'unknown'} = (await fileTypeFromBuffer(bytes)) ?? {};
    if (!SCAN_MIME_TYPES.includes(mime))
      throw new Error(`type ${mime} is not in ${SCAN_MIME_TYPES.join(', ')}`);
    return await sharp(bytes, {limitInputPixels: MAX_INPUT_PIXEL_COUNT})
      .autoOrient()
      .resize(MAX_SCAN_PIXELS, MAX_SCAN_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg({quality: 92})
      .toBuffer();
  } catch (error) {
    throw new HttpError(
      415,
      'undecodable_image',
      `Cannot decode the image: ${(error as Error).message}`,
    );
  }
}
