import {formatCsv} from '../csvExport/formatCsv';
import type {SkippedRow, SkipReason} from './plan/planImport';
import type {CsvTable} from './table/readCsvTable';

interface SkippedRowsLabels {
  /** For each column, the header to use if the file gave it none. */
  defaultHeaders: string[];
  rowNumberHeader: string;
  reasonHeader: string;
  formatReason: (reason: SkipReason) => string;
}

/** Returns the skipped rows under the file's own headers, so that the corrected file imports as the original did. */
export function formatSkippedRowsCsv(
  table: CsvTable,
  skippedRows: SkippedRow[],
  {
    defaultHeaders,
    rowNumberHeader,
    reasonHeader,
    formatReason,
  }: SkippedRowsLabels,
): string {
  const cellsByRowNumber = new Map(
    table.rows.map(row => [row.rowNumber, row.cells]),
  );
  const headers = table.headers.map(
    (header, index) => header || (defaultHeaders[index] ?? ''),
  );
  return formatCsv([
    [...headers, rowNumberHeader, reasonHeader],
    ...skippedRows.map(({rowNumber, reason}) => [
      ...table.headers.map(
        (_header, index) => cellsByRowNumber.get(rowNumber)?.[index] ?? '',
      ),
      rowNumber,
      formatReason(reason),
    ]),
  ]);
}
