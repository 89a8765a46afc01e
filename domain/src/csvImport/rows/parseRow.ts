import type {ConcertInput, LineupEntryInput} from '../../concerts/concertInput';
import {MAX_NAME_LENGTH} from '../../limits';
import type {ParsedDate} from '../dates/parseDate';
import type {CsvRow} from '../formats/logSheet';
import {parseFlag} from '../values/parseFlag';
import type {ParsedRow, RowError, RowFix} from './parsedRow';
import {readDateText, readYear} from './readDate';
import {
  readPrice,
  readRating,
  readSeat,
  readStatus,
  readTimes,
  readTitles,
} from './readDetails';
import {
  readArtists,
  readFixedArtists,
  readMainNames,
  readRole,
  type RowArtists,
} from './readLineup';
import {readVenue, readVenueName} from './readVenue';
import type {RowContext} from './rowContext';
import {RowReader} from './RowReader';

function findNameErrors(
  lineup: LineupEntryInput[],
  venueName: string,
): RowError[] {
  const errors: RowError[] = [];
  if (lineup.length === 0)
    errors.push({reason: 'missing_artist', field: 'artist'});
  if ((lineup[0]?.artist.name.length ?? 0) > MAX_NAME_LENGTH)
    errors.push({reason: 'name_too_long', field: 'artist'});
  if (venueName === '') errors.push({reason: 'missing_venue', field: 'venue'});
  if (venueName.length > MAX_NAME_LENGTH)
    errors.push({reason: 'name_too_long', field: 'venue'});
  return errors;
}

function readConcertInput(
  reader: RowReader,
  {mapping, today, parseLocation}: RowContext,
  parsedDate: ParsedDate,
  venueName: string,
  {lineup, flaggedFestivalName}: RowArtists,
): ConcertInput {
  const {startTime, endTime} = readTimes(reader, parsedDate);
  const {tourName, festivalName} = readTitles(reader, {
    flaggedFestivalName,
    firstArtistName: lineup[0]?.artist.name ?? '',
    isDateRange: parsedDate.isRange,
  });
  const status = readStatus(reader, mapping, parsedDate.date > today);
  const price = readPrice(reader, mapping);
  for (const {artist} of lineup)
    artist.name = reader.limitName('support', artist.name);
  return {
    date: parsedDate.date,
    doorsTime: null,
    startTime,
    endTime,
    lineup,
    venue: readVenue(reader, venueName, parseLocation),
    status,
    rating: readRating(reader, mapping, status),
    favourite: reader.parseOptional('favourite', parseFlag) ?? false,
    tourName,
    festivalName,
    notes: reader.joinTexts('notes', '\n'),
    seat: readSeat(reader),
    priceMinorUnits: price?.priceMinorUnits ?? null,
    currency: price?.currency ?? null,
    companions: reader
      .getNames('companions')
      .map(name => reader.limitName('companions', name)),
  };
}

/** Returns an unmapped cell beyond the header's last, the sign of a stray delimiter. */
function findExtraCell(
  cells: string[],
  {expectedCellCount, mapping}: RowContext,
): string | undefined {
  if (cells.length <= expectedCellCount) return undefined;
  return cells.find(
    (cell, index) =>
      index >= expectedCellCount &&
      cell !== '' &&
      !mapping.columns[index]?.field,
  );
}

export function parseRow(
  {rowNumber, cells}: CsvRow,
  context: RowContext,
  fix: RowFix = {},
): ParsedRow {
  const reader = new RowReader(cells, context.columnsByField);
  const venueName = fix.venue ?? readVenueName(reader);
  const artists =
    fix.artist === undefined
      ? readArtists(
          reader,
          readMainNames(reader, venueName, context.isDiaryExport),
        )
      : readFixedArtists(reader, fix.artist);
  const dateText = fix.date ?? readDateText(reader);
  const dateResult = context.parseConcertDate(dateText, readYear(reader));

  const errors = findNameErrors(artists.lineup, venueName);
  if (typeof dateResult === 'string')
    errors.push({reason: dateResult, field: 'date'});
  if (typeof dateResult === 'string' || errors.length > 0) {
    const artistText = artists.lineup
      .map(entry => entry.artist.name)
      .join('; ');
    return {
      rowNumber,
      input: null,
      errors,
      texts: {artist: artistText, venue: venueName, date: dateText},
    };
  }

  const extraCell = findExtraCell(cells, context);
  if (extraCell) reader.warnings.push({code: 'extra_cells', value: extraCell});
  return {
    rowNumber,
    input: readConcertInput(reader, context, dateResult, venueName, artists),
    role: readRole(reader),
    warnings: reader.warnings,
  };
}
