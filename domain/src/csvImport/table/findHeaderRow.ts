import {compact, maxBy, uniq} from 'es-toolkit';
import {isDateText} from '../dates/parseDate';
import {REQUIRED_FIELDS} from '../mapping/importFields';
import {matchExactHeader, matchHeader} from '../mapping/matchHeader';
import {detectBlankValues} from '../values/placeholders';
import type {CsvRow} from './parseCsvRows';

const SEARCHED_ROW_COUNT = 30;
const MIN_KNOWN_HEADER_COUNT = 2;

function hasDate(row: CsvRow): boolean {
  return row.cells.some(isDateText);
}

function hasEnoughCells(row: CsvRow): boolean {
  return compact(row.cells).length >= REQUIRED_FIELDS.length;
}

function isWord(cell: string): boolean {
  return (
    /^\D{2,}$/.test(cell) && detectBlankValues([cell], 'date').length === 0
  );
}

function findKnownHeaderRow(
  rows: CsvRow[],
  matchCell: typeof matchHeader,
): CsvRow | undefined {
  const countFields = (row: CsvRow): number =>
    uniq(compact(row.cells.map(matchCell))).length;
  return maxBy(
    rows.filter(
      row => !hasDate(row) && countFields(row) >= MIN_KNOWN_HEADER_COUNT,
    ),
    countFields,
  );
}

/** Returns the row that names the columns, or undefined if the file has none. */
export function findHeaderRow(rows: CsvRow[]): CsvRow | undefined {
  const firstRows = rows.slice(0, SEARCHED_ROW_COUNT);
  const dataIndex = firstRows.findIndex(
    row => hasEnoughCells(row) && hasDate(row),
  );
  const rowsAboveData = firstRows.slice(0, dataIndex === -1 ? 1 : dataIndex);
  const dateIndex = firstRows[dataIndex]?.cells.findIndex(isDateText) ?? 0;
  return (
    findKnownHeaderRow(firstRows, matchExactHeader) ??
    findKnownHeaderRow(rowsAboveData, matchHeader) ??
    // Headers in another language: the cell above the dates is a word.
    rowsAboveData.find(
      row => hasEnoughCells(row) && isWord(row.cells[dateIndex] ?? ''),
    )
  );
}
