import {maxBy, sumBy} from 'es-toolkit';
import Papa from 'papaparse';
import {CsvImportError} from '../CsvImportError';
import {isDateText} from '../dates/parseDate';
import {matchExactHeader} from '../mapping/matchHeader';

export interface CsvRow {
  /** As a spreadsheet shows it: blank rows count, and a `sep=` line does not. */
  rowNumber: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 4_000;
const SEP_LINE_PATTERN = /^"?sep=(.)"?[,;\t ]*\n/i;

/**
 * Makes two hand-typed forms valid CSV: spaces around a quoted cell, and an
 * unquoted cell that starts with a quoted word, as in `"Weird Al" Yankovic`.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const quotedCell = `("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`;
  const unquotedCell = `("[^"\n${delimiter}]+"[^"\n${delimiter}][^\n${delimiter}]*)`;
  return text.replace(
    new RegExp(`(^|[${delimiter}]) *(?:${quotedCell}|${unquotedCell})`, 'gm'),
    (_match, prefix: string, quoted: string | undefined, unquoted: string) =>
      prefix + (quoted ?? `"${unquoted.replaceAll('"', '""')}"`),
  );
}

/**
 * Returns the delimiter that isolates the most headers and dates. Papa's own
 * guess counts cells, which title rows and ";" between artists mislead.
 */
function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
  function countRecognizedCells(delimiter: string): number {
    const {data} = Papa.parse<string[]>(normalizeQuotes(sample, delimiter), {
      delimiter,
    });
    return sumBy(data.filter(cells => cells.length > 1).flat(), cell =>
      Number(matchExactHeader(cell) !== null || isDateText(cell.trim())),
    );
  }
  return maxBy(DELIMITERS, countRecognizedCells) ?? ',';
}

/** Returns the rows that have content, with trimmed cells. */
export function parseCsvRows(fileText: string): CsvRow[] {
  // A DOS end-of-file mark can follow the last row.
  const text = fileText.replace(/\r{1,2}\n|\r/g, '\n').replaceAll('\x1a', '');
  const body = text.replace(SEP_LINE_PATTERN, '');
  const delimiter =
    DELIMITERS.find(
      candidate => candidate === SEP_LINE_PATTERN.exec(text)?.[1],
    ) ?? detectDelimiter(body);
  const {data, errors} = Papa.parse<string[]>(
    normalizeQuotes(body, delimiter),
    {
      delimiter,
      newline: '\n',
    },
  );
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new CsvImportError(
      'unclosed_quote',
      `Row ${rowNumber} opens a quote that it does not close`,
      {rowNumber},
    );
  }
  return data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cell => cell.trim()),
    }))
    .filter(row => row.cells.some(Boolean));
}
