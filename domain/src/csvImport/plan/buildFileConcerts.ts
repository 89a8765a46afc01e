import {memoize, partition} from 'es-toolkit';
import {isFullDate} from '../../concerts/concertSchedule';
import {toNameKey} from '../../text/nameKey';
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
import {finalizeConcert, type FinalConcert} from './finalizeConcert';
import {groupRows, toSingleRowGroup} from './groupRows';
import {inferFestivals} from './inferFestivals';
import {mergeRows} from './mergeRows';

export interface FileConcert extends FinalConcert {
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
  const {isDiaryExport} = table;
  const getNameKey = memoize(toNameKey);
  const context = buildRowContext(table, mapping, {
    today,
    diaryArtistNames: diary.artistNames,
    getNameKey,
  });
  const rows = table.rows.map(row =>
    parseRow(row, context, fixesByRowNumber?.get(row.rowNumber)),
  );
  const parsedRows = rows.filter(row => row.input !== null);
  const validRows = isDiaryExport ? parsedRows : inferFestivals(parsedRows);
  const groups = mapping.shouldGroupRows
    ? groupRows(validRows, getNameKey)
    : validRows.map(toSingleRowGroup);
  const concerts = groups.map((group): FileConcert => ({
    duplicateSource: group.repeatedRowNumber,
    ...finalizeConcert(
      mergeRows(group, mapping.headlinerRow),
      getNameKey,
      !isDiaryExport,
    ),
  }));

  if (mapping.isGuessed) concerts[0]?.warnings.push({code: 'guessed_mapping'});

  // Of a month and its exact day, the month is the duplicate.
  const findDuplicate = createDuplicateFinder(diary, getNameKey);
  const exactDaysFirst = partition(concerts, ({input}) =>
    isFullDate(input.date),
  ).flat();
  for (const concert of exactDaysFirst) {
    const source = findDuplicate(concert.input, concert.rows[0].rowNumber);
    // Equal rows of an export are concerts that the user has already chosen to keep.
    if (source === 'diary' || (source !== null && !isDiaryExport))
      concert.duplicateSource = source;
  }

  return {concerts, invalidRows: rows.filter(row => row.input === null)};
}
