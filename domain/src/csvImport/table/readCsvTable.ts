import {decodeHTMLStrict} from 'entities/decode';
import {partition, range} from 'es-toolkit';
import {unescapeFormula} from '../../csvExport/formatCsv';
import {DIARY_CSV_HEADERS} from '../../csvExport/formatDiaryCsv';
import {CsvImportError} from '../CsvImportError';
import {
  assertColumnLimit,
  assertRowLimit,
  type CsvRow,
  type LogSheet,
} from '../formats/logSheet';
import {findHeaderRow} from './findHeaderRow';

export interface CsvTable {
  hasHeader: boolean;
  /** One for each column. A column without a name has a blank one. */
  headers: string[];
  /** True if the position of the values decided `headers`. */
  hasGuessedHeaders: boolean;
  /** The number of cells in the header row. A longer row may have a stray delimiter. */
  expectedCellCount: number;
  rows: CsvRow[];
  /** The titles above the header, and repeats of the header. */
  titleRowNumbers: number[];
  /** True for the app's own export, whose values need no interpretation. */
  isDiaryExport: boolean;
}

const DITTO_PATTERN =
  /^(-? ?(["“”„〃″]{1,2}|''|’’) ?-?|ditto|idem|same as above)$/i;
/** Most rows have none of these, and need no work on their cells. */
const UNCLEAN_TEXT_PATTERN =
  /['’"“”„〃″&=\u00a0\u200b\ufeff]|[\u0300-\u036f]| {2}|ditto|idem|same as/i;

function cleanCell(cell: string): string {
  if (!UNCLEAN_TEXT_PATTERN.test(cell)) return cell;
  return decodeHTMLStrict(unescapeFormula(cell))
    .normalize()
    .replace(/^="(.*)"$/, '$1')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[ \u00a0]+/g, ' ')
    .trim();
}

/** Cleans each cell, and gives a ditto mark the value above it. */
function cleanRows(rows: CsvRow[]): CsvRow[] {
  let previousCells: string[] = [];
  return rows.map(({rowNumber, cells}) => {
    previousCells = UNCLEAN_TEXT_PATTERN.test(cells.join())
      ? cells.map((cell, index) =>
          DITTO_PATTERN.test(cell)
            ? (previousCells[index] ?? '')
            : cleanCell(cell),
        )
      : cells;
    return {rowNumber, cells: previousCells};
  });
}

/** Ignores the blank cells at the end of a row. */
function countColumns(rows: CsvRow[]): number {
  let columnCount = 0;
  for (const {cells} of rows) {
    for (let index = columnCount; index < cells.length; index++)
      if (cells[index] !== '') columnCount = index + 1;
  }
  return columnCount;
}

function chooseHeaderRow(
  rows: CsvRow[],
  hasHeader?: boolean,
): CsvRow | undefined {
  if (hasHeader === false) return undefined;
  return findHeaderRow(rows) ?? (hasHeader ? rows[0] : undefined);
}

function isTitleRow(row: CsvRow, headerRow: CsvRow | undefined): boolean {
  return (
    headerRow !== undefined &&
    (row.rowNumber < headerRow.rowNumber ||
      row.cells.every((cell, index) => cell === headerRow.cells[index]))
  );
}

/** `hasHeader` overrides the detection of the header row. */
export function readCsvTable(sheet: LogSheet, hasHeader?: boolean): CsvTable {
  const columnCount = countColumns(sheet.rows);
  assertColumnLimit(columnCount);
  const headerRow = sheet.headers
    ? undefined
    : chooseHeaderRow(sheet.rows, hasHeader);
  const [titleRows, rows] = partition(
    sheet.rows.filter(row => row !== headerRow),
    row => isTitleRow(row, headerRow),
  );
  if (rows.length === 0)
    throw new CsvImportError('empty_file', 'The file has no data rows');
  assertRowLimit(rows.length);

  const headerCells = sheet.headers ?? headerRow?.cells;
  const headers = range(columnCount).map(index =>
    cleanCell(headerCells?.[index] ?? ''),
  );
  const isDiaryExport = DIARY_CSV_HEADERS.every(header =>
    headers.includes(header),
  );
  return {
    hasHeader: headerCells !== undefined,
    headers,
    hasGuessedHeaders: sheet.hasGuessedHeaders ?? false,
    expectedCellCount: headerCells?.length ?? columnCount,
    rows: isDiaryExport
      ? rows.map(row => ({...row, cells: row.cells.map(unescapeFormula)}))
      : cleanRows(rows),
    titleRowNumbers: titleRows
      .map(row => row.rowNumber)
      .concat(sheet.titleRowNumbers ?? [])
      .sort((left, right) => left - right),
    isDiaryExport,
  };
}

/** Returns the column's non-blank cells. */
export function getColumnValues(
  table: CsvTable,
  columnIndex: number,
): string[] {
  return table.rows.map(row => row.cells[columnIndex] ?? '').filter(Boolean);
}
