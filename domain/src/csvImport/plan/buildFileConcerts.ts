import {memoize} from 'es-toolkit';
import {normalizeName} from '../../text/normalizeText';
import type {ImportMapping} from '../mapping/importMapping';
import type {InvalidRow, RowFix} from '../rows/parsedRow';
import {parseRow} from '../rows/parseRow';
import {buildRowContext} from '../rows/rowContext';
import type {CsvTable} from '../table/readCsvTable';
import {
  createDuplicateFinder,
  type DiaryIndex,
  type DuplicateSource,
} from './diaryIndex';
import {finalizeConcert} from './finalizeConcert';
import {groupRows, type RowGroup} from './groupRows';
import {mergeRows, type MergedConcert} from './mergeRows';

export interface FileConcert extends MergedConcert, Pick<RowGroup, 'rows'> {
  duplicateSource: DuplicateSource | null;
}

export interface FileContents {
  /** In the order of each concert's first row. */
  concerts: FileConcert[];
  invalidRows: InvalidRow[];
}

interface FileOptions {
  /** `YYYY-MM-DD` */
  today: string;
  diary: DiaryIndex;
  fixesByRowNumber?: ReadonlyMap<number, RowFix>;
}

/** Parses the rows, groups them into concerts and marks the duplicates. `mapping` must have no mapping error. */
export function buildFileConcerts(
  table: CsvTable,
  mapping: ImportMapping,
  {today, diary, fixesByRowNumber}: FileOptions,
): FileContents {
  const context = buildRowContext(table, mapping, {
    today,
    diaryArtistNames: diary.artistNames,
  });
  const rows = table.rows.map(row =>
    parseRow(row, context, fixesByRowNumber?.get(row.rowNumber)),
  );
  const validRows = rows.filter(row => row.input !== null);

  const normalizeCachedName = memoize(normalizeName);
  const findDuplicate = createDuplicateFinder(diary, normalizeCachedName);
  const groups = mapping.shouldGroupRows
    ? groupRows(validRows, normalizeCachedName)
    : validRows.map((row): RowGroup => ({
        rows: [row],
        repeatedRowNumber: null,
      }));

  function buildConcert(group: RowGroup): FileConcert {
    const {input, warnings} = finalizeConcert(
      mergeRows(group, mapping.headlinerRow),
      normalizeCachedName,
      !table.isDiaryExport,
    );
    const source =
      findDuplicate(input, group.rows[0].rowNumber) ?? group.repeatedRowNumber;
    // Equal rows of an export are concerts that the user has already chosen to keep.
    const isIntended = table.isDiaryExport && source !== 'diary';
    return {
      input,
      warnings,
      rows: group.rows,
      duplicateSource: isIntended ? null : source,
    };
  }

  return {
    concerts: groups.map(buildConcert),
    invalidRows: rows.filter(row => row.input === null),
  };
}
