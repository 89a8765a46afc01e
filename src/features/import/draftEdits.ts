import {pick} from 'es-toolkit';
import type {RowResult} from '@stublight/domain/csvImport/plan/planImport';
import type {
  InvalidRow,
  RowFix,
} from '@stublight/domain/csvImport/rows/parsedRow';
import type {ImportDraft} from './importDraft';

/** Replaces only the values that are at fault in each row. */
export function applyRowFix(
  draft: ImportDraft,
  rows: InvalidRow[],
  fix: RowFix,
): ImportDraft {
  const fixesByRowNumber = new Map(draft.fixesByRowNumber);
  for (const {rowNumber, errors} of rows) {
    const faultyFields = errors.map(error => error.field);
    fixesByRowNumber.set(rowNumber, {
      ...fixesByRowNumber.get(rowNumber),
      ...pick(fix, faultyFields),
    });
  }
  return {...draft, fixesByRowNumber};
}

/** Keeps or skips the whole concert of each row. */
export function setDuplicatesKept(
  draft: ImportDraft,
  rowResults: RowResult[],
  isKept: boolean,
): ImportDraft {
  const keptRowNumbers = new Set(draft.keptRowNumbers);
  for (const {rowNumber} of rowResults.flatMap(
    ({concert}) => concert?.rows[0] ?? [],
  )) {
    if (isKept) keptRowNumbers.add(rowNumber);
    else keptRowNumbers.delete(rowNumber);
  }
  return {...draft, keptRowNumbers};
}
