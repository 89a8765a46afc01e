import {MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT} from '../../limits';
import {CsvImportError} from '../CsvImportError';

export interface CsvRow {
  /** As a spreadsheet or text editor shows it: blank rows count, and a `sep=` line does not. */
  rowNumber: number;
  cells: string[];
}

/** The rows of a concert log in any format, or of one sheet of a workbook. */
export interface LogSheet {
  /** The rows that have content, with trimmed cells. */
  rows: CsvRow[];
  /** Only a workbook's sheet has one. */
  name?: string;
  /** Set where the format names the columns, so that no row is a header. */
  headers?: string[];
  /** True if the position of the values decided `headers`. */
  hasGuessedHeaders?: boolean;
  /** The headings that are not among `rows`. */
  titleRowNumbers?: number[];
}

const MAX_COLUMN_COUNT = 256;

export function toCsvRows(cellsByRow: string[][]): CsvRow[] {
  return cellsByRow
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cell => cell.trim()),
    }))
    .filter(row => row.cells.some(Boolean));
}

export function assertSizeLimit(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new CsvImportError(
      'file_too_large',
      `The file exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}: split it`,
    );
  }
}

export function assertColumnLimit(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new CsvImportError(
      'too_many_columns',
      `columnCount ${columnCount} exceeds MAX_COLUMN_COUNT ${MAX_COLUMN_COUNT}`,
    );
  }
}

export function assertRowLimit(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new CsvImportError(
      'too_many_rows',
      `rowCount ${rowCount} exceeds MAX_IMPORT_ROW_COUNT ${MAX_IMPORT_ROW_COUNT}: split the file`,
    );
  }
}

export interface NamedCellRow {
  rowNumber: number;
  cellsByHeader: Map<string, string>;
}

/** Returns a sheet with a column for each header that has a value in some row. */
export function buildNamedSheet(rows: NamedCellRow[]): LogSheet {
  const hasValueByHeader = new Map<string, boolean>();
  for (const {cellsByHeader} of rows) {
    for (const [header, cell] of cellsByHeader)
      hasValueByHeader.set(header, hasValueByHeader.get(header) || cell !== '');
  }
  const headers = [...hasValueByHeader.keys()].filter(header =>
    hasValueByHeader.get(header),
  );
  assertColumnLimit(headers.length);
  return {
    headers,
    rows: rows.map(({rowNumber, cellsByHeader}) => ({
      rowNumber,
      cells: headers.map(header => cellsByHeader.get(header)?.trim() ?? ''),
    })),
  };
}
