import {meanBy} from 'es-toolkit';
import {runModel, type OcrModels} from './ocrModels';
import {openRaster, toRaster, type Raster} from './rasters';

interface Point {
  x: number;
  y: number;
}

/** A rectangle around one run of text, centred on `x` and `y`. */
export interface TextRegion extends Point {
  width: number;
  height: number;
  /** Clockwise radians from the horizontal, from -π/2 to π/2. */
  angle: number;
}

/** The detector's input sides are multiples of this. */
const DETECTOR_STRIDE = 32;
const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_KERNEL_PIXEL_COUNT = 16;
/** The detector marks a shrunken kernel of each region. PaddleOCR calls this the unclip ratio. */
const KERNEL_EXPANSION = 1.6;
/** A shorter kernel, such as one letter's, shows no direction. */
const MIN_DIRECTED_ASPECT_RATIO = 2.5;

/** Returns the 4-connected components of the text pixels. */
function findKernels(probabilities: Float32Array, width: number): Point[][] {
  const isUnvisitedText = Uint8Array.from(probabilities, probability =>
    Number(probability > MIN_PIXEL_PROBABILITY),
  );
  const kernels: Point[][] = [];
  for (let index = 0; index < probabilities.length; index += 1) {
    if (!isUnvisitedText[index]) continue;
    const kernel: Point[] = [];
    const visitPixel = (x: number, y: number): void => {
      if (x < 0 || x >= width || !isUnvisitedText[y * width + x]) return;
      isUnvisitedText[y * width + x] = 0;
      kernel.push({x, y});
    };
    visitPixel(index % width, Math.floor(index / width));
    // The loop also reaches the points that it appends.
    for (const {x, y} of kernel) {
      visitPixel(x - 1, y);
      visitPixel(x + 1, y);
      visitPixel(x, y - 1);
      visitPixel(x, y + 1);
    }
    if (kernel.length >= MIN_KERNEL_PIXEL_COUNT) kernels.push(kernel);
  }
  return kernels;
}

function getPrincipalAngle(points: Point[]): number {
  const meanX = meanBy(points, ({x}) => x);
  const meanY = meanBy(points, ({y}) => y);
  const covariance = meanBy(points, ({x, y}) => (x - meanX) * (y - meanY));
  const varianceGap = meanBy(
    points,
    ({x, y}) => (x - meanX) ** 2 - (y - meanY) ** 2,
  );
  return Math.atan2(2 * covariance, varianceGap) / 2;
}

function measureSpan(values: number[]): {centre: number; length: number} {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return {centre: (min + max) / 2, length: max - min + 1};
}

function fitRectangle(points: Point[], angle: number): TextRegion {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = measureSpan(points.map(({x, y}) => x * cos + y * sin));
  const across = measureSpan(points.map(({x, y}) => y * cos - x * sin));
  return {
    x: along.centre * cos - across.centre * sin,
    y: along.centre * sin + across.centre * cos,
    width: along.length,
    height: across.length,
    angle,
  };
}

function toTextRegion(kernel: Point[]): TextRegion {
  const directed = fitRectangle(kernel, getPrincipalAngle(kernel));
  const rectangle =
    directed.width >= MIN_DIRECTED_ASPECT_RATIO * directed.height
      ? directed
      : fitRectangle(kernel, 0);
  const {width, height} = rectangle;
  const growth = (KERNEL_EXPANSION * width * height) / (width + height);
  return {...rectangle, width: width + growth, height: height + growth};
}

/** Runs the detector on a copy of `raster` with about `pixelCount` pixels. */
export async function detectTextRegions(
  {detector}: OcrModels,
  raster: Raster,
  pixelCount: number,
): Promise<TextRegion[]> {
  const scale = Math.sqrt(pixelCount / (raster.width * raster.height));
  const scaleSide = (side: number): number =>
    DETECTOR_STRIDE * Math.max(1, Math.round((side * scale) / DETECTOR_STRIDE));
  const width = scaleSide(raster.width);
  const height = scaleSide(raster.height);
  const probabilities = await runModel(
    detector,
    await toRaster(openRaster(raster).resize(width, height, {fit: 'fill'})),
  );
  return findKernels(probabilities, width).map(kernel =>
    toTextRegion(
      kernel.map(({x, y}) => ({
        x: ((x + 0.5) * raster.width) / width,
        y: ((y + 0.5) * raster.height) / height,
      })),
    ),
  );
}
