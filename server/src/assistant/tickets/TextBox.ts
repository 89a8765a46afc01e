/** A run of text on an upright page. `x` and `y` are its centre, in any one unit. */
export interface TextBox {
  text: string;
  /** Other recognitions of the same pixels. */
  alternatives: string[];
  /** 0 to 1. Text that a file holds as characters has 1. */
  confidence: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Below this, a value from the text is highlighted. */
export const MIN_LEGIBLE_CONFIDENCE = 0.9;

const COLUMN_WIDTH = 10;

/** Lays out plain text: a row for each line, and a column for each tab. */
export function layOutText(text: string): TextBox[] {
  return text
    .split('\n')
    .filter(line => line.trim() !== '')
    .flatMap((line, rowIndex) =>
      line
        .trim()
        .split(/\s*\t\s*/)
        .map((cell, columnIndex) => ({
          text: cell,
          alternatives: [],
          confidence: 1,
          x: 2 * COLUMN_WIDTH * columnIndex,
          y: rowIndex,
          width: COLUMN_WIDTH,
          height: 1,
        })),
    );
}
