import {memoize} from 'es-toolkit';
import {findFestivalName} from '../../concerts/festivalNames';
import {parseNameList} from '../../csvExport/nameList';
import {parsePrice, type Price} from '../../money/parsePrice';
import {getFixedValues, type ImportMapping} from '../mapping/importMapping';
import {collectFileNames} from '../names/collectFileNames';
import {createNameEvidence} from '../names/nameEvidence';
import {createBillingParser, toPlainBilling} from '../names/parseBilling';
import {createNameSplitter} from '../names/splitNames';
import type {CsvTable} from '../table/readCsvTable';
import {parseRole} from '../values/parseFlag';
import {parseLocation, type Location} from '../values/parseLocation';
import {parseNote, toPlainNote, type ParsedNote} from '../values/parseNote';
import {parseRating} from '../values/parseRating';
import type {RowFix} from './parsedRow';
import {createConcertDateParser, type ConcertDateParser} from './readDate';
import type {ColumnsByField} from './RowReader';

/** A memoized `toNameKey`. */
export type NameKeyGetter = (name: string) => string;

interface RowOptions {
  /** `YYYY-MM-DD` */
  today: string;
  /** No separator splits these. */
  diaryArtistNames: string[];
  getNameKey: NameKeyGetter;
}

/** What all rows of a table share. The parsers are memoized, since a log repeats most values. */
export interface RowContext extends Pick<
  CsvTable,
  'expectedCellCount' | 'isDiaryExport'
> {
  mapping: ImportMapping;
  today: string;
  columnsByField: ColumnsByField;
  fixedValues: RowFix;
  parseConcertDate: ConcertDateParser;
  parseLocation: (text: string) => Location;
  parseNote: (text: string) => ParsedNote;
  findFestivalName: (text: string) => string | null;
  parseRole: typeof parseRole;
  parseRating: (text: string) => number | null;
  getPriceParser: (currency: string) => (text: string) => Price | null;
}

const LITERAL_PARSERS = {
  splitNames: parseNameList,
  parseBilling: (cell: string) => toPlainBilling(parseNameList(cell)),
};

function groupColumnsByField(
  table: CsvTable,
  {columns}: ImportMapping,
  {diaryArtistNames, getNameKey}: RowOptions,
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

export function buildRowContext(
  table: CsvTable,
  mapping: ImportMapping,
  options: RowOptions,
): RowContext {
  if (mapping.dateOrder === null)
    throw new RangeError('mapping.dateOrder is null');
  const {expectedCellCount, isDiaryExport} = table;
  return {
    mapping,
    today: options.today,
    expectedCellCount,
    isDiaryExport,
    columnsByField: groupColumnsByField(table, mapping, options),
    fixedValues: getFixedValues(mapping),
    parseConcertDate: createConcertDateParser(mapping.dateOrder, options.today),
    parseLocation: isDiaryExport
      ? city => ({city, region: '', country: ''})
      : memoize(parseLocation),
    parseNote: isDiaryExport ? toPlainNote : memoize(parseNote),
    findFestivalName: isDiaryExport ? () => null : memoize(findFestivalName),
    parseRole: memoize(parseRole),
    parseRating: memoize(text => parseRating(text, mapping.ratingScale)),
    getPriceParser: memoize(currency =>
      memoize(text => parsePrice(text, currency)),
    ),
  };
}
