import {decodeHTMLStrict} from 'entities/decode';
import {memoize} from 'es-toolkit';
import {unescapeFormula} from '../../csvExport/formatCsv';
import type {CsvRow} from '../formats/logSheet';

const DITTO_MARK = '〃';
const DITTO_PATTERN =
  /^(-? ?(["“”„〃″]{1,2}|''|’’) ?-?|ditto|idem|same as above)$/i;
/** Most cells have none of these, and need no work. */
const UNCLEAN_TEXT_PATTERN = /^['=]|[&\u00a0\u200b\ufeff]|[\u0300-\u036f]| {2}/;

export function cleanCell(cell: string): string {
  if (!UNCLEAN_TEXT_PATTERN.test(cell)) return cell;
  return decodeHTMLStrict(unescapeFormula(cell))
    .normalize()
    .replace(/^="(.*)"$/, '$1')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[ \u00a0]+/g, ' ')
    .trim();
}

/** Cleans each cell, and gives a ditto mark the value above it. */
export function cleanRows(rows: CsvRow[]): CsvRow[] {
  const getCleanCell = memoize((cell: string) =>
    DITTO_PATTERN.test(cell) ? DITTO_MARK : cleanCell(cell),
  );
  let previousCells: string[] = [];
  return rows.map(({rowNumber, cells}) => {
    const cleanCells = cells.map(getCleanCell);
    previousCells = cleanCells.includes(DITTO_MARK)
      ? cleanCells.map((cell, index) =>
          cell === DITTO_MARK ? (previousCells[index] ?? '') : cell,
        )
      : cleanCells;
    return {rowNumber, cells: previousCells};
  });
}
