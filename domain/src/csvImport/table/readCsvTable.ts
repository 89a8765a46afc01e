import {decodeHTMLStrict} from 'entities/decode';
import {compact, dropRightWhile, partition, range} from 'es-toolkit';
import {unescapeFormula} from '../../csvExport/formatCsv';
import {DIARY_CSV_HEADERS} from '../../csvExport/formatDiaryCsv';
import {MAX_IMPORT_ROW_COUNT} from '../../limits';
import {CsvImportError} from '../CsvImportError';
import {findHeaderRow} from './findHeaderRow';
import {parseCsvRows, type CsvRow} from './parseCsvRows';

export interface CsvTable {
  hasHeader: boolean;
  /** One for each column. A column without a name has a blank one. */
  headers: string[];
  /** The number of cells in the header row. A longer row may have a stray delimiter. */
  expectedCellCount: number;
  rows: CsvRow[];
  /** The titles above the header, and repeats of the header. */
  titleRowNumbers: number[];
  /** True for the app's own export, whose values need no interpretation. */
  isDiaryExport: boolean;
}

const MAX_COLUMN_COUNT = 256;

function cleanCell(cell: string): string {
  if (!/['&=\u00a0\u200b\ufeff]| {2}/.test(cell)) return cell;
  return decodeHTMLStrict(unescapeFormula(cell))
    .replace(/^="(.*)"$/, '$1')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[ \u00a0]+/g, ' ')
    .trim();
}

function countColumns(rows: CsvRow[]): number {
  const columnCount = Math.max(
    ...rows.map(row => dropRightWhile(row.cells, cell => cell === '').length),
  );
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new CsvImportError(
      'too_many_columns',
      `columnCount ${columnCount} exceeds MAX_COLUMN_COUNT ${MAX_COLUMN_COUNT}`,
    );
  }
  return columnCount;
}

function assertRowCount(rowCount: number): void {
  if (rowCount === 0)
    throw new CsvImportError('empty_file', 'The file has no data rows');
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new CsvImportError(
      'too_many_rows',
      `rowCount ${rowCount} exceeds MAX_IMPORT_ROW_COUNT ${MAX_IMPORT_ROW_COUNT}: split the file`,
    );
  }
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
export function readCsvTable(text: string, hasHeader?: boolean): CsvTable {
  if (text.includes('\0'))
    throw new CsvImportError(
      'unreadable_file',
      'The file contains NUL, so it is not text: save it as UTF-8 CSV',
    );

  const allRows = parseCsvRows(text);
  const headerRow = chooseHeaderRow(allRows, hasHeader);
  const [titleRows, rows] = partition(
    allRows.filter(row => row !== headerRow),
    row => isTitleRow(row, headerRow),
  );
  assertRowCount(rows.length);

  const columnCount = countColumns(compact([headerRow, ...rows]));
  const headers = range(columnCount).map(index =>
    cleanCell(headerRow?.cells[index] ?? ''),
  );
  const isDiaryExport = DIARY_CSV_HEADERS.every(header =>
    headers.includes(header),
  );
  return {
    hasHeader: headerRow !== undefined,
    headers,
    expectedCellCount: headerRow?.cells.length ?? columnCount,
    rows: rows.map(({rowNumber, cells}) => ({
      rowNumber,
      cells: cells.map(isDiaryExport ? unescapeFormula : cleanCell),
    })),
    titleRowNumbers: titleRows.map(row => row.rowNumber),
    isDiaryExport,
  };
}

/** Returns the column's non-blank cells. */
export function getColumnValues(
  table: CsvTable,
  columnIndex: number,
): string[] {
  return compact(table.rows.map(row => row.cells[columnIndex]));
}
