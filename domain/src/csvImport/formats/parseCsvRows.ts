import Papa from 'papaparse';
import {CsvImportError} from '../CsvImportError';
import {toCsvRows, type CsvRow} from './logSheet';

const WIDTH_SAMPLE_LINE_COUNT = 10;

export function parseCsvLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, {delimiter, newline: '\n'}).data[0] ?? [];
}

/**
 * Replaces each cell that is a lone `"` with the ditto sign. Two such cells are
 * valid CSV that quotes the rows between them, so a line's cell count decides.
 */
function escapeDittoMarks(lines: string[], delimiter: string): string[] {
  const pattern = new RegExp(
    `(^|[${delimiter}]) *" *(?=[${delimiter}]|$)`,
    'g',
  );
  const hasLoneQuote = (line: string): boolean =>
    line.includes('"') && line.search(pattern) !== -1;
  const countCells = (line: string): number =>
    parseCsvLine(line.replace(pattern, '$1〃'), delimiter).length;
  const columnCount = Math.max(
    ...lines
      .slice(0, WIDTH_SAMPLE_LINE_COUNT)
      .filter(line => !hasLoneQuote(line))
      .map(countCells),
  );
  return lines.map((line, index) => {
    if (!hasLoneQuote(line) || countCells(line) !== columnCount) return line;
    const {data, errors} = Papa.parse<string[]>(line, {delimiter});
    const isCompleteRow =
      errors.length === 0 && data[0]?.length === columnCount;
    const nextLine = lines[index + 1];
    const opensMultilineCell =
      errors.length > 0 && nextLine && countCells(nextLine) !== columnCount;
    return isCompleteRow || opensMultilineCell
      ? line
      : line.replace(pattern, '$1〃');
  });
}

/**
 * Makes two hand-typed forms valid CSV: spaces before a quoted cell, and an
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

export function parseCsvRows(lines: string[], delimiter: string): CsvRow[] {
  const {data, errors} = Papa.parse<string[]>(
    normalizeQuotes(escapeDittoMarks(lines, delimiter).join('\n'), delimiter),
    {delimiter, newline: '\n'},
  );
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new CsvImportError(
      'unclosed_quote',
      `Row ${rowNumber} opens a quote that it does not close`,
      {rowNumber},
    );
  }
  return toCsvRows(data);
}
