import {minBy, range, sumBy} from 'es-toolkit';

export const STUB_GAP = 14;
export const STUB_HEIGHTS = {
  poster: 176,
  boxOffice: 124,
  roll: 104,
  pass: 196,
  scan: 132,
};

/** A longer title fits only a poster, in smaller type. */
export const MAX_TICKET_TITLE_LENGTH = 20;

export type StubKind = keyof typeof STUB_HEIGHTS;

export interface StubFrame {
  kind: StubKind;
  columnIndex: number;
  top: number;
  height: number;
}

const PRINTED_KINDS: StubKind[] = [
  'poster',
  'roll',
  'boxOffice',
  'boxOffice',
  'poster',
  'roll',
  'poster',
  'boxOffice',
];

/** Artwork takes most of the spare height, since text would only gain margins. */
const STRETCH_WEIGHTS: Record<StubKind, number> = {
  poster: 6,
  pass: 3,
  scan: 2,
  boxOffice: 1,
  roll: 1,
};

function getColumnHeight(column: StubFrame[]): number {
  return sumBy(column, frame => frame.height + STUB_GAP);
}

function stackFrames(column: StubFrame[], spareHeight: number): void {
  const totalWeight = sumBy(column, frame => STRETCH_WEIGHTS[frame.kind]);
  let top = 0;
  for (const frame of column) {
    frame.top = top;
    frame.height += (spareHeight * STRETCH_WEIGHTS[frame.kind]) / totalWeight;
    top += frame.height + STUB_GAP;
  }
}

/**
 * Puts each stub in the shortest column. An undefined item of `fixedKinds` takes
 * a printed kind. With `hasLevelEnd` the columns stretch to one height, so that
 * the next block continues the wall without a gap.
 */
export function layOutStubs(
  fixedKinds: (StubKind | undefined)[],
  {columnCount, hasLevelEnd}: {columnCount: number; hasLevelEnd: boolean},
): {frames: StubFrame[]; height: number} {
  const columns = range(columnCount).map((): StubFrame[] => []);
  const frames = fixedKinds.map((fixedKind, index) => {
    const kind =
      fixedKind ?? PRINTED_KINDS[index % PRINTED_KINDS.length] ?? 'poster';
    const column = minBy(columns, getColumnHeight) ?? [];
    const frame = {
      kind,
      columnIndex: columns.indexOf(column),
      top: 0,
      height: STUB_HEIGHTS[kind],
    };
    column.push(frame);
    return frame;
  });
  const height = Math.max(...columns.map(getColumnHeight));
  for (const column of columns)
    stackFrames(column, hasLevelEnd ? height - getColumnHeight(column) : 0);
  return {frames, height};
}
