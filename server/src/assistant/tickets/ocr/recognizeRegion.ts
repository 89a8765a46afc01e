import {clamp, maxBy, memoize} from 'es-toolkit';
import type {TextRegion} from './detectTextRegions';
import {runModel, type OcrModels} from './ocrModels';
import type {Raster} from './rasters';

export interface RecognizedCharacter {
  character: string;
  probability: number;
}

const RECOGNIZER_HEIGHT = 48;
const MAX_RECOGNIZER_WIDTH = 1_200;
/** The model was trained mostly on Chinese, and rates a space far below a blank. */
const MIN_SPACE_PROBABILITY = 0.02;

const listLatinClasses = memoize((characters: string[]): number[] =>
  characters.flatMap((character, index) =>
    /^[!-~¥·•À-ſ（），：]?$/.test(character) ? index : [],
  ),
);

function toPixelIndex(coordinate: number, length: number): number {
  return Math.max(0, Math.min(length - 1, Math.floor(coordinate)));
}

/** Each pixel is the mean of four samples, so that thin strokes survive the reduction. */
function cropRegion(
  source: Raster,
  region: TextRegion,
  widthScale: number,
): Raster {
  const height = RECOGNIZER_HEIGHT;
  const width = clamp(
    Math.round((widthScale * height * region.width) / region.height),
    height / 2,
    MAX_RECOGNIZER_WIDTH,
  );
  const cos = Math.cos(region.angle);
  const sin = Math.sin(region.angle);
  const sums = new Float32Array(3 * width * height);
  for (let row = 0.25; row < height; row += 0.5) {
    for (let column = 0.25; column < width; column += 0.5) {
      const along = (column / width - 0.5) * region.width;
      const across = (row / height - 0.5) * region.height;
      const x = toPixelIndex(
        region.x + along * cos - across * sin,
        source.width,
      );
      const y = toPixelIndex(
        region.y + along * sin + across * cos,
        source.height,
      );
      const sourceOffset = 3 * (y * source.width + x);
      const offset = 3 * (Math.floor(row) * width + Math.floor(column));
      for (let channel = 0; channel < 3; channel += 1) {
        const level = source.pixels[sourceOffset + channel] ?? 0;
        sums[offset + channel] = (sums[offset + channel] ?? 0) + level / 4;
      }
    }
  }
  return {pixels: new Uint8Array(sums), width, height};
}

/** Greedy CTC decoding over the Latin classes. */
function decodeFrames(
  probabilities: Float32Array,
  characters: string[],
): RecognizedCharacter[] {
  const classCount = characters.length;
  const decoded: RecognizedCharacter[] = [];
  let previousClass = 0;
  for (let offset = 0; offset < probabilities.length; offset += classCount) {
    const getProbability = (index: number): number =>
      probabilities[offset + index] ?? 0;
    const bestClass = maxBy(listLatinClasses(characters), getProbability) ?? 0;
    const probability = getProbability(bestClass);
    const spaceProbability = getProbability(classCount - 1);
    const last = decoded.at(-1);
    if (bestClass === 0) {
      if (spaceProbability >= MIN_SPACE_PROBABILITY)
        decoded.push({character: ' ', probability: spaceProbability});
    } else if (last && bestClass === previousClass) {
      last.probability = Math.max(last.probability, probability);
    } else {
      decoded.push({character: characters[bestClass] ?? '', probability});
    }
    previousClass = bestClass;
  }
  return decoded;
}

/** A `widthScale` above 1 separates the letters and words of condensed type. */
export async function recognizeRegion(
  {recognizer, characters}: OcrModels,
  raster: Raster,
  region: TextRegion,
  widthScale: number,
): Promise<RecognizedCharacter[]> {
  return decodeFrames(
    await runModel(recognizer, cropRegion(raster, region, widthScale)),
    characters,
  );
}
