import {memoize} from 'es-toolkit';
import {parseNameList} from '../../csvExport/nameList';
import type {ImportMapping} from '../mapping/importMapping';
import {findWholeNames} from '../names/findWholeNames';
import {createNameSplitter} from '../names/splitNames';
import type {CsvTable} from '../table/readCsvTable';
import {parseLocation, type Location} from '../values/parseLocation';
import {createConcertDateParser, type ConcertDateParser} from './readDate';
import type {ColumnsByField} from './RowReader';

interface RowOptions {
  /** `YYYY-MM-DD` */
  today: string;
  /** No separator splits these. */
  diaryArtistNames: string[];
}

/** What all rows of a table share. */
export interface RowContext extends Pick<
  CsvTable,
  'expectedCellCount' | 'isDiaryExport'
> {
  mapping: ImportMapping;
  today: string;
  columnsByField: ColumnsByField;
  parseConcertDate: ConcertDateParser;
  parseLocation: (text: string) => Location;
}

function groupColumnsByField(
  table: CsvTable,
  {columns}: ImportMapping,
  diaryArtistNames: string[],
): ColumnsByField {
  const wholeNames = [...diaryArtistNames, ...findWholeNames(table, columns)];
  const columnsByField: ColumnsByField = {};
  columns.forEach(({field, separators, blankValues}, index) => {
    if (field === null) return;
    (columnsByField[field] ??= []).push({
      index,
      header: table.headers[index] ?? '',
      blankValues: new Set(blankValues),
      splitNames: table.isDiaryExport
        ? parseNameList
        : createNameSplitter(separators, wholeNames),
    });
  });
  return columnsByField;
}

export function buildRowContext(
  table: CsvTable,
  mapping: ImportMapping,
  {today, diaryArtistNames}: RowOptions,
): RowContext {
  if (mapping.dateOrder === null)
    throw new RangeError('mapping.dateOrder is null');
  return {
    mapping,
    today,
    expectedCellCount: table.expectedCellCount,
    isDiaryExport: table.isDiaryExport,
    columnsByField: groupColumnsByField(table, mapping, diaryArtistNames),
    parseConcertDate: createConcertDateParser(mapping.dateOrder, today),
    parseLocation: table.isDiaryExport
      ? city => ({city, region: '', country: ''})
      : memoize(parseLocation),
  };
}
