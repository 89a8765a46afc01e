import {range, without} from 'es-toolkit';
import type {ArtworkPalette} from './palettes';
import {
  buildCirclePath,
  buildLinePath,
  buildPolygonPath,
  buildStarPath,
  formatCommand,
  getPolarPoint,
  type Point,
} from './pathData';

/** The subject fills the middle square, and a frame crops the canvas around its centre. */
export const ARTWORK_VIEW_BOX = '0 0 300 100';
export const CANVAS_WIDTH = 300;
const CANVAS_HEIGHT = 100;

export interface ArtworkShape {
  path: string;
  color: string;
  /** Makes the fill a vertical gradient from `color` to this colour. */
  bottomColor?: string;
  /** Strokes the path with round ends in place of filling it. */
  strokeWidth?: number;
}

/** Selects one of a family's compositions. */
export const ARTWORK_VARIANTS = [0, 1, 2] as const;
type ArtworkVariant = (typeof ARTWORK_VARIANTS)[number];

export interface DrawingOptions {
  palette: ArtworkPalette;
  /** The centre of the subject, a whole number. */
  x: number;
  variant: ArtworkVariant;
}

const SUNS = [
  {y: 59.6, radius: 34.4},
  {y: 33, radius: 19},
  {y: 72, radius: 28},
] as const;
const RECORD_COLORS = [
  {disc: 'dark', shadow: 'light', label: 'secondary'},
  {disc: 'light', shadow: 'dark', label: 'secondary'},
  {disc: 'secondary', shadow: 'dark', label: 'light'},
] as const;
const EYES = [
  {rayCount: 12, pupilOffsetX: 0},
  {rayCount: 6, pupilOffsetX: -11},
  {rayCount: 20, pupilOffsetX: 11},
] as const;
const WAVES = [
  {halfWavelength: 42, sky: 'dark', sun: 'light'},
  {halfWavelength: 28, sky: 'secondary', sun: 'light'},
  {halfWavelength: 66, sky: 'light', sun: 'secondary'},
] as const;
const LEVELS = [
  {columnWidth: 17, bar: 'dark', peak: 'light'},
  {columnWidth: 28, bar: 'dark', peak: 'light'},
  {columnWidth: 21, bar: 'light', peak: 'dark'},
] as const;
const BOLTS = [
  {tipCount: 14, innerRadius: 33, bolt: 'dark', shadow: 'light'},
  {tipCount: 8, innerRadius: 26, bolt: 'light', shadow: 'dark'},
  {tipCount: 28, innerRadius: 41, bolt: 'dark', shadow: 'light'},
] as const;

const LEVEL_CELL_COUNTS = [5, 4, 7, 8, 5, 6, 4];
const LEVEL_ROW_HEIGHT = 11;
const BOLT_POINTS: Point[] = [
  [11.4, -42.8],
  [-24.5, 3.7],
  [-5.3, 6.4],
  [-18.3, 41.9],
  [26, -7.9],
  [5.9, -10.7],
  [27, -40.6],
];

function buildBandPath(top = 0, bottom = CANVAS_HEIGHT): string {
  return buildPolygonPath([
    [0, top],
    [CANVAS_WIDTH, top],
    [CANVAS_WIDTH, bottom],
    [0, bottom],
  ]);
}

function drawSunset({palette, x, variant}: DrawingOptions): ArtworkShape[] {
  const sun = SUNS[variant];
  const reflectionPaths = range(4).map(index => {
    const halfWidth = 40 - index * 9.6;
    const y = 71.5 + index * 7.5;
    return buildLinePath([x - halfWidth, y], [x + halfWidth, y]);
  });
  return [
    {
      path: buildBandPath(0, 67),
      color: palette.primary,
      bottomColor: palette.secondary,
    },
    {path: buildCirclePath([x, sun.y], sun.radius), color: palette.light},
    {path: buildBandPath(66), color: palette.dark},
    {path: reflectionPaths.join(''), color: palette.primary, strokeWidth: 3.6},
  ];
}

function drawRecord({palette, x, variant}: DrawingOptions): ArtworkShape[] {
  const {disc, shadow, label} = RECORD_COLORS[variant];
  const center: Point = [x - 2, 52];
  const groovePaths = range(3).map(index =>
    buildCirclePath(center, 21 + index * 5.5),
  );
  const ringPaths = range(3).map(index =>
    buildCirclePath(center, 88 + index * 26),
  );
  return [
    {path: buildBandPath(), color: palette.primary},
    {path: ringPaths.join(''), color: palette.secondary, strokeWidth: 10},
    {path: buildCirclePath([x + 3, 49], 38), color: palette[shadow]},
    {path: buildCirclePath(center, 38), color: palette[disc]},
    {path: groovePaths.join(''), color: palette.primary, strokeWidth: 0.7},
    {path: buildCirclePath(center, 14), color: palette[label]},
    {path: buildCirclePath(center, 2.8), color: palette.dark},
  ];
}

