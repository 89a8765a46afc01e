import {range} from 'es-toolkit';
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

const LEVEL_CELL_COUNTS = [5, 4, 7, 8, 5, 6, 4];
const LEVEL_COLUMN_WIDTH = 17;
const LEVEL_ROW_HEIGHT = 11;
const HALF_WAVELENGTH = 42;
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

function drawSunset(palette: ArtworkPalette, x: number): ArtworkShape[] {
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
    {path: buildCirclePath([x, 59.6], 34.4), color: palette.light},
    {path: buildBandPath(66), color: palette.dark},
    {path: reflectionPaths.join(''), color: palette.primary, strokeWidth: 3.6},
  ];
}

function drawRecord(palette: ArtworkPalette, x: number): ArtworkShape[] {
  const center: Point = [x, 60];
  const groovePaths = range(4).map(index =>
    buildCirclePath(center, 28 + index * 6.2),
  );
  return [
    {path: buildBandPath(), color: palette.primary},
    {path: buildCirclePath([x + 16, 54.6], 54), color: palette.light},
    {path: buildCirclePath(center, 54), color: palette.dark},
    {path: groovePaths.join(''), color: palette.primary, strokeWidth: 0.7},
    {path: buildCirclePath(center, 19.4), color: palette.secondary},
    {path: buildCirclePath(center, 3.2), color: palette.dark},
  ];
}

function drawEye(palette: ArtworkPalette, x: number): ArtworkShape[] {
  const center: Point = [x, 52];
  const rayPaths = range(12).map(index =>
    buildPolygonPath([
      center,
      getPolarPoint(center, 200, index / 12),
      getPolarPoint(center, 200, index / 12 + 1 / 32),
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
    {path: buildCirclePath(center, 15.5), color: palette.dark},
    {path: buildCirclePath([x + 5.2, 46.8], 4), color: palette.light},
  ];
}

function buildWavePath(startX: number, y: number): string {
  const curves = range(10).map(index =>
    formatCommand(
      'Q',
      [startX + (index + 0.5) * HALF_WAVELENGTH, y + (index % 2 ? 19 : -19)],
      [startX + (index + 1) * HALF_WAVELENGTH, y],
    ),
  );
  return [
    formatCommand('M', [startX, y]),
    ...curves,
    formatCommand('L', [startX + curves.length * HALF_WAVELENGTH, 120]),
    formatCommand('L', [startX, 120]),
    'Z',
  ].join('');
}

function drawWaves(palette: ArtworkPalette, x: number): ArtworkShape[] {
  const {dark, primary, secondary, light} = palette;
  return [
    {path: buildBandPath(), color: dark},
    {path: buildCirclePath([x, 30], 16), color: light},
    ...[primary, secondary, light, primary].map((color, index) => ({
      path: buildWavePath(x - 197 + index * 7.6, 46 + index * 15),
      color,
    })),
  ];
}

/** Returns one bar for each column, `omittedCellCount` cells short of the column's top. */
function buildLevelBarsPath(x: number, omittedCellCount: number): string {
  const barPaths = range(-10, 10).map(index => {
    const cellCount =
      LEVEL_CELL_COUNTS[(x + index) % LEVEL_CELL_COUNTS.length] ?? 0;
    const left = x + index * LEVEL_COLUMN_WIDTH;
    const right = left + LEVEL_COLUMN_WIDTH - 3;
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

function drawLevels(palette: ArtworkPalette, x: number): ArtworkShape[] {
  const gapPaths = range(1, 9).map(index => {
    const y = CANVAS_HEIGHT - index * LEVEL_ROW_HEIGHT;
    return buildLinePath([0, y], [CANVAS_WIDTH, y]);
  });
  return [
    {path: buildBandPath(), color: palette.primary},
    {path: buildLevelBarsPath(x, 0), color: palette.light},
    {path: buildLevelBarsPath(x, 1), color: palette.secondary},
    {path: buildLevelBarsPath(x, 2), color: palette.dark},
    {path: gapPaths.join(''), color: palette.primary, strokeWidth: 2.6},
  ];
}

function buildBoltPath([centerX, centerY]: Point): string {
  return buildPolygonPath(
    BOLT_POINTS.map(([x, y]) => [centerX + x, centerY + y]),
  );
}

function drawBolt(palette: ArtworkPalette, x: number): ArtworkShape[] {
  const center: Point = [x, 52];
  return [
    {path: buildBandPath(), color: palette.dark},
    {path: buildStarPath(center, 14, 88, 56), color: palette.primary},
    {path: buildStarPath(center, 14, 46, 33), color: palette.secondary},
    {path: buildBoltPath([x + 4, 54.4]), color: palette.light},
    {path: buildBoltPath(center), color: palette.dark},
  ];
}

/** Each function returns shapes in painting order, with the subject centred on the whole number `x`. */
export const ARTWORK_FAMILIES = {
  sunset: drawSunset,
  record: drawRecord,
  eye: drawEye,
  waves: drawWaves,
  levels: drawLevels,
  bolt: drawBolt,
};

export type ArtworkFamily = keyof typeof ARTWORK_FAMILIES;
