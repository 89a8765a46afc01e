import {once, orderBy, sortBy, sumBy} from 'es-toolkit';
import type {TextBox} from '../TextBox';
import {chooseReading, isConfirmed} from './chooseReading';
import {
  combineRegions,
  isHeadline,
  joinWords,
  areOverlapping,
} from './combineRegions';
import {detectTextRegions, type TextRegion} from './detectTextRegions';
import {loadUprightPage} from './loadUprightPage';
import {loadOcrModels, type OcrModels} from './ocrModels';
import {isDark, removeBackground, thickenInk, type Raster} from './rasters';
import {recognizeRegion} from './recognizeRegion';
import {spellReading, type Reading} from './spellReading';

/** Bounds the time that a page of terms and conditions takes. */
const MAX_REGION_COUNT = 80;
const MIN_CONFIDENCE = 0.5;

const getOcrModels = once(loadOcrModels);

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

/** A date in white on a colour survives in the ink only in part, so its whole region is read as an alternative. */
async function addWholeReading(
  models: OcrModels,
  raster: Raster,
  region: TextRegion,
  boxes: TextBox[],
): Promise<void> {
  const parts = boxes.filter(box => areOverlapping(box, region));
  const numericPart = parts.find(({text}) => /\d/.test(text));
  if (!numericPart || sumBy(parts, ({width}) => width) > 0.85 * region.width)
    return;
  const {text} = await readRegion(models, [{raster, widthScale: 1.15}], region);
  numericPart.alternatives.push(text);
}

/** Returns the text of an image at any rotation. It blocks its thread for seconds. */
export async function recognizeImage(image: Uint8Array): Promise<TextBox[]> {
  const models = await getOcrModels();
  const page = await loadUprightPage(models, image);
  const {blurSigma, detectorPixelCount} = page.resolution;
  const ink = await removeBackground(page.raster);
  const thickInk = await thickenInk(ink, {blurSigma, gamma: 2.6});
  const thick = {raster: thickInk, widthScale: 1.15};
  const colour = {raster: page.raster, widthScale: 1.15};
  const thin = {raster: ink, widthScale: 1.3};

  // The ink holds no watermark, but it loses headline type and parts of a dark poster.
  const colourRegions = joinWords(page.regions);
  const isDarkPage = await isDark(page.raster);
  const regions = combineRegions(
    colourRegions.filter(region => isDarkPage || isHeadline(region)),
    joinWords(await detectTextRegions(models, thickInk, detectorPixelCount)),
    colourRegions,
  );
  const renditions = isDarkPage ? [colour, thin, thick] : [thick, colour, thin];
  const headlineRenditions = [colour, {...colour, widthScale: 1.5}];

  const boxes: TextBox[] = [];
  const tallestFirst = orderBy(regions, ['height'], ['desc']);
  for (const region of tallestFirst.slice(0, MAX_REGION_COUNT))
    boxes.push(
      await readRegion(
        models,
        isHeadline(region) ? headlineRenditions : renditions,
        region,
      ),
    );
  for (const region of colourRegions.slice(0, MAX_REGION_COUNT))
    await addWholeReading(models, page.raster, region, boxes);
  return sortBy(boxes, ['y']).filter(
    ({confidence}) => confidence >= MIN_CONFIDENCE,
  );
}