function drawEye({palette, x, variant}: DrawingOptions): ArtworkShape[] {
  const {rayCount, pupilOffsetX} = EYES[variant];
  const center: Point = [x, 52];
  const pupilX = x + pupilOffsetX;
  const rayPaths = range(rayCount).map(index =>
    buildPolygonPath([
      center,
      getPolarPoint(center, 200, index / rayCount),
      getPolarPoint(center, 200, (index + 0.375) / rayCount),
    ]),
  );
  const lidPath = [
    formatCommand('M', [x - 37, 52]),
    formatCommand('Q', [x, 9], [x + 37, 52]),
    formatCommand('Q', [x, 95], [x - 37, 52]),
    'Z',
  ].join('');
  return [
    {path: buildBandPath(), color: palette.primary},
    {path: rayPaths.join(''), color: palette.secondary},
    {path: lidPath, color: palette.light},
    {path: lidPath, color: palette.dark, strokeWidth: 4.8},
    {path: buildCirclePath([pupilX, 52], 15.5), color: palette.dark},
    {path: buildCirclePath([pupilX + 5.2, 46.8], 4), color: palette.light},
  ];
}

function buildWavePath([startX, y]: Point, halfWavelength: number): string {
  const curveCount = Math.ceil((CANVAS_WIDTH - startX) / halfWavelength);
  const curves = range(curveCount).map(index =>
    formatCommand(
      'Q',
      [startX + (index + 0.5) * halfWavelength, y + (index % 2 ? 19 : -19)],
      [startX + (index + 1) * halfWavelength, y],
    ),
  );
  return [
    formatCommand('M', [startX, y]),
    ...curves,
    formatCommand('L', [startX + curveCount * halfWavelength, 120]),
    formatCommand('L', [startX, 120]),
    'Z',
  ].join('');
}

function drawWaves({palette, x, variant}: DrawingOptions): ArtworkShape[] {
  const {halfWavelength, sky, sun} = WAVES[variant];
  const {dark, primary, secondary, light} = palette;
  const waveColors = without([primary, dark, secondary, light], palette[sky]);
  return [
    {path: buildBandPath(), color: palette[sky]},
    {path: buildCirclePath([x, 30], 16), color: palette[sun]},
    ...[...waveColors, primary].map((color, index) => ({
      path: buildWavePath(
        [x - 197 + index * 7.6, 46 + index * 15],
        halfWavelength,
      ),
      color,
    })),
  ];
}

/** Returns one bar for each column, `omittedCellCount` cells short of the column's top. */
function buildLevelBarsPath(
  x: number,
  columnWidth: number,
  omittedCellCount: number,
): string {
  const barPaths = range(-10, 10).map(index => {
    const cellCount =
      LEVEL_CELL_COUNTS[(x + index) % LEVEL_CELL_COUNTS.length] ?? 0;
    const left = x + index * columnWidth;
    const right = left + columnWidth - 3;
    const top =
      CANVAS_HEIGHT - (cellCount - omittedCellCount) * LEVEL_ROW_HEIGHT;
    return buildPolygonPath([
      [left, top],
      [right, top],
      [right, CANVAS_HEIGHT],
      [left, CANVAS_HEIGHT],
    ]);
  });
  return barPaths.join('');
}

function drawLevels({palette, x, variant}: DrawingOptions): ArtworkShape[] {
  const {columnWidth, bar, peak} = LEVELS[variant];
  const gapPaths = range(1, 9).map(index => {
    const y = CANVAS_HEIGHT - index * LEVEL_ROW_HEIGHT;
    return buildLinePath([0, y], [CANVAS_WIDTH, y]);
  });
  return [
    {path: buildBandPath(), color: palette.primary},
    {path: buildLevelBarsPath(x, columnWidth, 0), color: palette[peak]},
    {path: buildLevelBarsPath(x, columnWidth, 1), color: palette.secondary},
    {path: buildLevelBarsPath(x, columnWidth, 2), color: palette[bar]},
    {path: gapPaths.join(''), color: palette.primary, strokeWidth: 2.6},
  ];
}

function buildBoltPath([centerX, centerY]: Point): string {
  return buildPolygonPath(
    BOLT_POINTS.map(([x, y]) => [centerX + x, centerY + y]),
  );
}

function drawBolt({palette, x, variant}: DrawingOptions): ArtworkShape[] {
  const {tipCount, innerRadius, bolt, shadow} = BOLTS[variant];
  const center: Point = [x, 52];
  return [
    {path: buildBandPath(), color: palette.dark},
    // Covers the middle square, since dark corners would notch a thumbnail on a dark card.
    {path: buildStarPath(center, 14, 118, 78), color: palette.primary},
    {
      path: buildStarPath(center, tipCount, 46, innerRadius),
      color: palette.secondary,
    },
    {path: buildBoltPath([x + 4, 54.4]), color: palette[shadow]},
    {path: buildBoltPath(center), color: palette[bolt]},
  ];
}

/** Each function returns shapes in painting order. */
export const ARTWORK_FAMILIES = {
  sunset: drawSunset,
  record: drawRecord,
  eye: drawEye,
  waves: drawWaves,
  levels: drawLevels,
  bolt: drawBolt,
};

export type ArtworkFamily = keyof typeof ARTWORK_FAMILIES;
