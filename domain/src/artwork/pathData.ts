import {range, round} from 'es-toolkit';

export type Point = [x: number, y: number];

/** The distance of a control point, in radii, that makes a cubic curve a quarter circle. */
const CIRCLE_CONTROL_RATIO = 0.5523;

/** These absolute commands and `Z` are all that ios/SharedViews/PosterBackground.swift reads. */
export function formatCommand(
  command: 'M' | 'L' | 'Q' | 'C',
  ...points: Point[]
): string {
  return (
    command + points.map(([x, y]) => `${round(x, 1)} ${round(y, 1)}`).join(' ')
  );
}

export function buildLinePath(start: Point, end: Point): string {
  return formatCommand('M', start) + formatCommand('L', end);
}

export function buildPolygonPath(points: Point[]): string {
  const commands = points.map((point, index) =>
    formatCommand(index === 0 ? 'M' : 'L', point),
  );
  return `${commands.join('')}Z`;
}

export function buildCirclePath([x, y]: Point, radius: number): string {
  const control = radius * CIRCLE_CONTROL_RATIO;
  const [left, right, top, bottom] = [
    x - radius,
    x + radius,
    y - radius,
    y + radius,
  ];
  return [
    formatCommand('M', [left, y]),
    formatCommand('C', [left, y - control], [x - control, top], [x, top]),
    formatCommand('C', [x + control, top], [right, y - control], [right, y]),
    formatCommand(
      'C',
      [right, y + control],
      [x + control, bottom],
      [x, bottom],
    ),
    formatCommand('C', [x - control, bottom], [left, y + control], [left, y]),
    'Z',
  ].join('');
}

/** `turns` is the angle in whole turns, clockwise from the x axis. */
export function getPolarPoint(
  [x, y]: Point,
  radius: number,
  turns: number,
): Point {
  const angle = 2 * Math.PI * turns;
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

/** The first tip points up. */
export function buildStarPath(
  center: Point,
  tipCount: number,
  outerRadius: number,
  innerRadius: number,
): string {
  return buildPolygonPath(
    range(2 * tipCount).map(index =>
      getPolarPoint(
        center,
        index % 2 === 0 ? outerRadius : innerRadius,
        index / (2 * tipCount) - 0.25,
      ),
    ),
  );
}
