import {medianBy, orderBy} from 'es-toolkit';
import sharp from 'sharp';
import {findDominantAngle} from './combineRegions';
import {detectTextRegions, type TextRegion} from './detectTextRegions';
import type {OcrModels} from './ocrModels';
import {toRaster, type Raster} from './rasters';
import {recognizeRegion} from './recognizeRegion';
import {spellReading} from './spellReading';

interface Resolution {
  maxSidePixels: number;
  detectorPixelCount: number;
  /** Widens the strokes without closing the letters. */
  blurSigma: number;
}

/** The image, and where the detector found text in it. */
interface Page {
  raster: Raster;
  regions: TextRegion[];
  resolution: Resolution;
}

const STUB_RESOLUTION = {
  maxSidePixels: 1_300,
  detectorPixelCount: 260_000,
  blurSigma: 2,
};
/** For a poster, a screenshot, or a ticket far from the camera. */
const SMALL_PRINT_RESOLUTION = {
  maxSidePixels: 1_800,
  detectorPixelCount: 560_000,
  blurSigma: 0.5,
};
/** In the detector's pixels. */
const MAX_SMALL_PRINT_HEIGHT = 15;
/** Each region is cropped at its own angle, which covers a smaller skew. */
const MIN_CORRECTED_RADIANS = 0.03;
const ORIENTATION_SAMPLE_COUNT = 3;
const MIN_UPRIGHT_PROBABILITY = 0.9;

async function loadPage(
  models: OcrModels,
  image: Uint8Array,
  resolution: Resolution,
  radians: number,
): Promise<Page> {
  const {maxSidePixels, detectorPixelCount} = resolution;
  const raster = await toRaster(
    sharp(image)
      .resize(maxSidePixels, maxSidePixels, {fit: 'inside'})
      .rotate(Math.round((radians * 180) / Math.PI), {background: 'white'}),
  );
  const regions = await detectTextRegions(models, raster, detectorPixelCount);
  return {raster, regions, resolution};
}

/** Returns the clockwise turn that sets the text upright. */
async function findUprightRotation(
  models: OcrModels,
  {raster, regions}: Page,
): Promise<number> {
  const angle = findDominantAngle(regions);
  const samples = orderBy(
    regions.filter(region => Math.abs(Math.sin(region.angle - angle)) < 0.2),
    [({width, height}) => Math.min(width, 10 * height)],
    ['desc'],
  ).slice(0, ORIENTATION_SAMPLE_COUNT);
  async function measureLegibility(sampleAngle: number): Promise<number> {
    let sum = 0;
    for (const sample of samples) {
      const region = {...sample, angle: sampleAngle};
      const characters = await recognizeRegion(models, raster, region, 1);
      const {meanProbability, wordShare} = spellReading(characters);
      sum += meanProbability + wordShare / 5;
    }
    return sum / samples.length;
  }
  const legibility = await measureLegibility(angle);
  const isLevel = Math.abs(angle) < Math.PI / 4;
  // Most images are upright already, so turning a level one takes clear evidence.
  const isUpsideDown =
    legibility < MIN_UPRIGHT_PROBABILITY &&
    (await measureLegibility(angle + Math.PI)) >
      legibility + (isLevel ? 0.1 : 0);
  return isUpsideDown ? Math.PI - angle : -angle;
}

export async function loadUprightPage(
  models: OcrModels,
  image: Uint8Array,
): Promise<Page> {
  const page = await loadPage(models, image, STUB_RESOLUTION, 0);
  const radians = await findUprightRotation(models, page);
  const {width, height} = page.raster;
  const detectedHeight =
    medianBy(page.regions, region => region.height) *
    Math.sqrt(STUB_RESOLUTION.detectorPixelCount / (width * height));
  const hasSmallPrint =
    page.regions.length === 0 || detectedHeight < MAX_SMALL_PRINT_HEIGHT;
  const rotation = Math.abs(radians) < MIN_CORRECTED_RADIANS ? 0 : radians;
  if (!hasSmallPrint && rotation === 0) return page;
  const resolution = hasSmallPrint ? SMALL_PRINT_RESOLUTION : STUB_RESOLUTION;
  return loadPage(models, image, resolution, rotation);
}
