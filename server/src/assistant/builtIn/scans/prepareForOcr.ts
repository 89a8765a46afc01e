import {maxBy, range} from 'es-toolkit';
import sharp from 'sharp';

const OCR_PIXELS = 1_400;
const BACKGROUND_PIXELS = 100;
/** In pixels of the background estimate: wider than any letter. */
const BACKGROUND_WINDOW_SIZE = 21;
const SKEW_PIXELS = 500;
const MAX_SKEW_DEGREES = 15;
const SKEW_STEP_DEGREES = 0.25;
const MAX_INK_LEVEL = 150;

/** Renders whatever differs from its surroundings as dark on white, so light and dark text read alike. */
async function separateInk(
  jpeg: Buffer,
  rotationDegrees: number,
): Promise<Buffer> {
  const {data: image, info} = await sharp(jpeg)
    .rotate(rotationDegrees)
    .resize(OCR_PIXELS, OCR_PIXELS, {fit: 'inside'})
    .blur(0.7)
    .png({compressionLevel: 0})
    .toBuffer({resolveWithObject: true});
  const thumbnail = await sharp(image)
    .resize(BACKGROUND_PIXELS, BACKGROUND_PIXELS, {fit: 'inside'})
    .toBuffer();
  const smoothThumbnail = await sharp(thumbnail)
    .median(BACKGROUND_WINDOW_SIZE)
    .toBuffer();
  const difference = await sharp(smoothThumbnail)
    .resize(info.width, info.height, {fit: 'fill'})
    .composite([{input: image, blend: 'difference'}])
    .png({compressionLevel: 0})
    .toBuffer();
  return sharp(difference)
    .removeAlpha()
    .greyscale()
    .normalise({lower: 1, upper: 100})
    .negate()
    .png({compressionLevel: 0})
    .toBuffer();
}

/** Returns the angle at which the ink falls into the sharpest rows. */
async function measureSkewDegrees(inkImage: Buffer): Promise<number> {
  const {data, info} = await sharp(inkImage)
    .resize(SKEW_PIXELS, SKEW_PIXELS, {fit: 'inside'})
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  const inkIndexes = range(data.length).filter(
    index => data.readUInt8(index) < MAX_INK_LEVEL,
  );

  function scoreAngle(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rowCounts = new Uint32Array(3 * SKEW_PIXELS);
    for (const index of inkIndexes) {
      const row =
        SKEW_PIXELS +
        Math.round(index / info.width - (index % info.width) * slope);
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    return rowCounts.reduce(
      (score, count, row) => score + (count - (rowCounts[row - 1] ?? 0)) ** 2,
      0,
    );
  }
  return (
    maxBy(
      [
        0,
        ...range(
          -MAX_SKEW_DEGREES / SKEW_STEP_DEGREES,
          MAX_SKEW_DEGREES / SKEW_STEP_DEGREES,
        ).map(step => step * SKEW_STEP_DEGREES),
      ],
      scoreAngle,
    ) ?? 0
  );
}

/** Returns a level, dark-on-white PNG of the text in `jpeg`. */
export async function prepareForOcr(
  jpeg: Buffer,
  rotationDegrees: number,
): Promise<Buffer> {
  const inkImage = await separateInk(jpeg, rotationDegrees);
  return sharp(inkImage)
    .rotate(-(await measureSkewDegrees(inkImage)), {background: 'white'})
    .toColourspace('b-w')
    .png({compressionLevel: 1})
    .toBuffer();
}
