import type {RowResult} from '@stublight/domain/csvImport/plan/planImport';

export const PREVIEW_ROW_COUNT = 20;

export const ROW_FILTERS = [
  'first',
  'invalid',
  'duplicate',
  'warning',
] as const;
export type RowFilter = (typeof ROW_FILTERS)[number];
export type ResultsByFilter = Record<RowFilter, RowResult[]>;

export function filterRowResults(rowResults: RowResult[]): ResultsByFilter {
  return {
    first: rowResults.slice(0, PREVIEW_ROW_COUNT),
    invalid: rowResults.filter(result => result.concert === null),
    duplicate: rowResults.filter(isDuplicateRow),
    warning: rowResults.filter(result => result.warnings.length > 0),
  };
}

/** True for a duplicate that the user can keep or has kept. */
export function isDuplicateRow({concert, skipReason}: RowResult): boolean {
  return (
    concert !== null &&
    concert.duplicateSource !== null &&
    skipReason !== 'free_limit'
  );
}
