import {limitAsync} from 'es-toolkit';
import sharp, {type Metadata, type Sharp} from 'sharp';

const MAX_PIXEL_COUNT = 50_000_000;
/** A camera's JPEG shrinks while it is decoded. */
const MAX_BASELINE_JPEG_PIXEL_COUNT = 250_000_000;
const MAX_DECODER_BYTES = 160_000_000;
/** About as many rows of a streamed image as sharp holds at once. */
const STREAMED_ROW_COUNT = 1_024;
const HEIF_BYTES_PER_PIXEL = 12;
/** Leaves two of Node's four pool threads to file access and compression. */
const MAX_PARALLEL_DECODE_COUNT = 2;

interface JpegOptions {
  maxSidePixels: number;
  /** 1 to 100. */
  quality: number;
}

const renderImage = limitAsync(
  (image: Sharp) => image.toBuffer(),
  MAX_PARALLEL_DECODE_COUNT,
);

function getBytesPerPixel({
  format,
  channels,
  depth,
  chromaSubsampling,
}: Metadata): number {
  if (format === 'heif') return HEIF_BYTES_PER_PIXEL;
  // A JPEG has 16-bit coefficients, of which 4:2:0 subsampling drops half.
  const hasWideSamples =
    format === 'jpeg' ? chromaSubsampling !== '4:2:0' : depth === 'ushort';
  return hasWideSamples ? channels * 2 : channels;
}

function enforceImageLimits(metadata: Metadata): void {
  const {width, height, format, isProgressive} = metadata;
  const maxPixelCount =
    format === 'jpeg' && !isProgressive
      ? MAX_BASELINE_JPEG_PIXEL_COUNT
      : MAX_PIXEL_COUNT;
  const pixelCount = width * height;
  if (pixelCount > maxPixelCount) {
    throw new Error(
      `pixelCount ${pixelCount} exceeds maxPixelCount ${maxPixelCount}`,
    );
  }

  const isStreamed = ['jpeg', 'png'].includes(format) && !isProgressive;
  const rowCount = isStreamed ? Math.min(height, STREAMED_ROW_COUNT) : height;
  const decoderByteCount = width * rowCount * getBytesPerPixel(metadata);
  if (decoderByteCount > MAX_DECODER_BYTES) {
    throw new Error(
      `decoderByteCount ${decoderByteCount} exceeds MAX_DECODER_BYTES ${MAX_DECODER_BYTES}`,
    );
  }
}

/** Returns an upright JPEG without metadata such as a location. `source` is a file path or an image's bytes. */
export async function resizeToJpeg(
  source: string | Buffer,
  {maxSidePixels, quality}: JpegOptions,
): Promise<Buffer> {
  const image = sharp(source, {
    failOn: 'error',
    autoOrient: true,
    limitInputPixels: false,
  });
  enforceImageLimits(await image.metadata());
  return renderImage(
    image
      .resize(maxSidePixels, maxSidePixels, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg({quality}),
  );
}
