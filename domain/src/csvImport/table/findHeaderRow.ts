import {compact, maxBy, uniq} from 'es-toolkit';
import {isDateText} from '../dates/parseDate';
import type {CsvRow} from '../formats/logSheet';
import {REQUIRED_FIELDS} from '../mapping/importFields';
import {matchExactHeader, matchHeader} from '../mapping/matchHeader';
import {detectBlankValues} from '../values/placeholders';

const SEARCHED_ROW_COUNT = 30;
const MIN_KNOWN_HEADER_COUNT = 2;

function hasEnoughCells(row: CsvRow): boolean {
  return compact(row.cells).length >= REQUIRED_FIELDS.length;
}

function isWord(cell: string): boolean {
  return (
    /^\D{2,}$/.test(cell) && detectBlankValues([cell], 'date').length === 0
  );
}

function countFields(cells: string[], matchCell: typeof matchHeader): number {
  return uniq(compact(cells.map(matchCell))).length;
}

export function hasKnownHeaders(
  cells: string[],
  matchCell = matchExactHeader,
): boolean {
  return (
    !cells.some(isDateText) &&
    countFields(cells, matchCell) >= MIN_KNOWN_HEADER_COUNT
  );
}

function findKnownHeaderRow(
  rows: CsvRow[],
  matchCell: typeof matchHeader,
): CsvRow | undefined {
  return maxBy(
    rows.filter(row => hasKnownHeaders(row.cells, matchCell)),
    row => countFields(row.cells, matchCell),
  );
}

/** Returns the row that names the columns, or undefined if the file has none. */
export function findHeaderRow(rows: CsvRow[]): CsvRow | undefined {
  const firstRows = rows.slice(0, SEARCHED_ROW_COUNT);
  const dataIndex = firstRows.findIndex(
    row => hasEnoughCells(row) && row.cells.some(isDateText),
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
