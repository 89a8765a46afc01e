import {memoize} from 'es-toolkit';
import {parseNameList} from '../../csvExport/nameList';
import type {ImportMapping} from '../mapping/importMapping';
import {collectFileNames} from '../names/collectFileNames';
import {createNameEvidence} from '../names/nameEvidence';
import {createBillingParser, toPlainBilling} from '../names/parseBilling';
import {createNameSplitter} from '../names/splitNames';
import type {CsvTable} from '../table/readCsvTable';
import type {ColumnsByField} from './RowReader';

const LITERAL_PARSERS = {
  splitNames: parseNameList,
  parseBilling: (cell: string) => toPlainBilling(parseNameList(cell)),
};

/** Gives each mapped column its name parsers. No separator splits one of `diaryArtistNames`. */
export function groupColumnsByField(
  table: CsvTable,
  {columns}: ImportMapping,
  diaryArtistNames: string[],
  getNameKey: (name: string) => string,
): ColumnsByField {
  const {artistNames, wholeNames} = collectFileNames(table, columns);
  const evidence = createNameEvidence(
    diaryArtistNames.concat(artistNames),
    diaryArtistNames.concat(wholeNames),
    getNameKey,
  );
  const columnsByField: ColumnsByField = {};
  columns.forEach(({field, separators, blankValues}, index) => {
    if (field === null) return;
    const parsers = table.isDiaryExport
      ? LITERAL_PARSERS
      : {
          splitNames: memoize(createNameSplitter(separators, () => false)),
          parseBilling: createBillingParser(separators, evidence),
        };
    (columnsByField[field] ??= []).push({
      index,
      header: table.headers[index] ?? '',
      blankValues,
      ...parsers,
    });
  });
  return columnsByField;
}
