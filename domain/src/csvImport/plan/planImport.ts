import type {ConcertInput} from '../../concerts/concertInput';
import {FREE_IMPORT_ROW_COUNT} from '../../limits';
import type {
  InvalidRow,
  RowErrorReason,
  RowWarning,
  ValidRow,
} from '../rows/parsedRow';
import type {CsvTable} from '../table/readCsvTable';
import type {FileConcert, FileContents} from './buildFileConcerts';

export type SkipReason = RowErrorReason | 'duplicate' | 'free_limit';

/** What the import does with one row. */
export type RowResult = {
  skipReason: SkipReason | null;
  warnings: RowWarning[];
} & ({row: ValidRow; concert: FileConcert} | {row: InvalidRow; concert: null});

export interface ImportPlan {
  concerts: ConcertInput[];
  /** One for each row of the table, in order. */
  rowResults: RowResult[];
}

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
}

interface PlanOptions {
  isPremium: boolean;
  /** The first row number of each duplicate to import anyway. */
  keptRowNumbers?: ReadonlySet<number>;
}

/** Decides which concerts are imported. A free account gets those that start in the first rows, each with its whole lineup. */
export function planImport(
  table: CsvTable,
  contents: FileContents,
  {isPremium, keptRowNumbers}: PlanOptions,
): ImportPlan {
  const firstPaidRow = isPremium
    ? undefined
    : table.rows[FREE_IMPORT_ROW_COUNT];

  function getSkipReason({
    rows,
    duplicateSource,
  }: FileConcert): SkipReason | null {
    const {rowNumber} = rows[0];
    if (firstPaidRow && rowNumber >= firstPaidRow.rowNumber)
      return 'free_limit';
    return duplicateSource === null || keptRowNumbers?.has(rowNumber)
      ? null
      : 'duplicate';
  }

  const concerts: ConcertInput[] = [];
  const rowResults = contents.invalidRows.map((row): RowResult => ({
    row,
    concert: null,
    skipReason: row.errors[0]?.reason ?? null,
    warnings: [],
  }));
  for (const concert of contents.concerts) {
    const skipReason = getSkipReason(concert);
    if (skipReason === null) concerts.push(concert.input);
    for (const row of concert.rows) {
      const warnings =
        row === concert.rows[0]
          ? row.warnings.concat(concert.warnings)
          : row.warnings;
      rowResults.push({
        row,
        concert,
        skipReason,
        warnings: skipReason ? [] : warnings,
      });
    }
  }
  rowResults.sort((left, right) => left.row.rowNumber - right.row.rowNumber);
  return {concerts, rowResults};
}

export function listSkippedRows({rowResults}: ImportPlan): SkippedRow[] {
  return rowResults.flatMap(({row, skipReason}) =>
    skipReason ? {rowNumber: row.rowNumber, reason: skipReason} : [],
  );
}
