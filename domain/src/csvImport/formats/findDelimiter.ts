import {maxBy} from 'es-toolkit';
import {isDateText} from '../dates/parseDate';
import {hasKnownHeaders} from '../table/findHeaderRow';
import {parseCsvLine} from './parseCsvRows';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 40;
const SAMPLE_LINE_LENGTH = 1_000;

/** A bullet, or the "at" or dash between the parts of a sentence. */
const LIST_SYNTAX_PATTERN = /^\s*([-*+•]|\d{1,3}[.)]) \D|\s(at|@|[-–—])\s/;

/** A program writes no space after a delimiter, so only a line that has one can be a sentence. */
function isTableRow(line: string, delimiter: string): boolean {
  const cells = parseCsvLine(line, delimiter);
  const isSentence =
    LIST_SYNTAX_PATTERN.test(line) &&
    cells.slice(1).every(cell => cell.startsWith(' '));
  return (
    cells.length > (LIST_SYNTAX_PATTERN.test(line) ? 2 : 1) &&
    !isSentence &&
    cells.some(cell => isDateText(cell.trim()))
  );
}

/**
 * Returns the delimiter that isolates headers, or else most lines' dates, or
 * undefined if `lines` are no table. Papa's own guess counts cells, which title
 * rows and ";" between artists mislead, and it takes any list for a table.
 */
export function findDelimiter(lines: string[]): string | undefined {
  const firstIndex = lines.findIndex(line => /[^\s,;]/.test(line));
  const sampleLines = lines
    .slice(firstIndex, firstIndex + SAMPLE_LINE_COUNT)
    .map(line => line.slice(0, SAMPLE_LINE_LENGTH));
  const headerDelimiter = DELIMITERS.find(delimiter =>
    sampleLines.some(line => hasKnownHeaders(parseCsvLine(line, delimiter))),
  );
  if (headerDelimiter) return headerDelimiter;

  const countRows = (delimiter: string): number =>
    sampleLines.filter(line => isTableRow(line, delimiter)).length;
  const delimiter = maxBy(DELIMITERS, countRows) ?? ',';
  const numericLineCount = sampleLines.filter(line => /\d/.test(line)).length;
  return countRows(delimiter) > numericLineCount / 3 ? delimiter : undefined;
}
