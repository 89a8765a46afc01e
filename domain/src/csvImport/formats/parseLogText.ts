import {CsvImportError} from '../CsvImportError';
import {findDelimiter} from './findDelimiter';
import {isJsonText, parseJsonLog} from './json/parseJsonLog';
import {hasMarkdownTable, parseMarkdownTable} from './list/parseMarkdownTable';
import {parseTextList} from './list/parseTextList';
import {assertRowLimit, assertSizeLimit, type LogSheet} from './logSheet';
import {parseCsvRows} from './parseCsvRows';

/** Twice the longest row that a diary can export. */
const MAX_LINE_LENGTH = 250_000;
/** Far above the row limit, since a cell can have line breaks. */
const MAX_LINE_COUNT = 200_000;
/** Text that was copied from a chat or a wiki can be inside a Markdown code fence. */
const CODE_FENCE_PATTERN = /^```\w*(?=\n)|\n```\s*$/g;
const SEP_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t ]*\n/i;

function assertLineLimits(lines: string[]): void {
  if (lines.length > MAX_LINE_COUNT) assertRowLimit(lines.length);
  const index = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
  if (index !== -1) {
    throw new CsvImportError(
      'too_many_columns',
      `Line ${index + 1} exceeds MAX_LINE_LENGTH ${MAX_LINE_LENGTH}: give each concert its own row`,
    );
  }
}

/** Parses CSV, JSON, a Markdown table, or a list with one concert on each line. */
export function parseLogText(fileText: string): LogSheet {
  assertSizeLimit(fileText.length);
  if (fileText.includes('\0')) {
    throw new CsvImportError(
      'unreadable_file',
      'The file contains NUL, so it is not text: save it as UTF-8 CSV',
    );
  }
  // A DOS end-of-file mark can follow the last row.
  const text = fileText
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replaceAll('\x1a', '')
    .replace(CODE_FENCE_PATTERN, '');
  const jsonText = text.replace(/^(\s*\/\/.*\n)+/, '');
  if (isJsonText(jsonText)) return parseJsonLog(jsonText);

  const lines = text.split('\n');
  assertLineLimits(lines);
  const statedDelimiter = SEP_LINE_PATTERN.exec(text)?.[1];
  if (statedDelimiter)
    return {rows: parseCsvRows(lines.slice(1), statedDelimiter)};
  if (hasMarkdownTable(lines)) return parseMarkdownTable(lines);
  const delimiter = findDelimiter(lines);
  return delimiter
    ? {rows: parseCsvRows(lines, delimiter)}
    : parseTextList(lines);
}
