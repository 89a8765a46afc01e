import {maxBy, range} from 'es-toolkit';
import sharp, {type Sharp} from 'sharp';
import {estimateBackground} from './estimateBackground';

const OCR_PIXELS = 1_600;
const ANALYSIS_PIXELS = 600;
const NOISE_BLUR_SIGMA = 0.7;
/** Darkens faint text, which a global threshold would otherwise drop beside strong text. */
const INK_GAIN = 1.6;
const MAX_INK_LEVEL = 170;

/** From 0° to 15° either way, the smallest first. */
const SKEW_CANDIDATES_DEGREES = range(60).flatMap(step => [
  step / 4,
  -step / 4,
]);

function encodePng(image: Sharp): Promise<Buffer> {
  return image.png({compressionLevel: 0}).toBuffer();
}

function resizeToFit(image: Sharp, sidePixels: number): Sharp {
  return image.resize(sidePixels, sidePixels, {
    fit: 'inside',
    kernel: 'mitchell',
  });
}

/** Renders whatever differs from its background as dark on white, so that light and dark text read alike. */
async function separateInk(image: Buffer): Promise<Buffer> {
  const {
    data: pixels,
    info: {width, height},
  } = await resizeToFit(sharp(image), ANALYSIS_PIXELS)
    .raw()
    .toBuffer({resolveWithObject: true});
  const fullSize = await sharp(image).metadata();
  const difference = await encodePng(
    sharp(estimateBackground({pixels, width, height}), {
      raw: {width, height, channels: 3},
    })
      .resize(fullSize.width, fullSize.height, {fit: 'fill'})
      .composite([{input: image, blend: 'difference'}])
      .removeAlpha(),
  );
  return encodePng(
    sharp(difference).greyscale().normalise({lower: 1, upper: 100}).negate(),
  );
}

/** Returns the angle at which the ink falls into the sharpest rows. */
async function measureSkewDegrees(inkImage: Buffer): Promise<number> {
  const {data, info} = await resizeToFit(sharp(inkImage), ANALYSIS_PIXELS)
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  const inkIndexes = range(data.length).filter(
    index => data.readUInt8(index) < MAX_INK_LEVEL,
  );

  function scoreAngle(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rowCounts = new Uint32Array(3 * ANALYSIS_PIXELS);
    for (const index of inkIndexes) {
      const row =
        ANALYSIS_PIXELS +
        Math.floor(index / info.width) -
        Math.round((index % info.width) * slope);
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    return rowCounts.reduce(
      (score, count, row) => score + (count - (rowCounts[row - 2] ?? 0)) ** 2,
      0,
    );
  }
  return maxBy(SKEW_CANDIDATES_DEGREES, scoreAngle) ?? 0;
}

/** Returns a level, dark-on-white PNG of the text in `jpeg`, turned clockwise by `rotationDegrees`. */
export async function prepareForOcr(
  jpeg: Buffer,
  rotationDegrees: number,
): Promise<Buffer> {
  const image = await encodePng(
    resizeToFit(sharp(jpeg).rotate(rotationDegrees), OCR_PIXELS).blur(
      NOISE_BLUR_SIGMA,
    ),
  );
  const inkImage = await separateInk(image);
  const skewDegrees = await measureSkewDegrees(inkImage);
  return encodePng(
    sharp(inkImage)
      .rotate(-skewDegrees, {background: 'white'})
      .linear(INK_GAIN, 255 * (1 - INK_GAIN))
      .toColourspace('b-w'),
  );
}
