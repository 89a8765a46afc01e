import sharp from 'sharp';

const MAX_PIXEL_COUNT = 50_000_000;
/** A camera's JPEG shrinks while it is decoded. Other images can take 8 bytes of memory a pixel. */
const MAX_BASELINE_JPEG_PIXEL_COUNT = 250_000_000;

interface JpegOptions {
  maxSidePixels: number;
  /** 1 to 100. */
  quality: number;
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
  const {width, height, format, isProgressive} = await image.metadata();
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
  return image
    .resize(maxSidePixels, maxSidePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality})
    .toBuffer();
}
