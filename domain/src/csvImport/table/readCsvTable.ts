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
import {cleanCell, cleanRows} from './cleanRows';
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
  /** The non-blank cells of each column. */
  valuesByColumn: string[][];
  /** The titles above the header, and repeats of the header. */
  titleRowNumbers: number[];
  /** True for the app's own export, whose values need no interpretation. */
  isDiaryExport: boolean;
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
  const cleanedRows = isDiaryExport
    ? rows.map(row => ({...row, cells: row.cells.map(unescapeFormula)}))
    : cleanRows(rows);
  return {
    hasHeader: headerCells !== undefined,
    headers,
    hasGuessedHeaders: sheet.hasGuessedHeaders ?? false,
    expectedCellCount: headerCells?.length ?? columnCount,
    rows: cleanedRows,
    valuesByColumn: headers.map((_header, index) =>
      cleanedRows.map(row => row.cells[index] ?? '').filter(Boolean),
    ),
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
  return table.valuesByColumn[columnIndex] ?? [];
}
