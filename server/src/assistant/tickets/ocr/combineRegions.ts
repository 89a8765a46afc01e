import {maxBy, meanBy, sortBy, sumBy} from 'es-toolkit';
import type {TextRegion} from './detectTextRegions';
import {BACKGROUND_WINDOW_PIXELS} from './rasters';

type Bounds = Omit<TextRegion, 'angle'>;

/** Regions within this many radians run in one direction. */
const ANGLE_TOLERANCE = 0.12;
/** Steeper text is a seller's logo or a serial number along the edge. */
const MAX_TEXT_ANGLE = 0.7;
/** Gaps and offsets are relative to the height of the type. */
const MAX_WORD_GAP = 0.6;
const MAX_BASELINE_OFFSET = 0.3;
const MIN_HEIGHT_RATIO = 0.6;
const MIN_OVERLAP_RATIO = 0.35;

/** Returns the direction of most of the text, up to a half turn. */
export function findDominantAngle(regions: TextRegion[]): number {
  const getOffset = (region: TextRegion, angle: number): number =>
    Math.atan(Math.tan(region.angle - angle));
  const getWeight = ({width, height}: TextRegion): number =>
    Math.max(0, width - 1.5 * height);
  const listAligned = (angle: number): TextRegion[] =>
    regions.filter(
      region => Math.abs(getOffset(region, angle)) < ANGLE_TOLERANCE,
    );
  const mode =
    maxBy(regions, ({angle}) => sumBy(listAligned(angle), getWeight))?.angle ??
    0;
  const aligned = listAligned(mode);
  const offsetSum = sumBy(
    aligned,
    region => getWeight(region) * getOffset(region, mode),
  );
  return mode + (offsetSum / sumBy(aligned, getWeight) || 0);
}

function continuesRegion(left: TextRegion, right: TextRegion): boolean {
  const height = Math.max(left.height, right.height);
  const gap = right.x - right.width / 2 - (left.x + left.width / 2);
  return (
    gap < MAX_WORD_GAP * height &&
    Math.abs(left.y - right.y) < MAX_BASELINE_OFFSET * height &&
    Math.min(left.height, right.height) > MIN_HEIGHT_RATIO * height
  );
}

function joinRegions(left: TextRegion, right: TextRegion): TextRegion {
  const start = left.x - left.width / 2;
  const end = Math.max(left.x + left.width / 2, right.x + right.width / 2);
  return {
    x: (start + end) / 2,
    y: meanBy([left, right], ({y}) => y),
    width: end - start,
    height: Math.max(left.height, right.height),
    angle: 0,
  };
}

/** The detector breaks faded or widely spaced lines into words, and misses the letters between them. */
export function joinWords(regions: TextRegion[]): TextRegion[] {
  const phrases: TextRegion[] = [];
  const levelRegions = regions.filter(
    ({angle}) => Math.abs(angle) < MAX_TEXT_ANGLE,
  );
  for (const region of sortBy(levelRegions, [({x, width}) => x - width / 2])) {
    const phrase = phrases.find(other => continuesRegion(other, region));
    if (phrase) Object.assign(phrase, joinRegions(phrase, region));
    else phrases.push({...region});
  }
  return phrases;
}

export function areOverlapping(first: Bounds, second: Bounds): boolean {
  const overlapsAlong = (axis: 'x' | 'y', side: 'width' | 'height'): boolean =>
    (first[side] + second[side]) / 2 - Math.abs(first[axis] - second[axis]) >
    MIN_OVERLAP_RATIO * Math.min(first[side], second[side]);
  return overlapsAlong('x', 'width') && overlapsAlong('y', 'height');
}

/** True for type so tall that `removeBackground` hollows it out. */
export function isHeadline({width, height}: TextRegion): boolean {
  return height > 1.3 * BACKGROUND_WINDOW_PIXELS && width > height;
}

/** Takes each region that no region of an earlier list overlaps. */
export function combineRegions(...regionLists: TextRegion[][]): TextRegion[] {
  return regionLists.reduce((kept, regions) => [
    ...kept,
    ...regions.filter(
      region => !kept.some(other => areOverlapping(region, other)),
    ),
  ]);
}
