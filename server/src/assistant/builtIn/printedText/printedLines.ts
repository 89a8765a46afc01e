import {meanBy, minBy, sortBy} from 'es-toolkit';
import {MIN_LEGIBLE_CONFIDENCE, type TextBox} from '../../tickets/TextBox';
import {FIELD_LABEL_PATTERN, removeAccents} from './ticketVocabulary';

export interface PrintedLine extends TextBox {
  /** Lines side by side share a row. */
  rowIndex: number;
}

/** Longer text is prose, and the limit bounds the work of every pattern. */
const MAX_LINE_LENGTH = 300;
const MAX_LINE_COUNT = 600;

export function isLegible({confidence}: TextBox): boolean {
  return confidence >= MIN_LEGIBLE_CONFIDENCE;
}

/** False for text that the file holds as characters. */
export function isRecognized({confidence}: TextBox): boolean {
  return confidence < 1;
}

export function sharesColumn(first: TextBox, second: TextBox): boolean {
  return Math.abs(first.x - second.x) < Math.max(first.width, second.width) / 2;
}

/** Returns the line directly below `line` in its column. `lines` is in reading order. */
export function findLineBelow(
  line: PrintedLine,
  lines: PrintedLine[],
): PrintedLine | undefined {
  const below = lines.find(
    other => other.rowIndex > line.rowIndex && sharesColumn(line, other),
  );
  return below && below.y - line.y < 2 * (line.height + below.height)
    ? below
    : undefined;
}

function assignRows(boxes: TextBox[]): PrintedLine[] {
  const rows: TextBox[][] = [];
  for (const box of sortBy(boxes, ['y'])) {
    const row = rows.at(-1) ?? [];
    const rowHeight = Math.min(
      box.height,
      meanBy(row, ({height}) => height),
    );
    if (box.y - meanBy(row, ({y}) => y) < rowHeight / 2) row.push(box);
    else rows.push([box]);
  }
  return rows.flatMap((row, rowIndex) =>
    sortBy(row, ['x']).map(box => ({...box, rowIndex})),
  );
}

function isFieldLabel({text}: TextBox): boolean {
  return FIELD_LABEL_PATTERN.test(removeAccents(text));
}

/** A label's value stands to its right or, under a row of labels, below it. */
function findFieldValue(
  label: PrintedLine,
  lines: PrintedLine[],
): PrintedLine | undefined {
  const row = lines.filter(({rowIndex}) => rowIndex === label.rowIndex);
  const candidates = [row[row.indexOf(label) + 1], findLineBelow(label, lines)]
    .filter(line => line !== undefined)
    .filter(line => !isFieldLabel(line));
  // On a photographed stub, the next box in the row can belong to another column.
  return isRecognized(label) && !label.text.endsWith(':')
    ? minBy(candidates, ({x, y}) => Math.hypot(x - label.x, y - label.y))
    : candidates[0];
}

/** Dirt between and after capitals is recognised as punctuation or a small letter. */
function removeNoiseWords(text: string): string {
  return text.replace(/_|(?<= )[:.~](?=[A-Z ])|(?<=[A-Z]{3}) [b-z]$/g, ' ');
}

function cleanText(text: string): string {
  return text
    .normalize('NFKC')
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[‘’`´]/g, "'")
    .replace(/[\p{Cf}\p{Extended_Pictographic}]|\ufe0f/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the lines in reading order, with each label and its value as one line: "Venue: Paradiso". */
export function toPrintedLines(boxes: TextBox[]): PrintedLine[] {
  const lines = assignRows(
    boxes.slice(0, MAX_LINE_COUNT).map(box => ({
      ...box,
      text: cleanText(
        isRecognized(box) ? removeNoiseWords(box.text) : box.text,
      ),
    })),
  );
  const labelsByValue = new Map<PrintedLine, PrintedLine>();
  for (const label of lines.filter(isFieldLabel)) {
    const value = findFieldValue(label, lines);
    if (value && !labelsByValue.has(value)) labelsByValue.set(value, label);
  }
  return lines
    .filter(line => !isFieldLabel(line))
    .map(line => {
      const label = labelsByValue.get(line)?.text.replace(/[ :.]+$/, '');
      return label ? {...line, text: `${label}: ${line.text}`} : line;
    });
}
