import {medianBy, once, orderBy, sortBy} from 'es-toolkit';
import sharp from 'sharp';
import type {TextBox} from '../TextBox';
import {chooseReading, isConfirmed} from './chooseReading';
import {combineRegions, findDominantAngle, isHeadline} from './combineRegions';
import {detectTextRegions, type TextRegion} from './detectTextRegions';
import {loadOcrModels, type OcrModels} from './ocrModels';
import {removeBackground, thickenInk, toRaster, type Raster} from './rasters';
import {recognizeRegion} from './recognizeRegion';
import {spellReading, type Reading} from './spellReading';

interface Resolution {
  maxSidePixels: number;
  detectorPixelCount: number;
}

/** The image, and where the detector found text in it. */
interface Page {
  raster: Raster;
  regions: TextRegion[];
  resolution: Resolution;
}

const STUB_RESOLUTION = {maxSidePixels: 1_300, detectorPixelCount: 260_000};
/** For a poster, a screenshot, or a ticket far from the camera. */
const SMALL_PRINT_RESOLUTION = {
  maxSidePixels: 1_800,
  detectorPixelCount: 560_000,
};
/** In the detector's pixels. */
const MAX_SMALL_PRINT_HEIGHT = 15;
/** Each region is cropped at its own angle, which covers a smaller skew. */
const MIN_CORRECTED_RADIANS = 0.03;
const ORIENTATION_SAMPLE_COUNT = 3;
const MIN_UPRIGHT_PROBABILITY = 0.9;
/** Bounds the time that a page of terms and conditions takes. */
const MAX_REGION_COUNT = 80;
const MIN_CONFIDENCE = 0.5;

const getOcrModels = once(loadOcrModels);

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

async function loadUprightPage(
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

/** Reads `region` in each rendition of the image until a reading is confirmed. */
async function readRegion(
  models: OcrModels,
  renditions: {raster: Raster; widthScale: number}[],
  {angle, ...bounds}: TextRegion,
): Promise<TextBox> {
  const region = {...bounds, angle, width: bounds.width + 0.3 * bounds.height};
  const readings: Reading[] = [];
  for (const {raster, widthScale} of renditions) {
    const reading = spellReading(
      await recognizeRegion(models, raster, region, widthScale),
    );
    readings.push(reading);
    if (isConfirmed(reading, readings)) break;
  }
  return {...bounds, ...chooseReading(readings)};
}

/** Returns the text of an image at any rotation. It blocks its thread for seconds. */
export async function recognizeImage(image: Uint8Array): Promise<TextBox[]> {
  const models = await getOcrModels();
  const page = await loadUprightPage(models, image);
  const ink = await removeBackground(page.raster);
  const blurSigma = page.resolution === STUB_RESOLUTION ? 2 : 0.5;
  const thickInk = await thickenInk(ink, {blurSigma, gamma: 2.6});
  const regions = combineRegions(
    await detectTextRegions(
      models,
      thickInk,
      page.resolution.detectorPixelCount,
    ),
    page.regions,
  );
  const thick = {raster: thickInk, widthScale: 1.15};
  const colour = {raster: page.raster, widthScale: 1.15};
  const thin = {raster: ink, widthScale: 1.3};

  const boxes: TextBox[] = [];
  const tallestFirst = orderBy(regions, ['height'], ['desc']);
  for (const region of tallestFirst.slice(0, MAX_REGION_COUNT)) {
    const renditions = isHeadline(region)
      ? [colour, {...colour, widthScale: 1.5}]
      : [thick, colour, thin];
    boxes.push(await readRegion(models, renditions, region));
  }
  return sortBy(boxes, ['y']).filter(
    ({confidence}) => confidence >= MIN_CONFIDENCE,
  );
}
