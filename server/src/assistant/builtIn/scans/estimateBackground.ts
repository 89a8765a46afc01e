/** An image of 8-bit RGB pixels, row by row. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const CHANNEL_COUNT = 3;
const MIN_EDGE_CONTRAST = 36;
/** An edge has this many times the median contrast, which is that of noise. */
const NOISE_FACTOR = 3;
/** A flat region wider than this share of the image is paper or a panel, not a letter. */
const MIN_BACKGROUND_WIDTH_SHARE = 0.3;

function getColorDistance(
  pixels: Uint8Array,
  firstIndex: number,
  secondIndex: number,
): number {
  let distance = 0;
  for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
    distance += Math.abs(
      (pixels[firstIndex * CHANNEL_COUNT + channel] ?? 0) -
        (pixels[secondIndex * CHANNEL_COUNT + channel] ?? 0),
    );
  }
  return distance;
}

/** Returns 1 for each pixel that is on no edge. The first column is 0, so that no region wraps around. */
function findFlatPixels({pixels, width, height}: RgbImage): Uint16Array {
  const contrasts = new Uint16Array(width * height).map((_, index) =>
    Math.max(
      getColorDistance(pixels, index, index - 1),
      getColorDistance(pixels, index, index - width),
    ),
  );
  const medianContrast =
    contrasts.toSorted()[Math.floor(contrasts.length / 2)] ?? 0;
  const threshold = Math.max(MIN_EDGE_CONTRAST, NOISE_FACTOR * medianContrast);
  return contrasts.map((contrast, index) =>
    Number(contrast < threshold && index % width > 0),
  );
}

/** Returns the indexes of the flat region around `startIndex`, and clears them in `flatPixels`. */
function takeRegion(
  flatPixels: Uint16Array,
  startIndex: number,
  width: number,
): number[] {
  const region = [startIndex];
  flatPixels[startIndex] = 0;
  for (const index of region) {
    for (const neighbor of [
      index - 1,
      index + 1,
      index - width,
      index + width,
    ]) {
      if (flatPixels[neighbor] !== 1) continue;
      flatPixels[neighbor] = 0;
      region.push(neighbor);
    }
  }
  return region;
}

function findBackgroundPixels(image: RgbImage): Uint8Array {
  const flatPixels = findFlatPixels(image);
  const backgroundPixels = new Uint8Array(flatPixels.length);
  for (let startIndex = 0; startIndex < flatPixels.length; startIndex += 1) {
    if (flatPixels[startIndex] === 0) continue;
    const region = takeRegion(flatPixels, startIndex, image.width);
    const columnCount = new Set(region.map(index => index % image.width)).size;
    if (columnCount < MIN_BACKGROUND_WIDTH_SHARE * image.width) continue;
    for (const index of region) backgroundPixels[index] = 1;
  }
  return backgroundPixels;
}

/** Returns the pixels of `image` with its letters painted over in the colour of the background to their left. */
export function estimateBackground(image: RgbImage): Uint8Array {
  const backgroundPixels = findBackgroundPixels(image);
  const pixels = new Uint8Array(image.pixels);
  for (let index = 0; index < backgroundPixels.length; index += 1) {
    if (backgroundPixels[index] === 1 || index % image.width === 0) continue;
    const offset = index * CHANNEL_COUNT;
    pixels.copyWithin(offset, offset - CHANNEL_COUNT, offset);
  }
  return pixels;
}
