import {mean} from 'es-toolkit';
import sharp, {type Sharp} from 'sharp';

/** Interleaved 8-bit RGB pixels. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** The side of the square whose median is a pixel's background. Taller type counts as background. */
export const BACKGROUND_WINDOW_PIXELS = 130;

const BACKGROUND_SAMPLE_STEP = 10;
const MAX_DARK_BACKGROUND_LEVEL = 90;
/** A pixel at least this bright, relative to its background, is paper. */
const PAPER_RATIO = 0.97;

export async function toRaster(image: Sharp): Promise<Raster> {
  const {data, info} = await image
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {pixels: data, width: info.width, height: info.height};
}

export function openRaster({pixels, width, height}: Raster): Sharp {
  return sharp(pixels, {raw: {width, height, channels: 3}});
}

/** True for light text on a dark ground, as on most posters. */
export async function isDark(raster: Raster): Promise<boolean> {
  const {pixels} = await toRaster(
    openRaster(raster).resize(1, 1, {fit: 'fill'}),
  );
  return mean([...pixels]) < MAX_DARK_BACKGROUND_LEVEL;
}

async function estimateBackground(grey: Raster): Promise<Raster> {
  const sample = await toRaster(
    openRaster(grey).resize(Math.ceil(grey.width / BACKGROUND_SAMPLE_STEP)),
  );
  const windowSize = Math.min(
    BACKGROUND_WINDOW_PIXELS / BACKGROUND_SAMPLE_STEP,
    sample.width,
    sample.height,
  );
  const median = await toRaster(openRaster(sample).median(windowSize));
  return toRaster(
    openRaster(median).resize(grey.width, grey.height, {fit: 'fill'}),
  );
}

function getPaperRatio(level: number, backgroundLevel: number): number {
  return backgroundLevel > MAX_DARK_BACKGROUND_LEVEL
    ? level / backgroundLevel
    : (255 - level) / (255 - backgroundLevel);
}

/** Returns black text on white, without watermarks, colour bands or shadows. The blur joins the dots of dot-matrix print. */
export async function removeBackground(raster: Raster): Promise<Raster> {
  const {data, info} = await openRaster(raster)
    .blur(1.5)
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  const grey = await toRaster(sharp(data, {raw: info}));
  const background = await estimateBackground(grey);
  const ratios = data.map((level, index) => {
    const backgroundLevel = background.pixels[3 * index] ?? 0;
    const ratio = getPaperRatio(level, backgroundLevel);
    return 255 * Math.min(1, ratio / PAPER_RATIO);
  });
  return toRaster(sharp(ratios, {raw: info}).normalise());
}

/** Darkens faint strokes, such as the horizontal ones of thermal print, and widens them by `blurSigma`. */
export async function thickenInk(
  raster: Raster,
  {blurSigma, gamma}: {blurSigma: number; gamma: number},
): Promise<Raster> {
  const {pixels} = await toRaster(openRaster(raster).blur(blurSigma));
  const levels = Uint8Array.from(
    {length: 256},
    (_, level) => 255 * (level / 255) ** gamma,
  );
  return {...raster, pixels: pixels.map(level => levels[level] ?? 0)};
}
