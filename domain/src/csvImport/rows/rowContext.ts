import {memoize} from 'es-toolkit';
import type {VenueInput} from '../../concerts/concertInput';
import {findFestivalName} from '../../concerts/festivalNames';
import type {Price} from '../../money/parsePrice';
import {getFixedValues, type ImportMapping} from '../mapping/importMapping';
import type {CsvTable} from '../table/readCsvTable';
import {parseLocation, toPlainLocation} from '../values/parseLocation';
import {groupColumnsByField} from './groupColumnsByField';
import {memoizeReader, type ValueReader} from './memoizeReader';
import type {RowFix} from './parsedRow';
import {
  createConcertDateParser,
  DATE_FIELDS,
  readDate,
  type RowDate,
} from './readDate';
import {
  DETAIL_FIELDS,
  PRICE_FIELDS,
  readDetails,
  readPrice,
  type RowDetails,
} from './readDetails';
import {LABEL_FIELDS, readLabels, type RowLabels} from './readLabels';
import {hasSecondaryArtistColumn} from './readLineup';
import {readTimes, TIME_FIELDS, type RowTimes} from './readSchedule';
import {
  readVenue,
  readVenueName,
  VENUE_FIELDS,
  VENUE_NAME_FIELDS,
  type RowVenueName,
} from './readVenue';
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

/** What all rows of a table share. Its functions are memoized. */
export interface RowContext extends Pick<
  CsvTable,
  'expectedCellCount' | 'isDiaryExport'
> {
  mapping: ImportMapping;
  today: string;
  columnsByField: ColumnsByField;
  hasSecondaryArtistColumn: boolean;
  fixedValues: RowFix;
  findFestivalName: (text: string) => string | null;
  readVenueName: ValueReader<RowVenueName, RowFix['venue']>;
  readVenue: ValueReader<VenueInput, string>;
  readDate: ValueReader<RowDate, RowFix['date']>;
  readTimes: ValueReader<RowTimes, string>;
  readLabels: ValueReader<RowLabels>;
  readDetails: ValueReader<RowDetails, boolean>;
  readPrice: ValueReader<Price | null>;
}

export function buildRowContext(
  table: CsvTable,
  mapping: ImportMapping,
  {today, diaryArtistNames, getNameKey}: RowOptions,
): RowContext {
  if (mapping.dateOrder === null)
    throw new RangeError('mapping.dateOrder is null');
  const {expectedCellCount, isDiaryExport} = table;
  const columns = groupColumnsByField(
    table,
    mapping,
    diaryArtistNames,
    getNameKey,
  );
  const parseConcertDate = createConcertDateParser(mapping.dateOrder, today);
  const toLocation = isDiaryExport ? toPlainLocation : memoize(parseLocation);
  const findFestival = isDiaryExport ? () => null : memoize(findFestivalName);
  return {
    mapping,
    today,
    expectedCellCount,
    isDiaryExport,
    columnsByField: columns,
    hasSecondaryArtistColumn: hasSecondaryArtistColumn(columns),
    fixedValues: getFixedValues(mapping),
    findFestivalName: findFestival,
    readVenueName: memoizeReader(
      columns,
      VENUE_NAME_FIELDS,
      (reader, fixedText) => readVenueName(reader, fixedText, findFestival),
    ),
    readVenue: memoizeReader(columns, VENUE_FIELDS, (reader, name) =>
      readVenue(reader, name, toLocation),
    ),
    readDate: memoizeReader(columns, DATE_FIELDS, (reader, fixedText) =>
      readDate(reader, fixedText, parseConcertDate),
    ),
    readTimes: memoizeReader(columns, TIME_FIELDS, readTimes),
    readLabels: memoizeReader(columns, LABEL_FIELDS, reader =>
      readLabels(reader, isDiaryExport),
    ),
    readDetails: memoizeReader(columns, DETAIL_FIELDS, (reader, isFuture) =>
      readDetails(reader, mapping, isFuture),
    ),
    readPrice: memoizeReader(columns, PRICE_FIELDS, reader =>
      readPrice(reader, mapping.currency),
    ),
  };
}
