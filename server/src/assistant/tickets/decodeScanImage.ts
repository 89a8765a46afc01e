import {MAX_SCAN_PIXELS} from '@stublight/domain/assistant/extractionSchemas';
import {detectFileFormat} from '@stublight/domain/attachments/fileFormats';
import {resizeToJpeg} from '../../files/resizeToJpeg';
import {HttpError} from '../../http/HttpError';

const SCAN_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Returns an upright JPEG of at most `MAX_SCAN_PIXELS` a side, without metadata such as a location. */
export async function decodeScanImage(bytes: Buffer): Promise<Buffer> {
  try {
    const mime = detectFileFormat(bytes)?.mime ?? 'unknown';
    if (!SCAN_MIME_TYPES.includes(mime))
      throw new Error(`type ${mime} is not in ${SCAN_MIME_TYPES.join(', ')}`);
    return await resizeToJpeg(bytes, {
      maxSidePixels: MAX_SCAN_PIXELS,
      quality: 92,
    });
  } catch (error) {
    throw new HttpError(
      415,
      'undecodable_image',
      `Cannot decode the image: ${(error as Error).message}`,
    );
  }
}
