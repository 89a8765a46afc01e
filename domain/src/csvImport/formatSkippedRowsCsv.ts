import {formatCsv} from '../csvExport/formatCsv';
import type {SkippedRow, SkipReason} from './plan/planImport';
import type {CsvTable} from './table/readCsvTable';

interface SkippedRowsLabels {
  rowNumberHeader: string;
  reasonHeader: string;
  formatReason: (reason: SkipReason) => string;
}

/** Returns the skipped rows under the file's own headers, so that the corrected file imports as the original did. */
export function formatSkippedRowsCsv(
  table: CsvTable,
  skippedRows: SkippedRow[],
  {rowNumberHeader, reasonHeader, formatReason}: SkippedRowsLabels,
): string {
  const cellsByRowNumber = new Map(
    table.rows.map(row => [row.rowNumber, row.cells]),
  );
  return formatCsv([
    [...table.headers, rowNumberHeader, reasonHeader],
    ...skippedRows.map(({rowNumber, reason}) => [
      ...table.headers.map(
        (_header, index) => cellsByRowNumber.get(rowNumber)?.[index] ?? '',
      ),
      rowNumber,
      formatReason(reason),
    ]),
  ]);
}
