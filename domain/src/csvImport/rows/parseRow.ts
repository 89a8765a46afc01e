import type {ConcertInput, LineupEntryInput} from '../../concerts/concertInput';
import {removeFestivalEdition} from '../../concerts/festivalNames';
import {MAX_NAME_LENGTH} from '../../limits';
import type {ParsedDate} from '../dates/parseDate';
import type {CsvRow} from '../formats/logSheet';
import {parseFlag} from '../values/parseFlag';
import type {ParsedRow, RowError, RowFix} from './parsedRow';
import {readDateText} from './readDate';
import {
  readPrice,
  readRating,
  readRole,
  readSeat,
  readStatus,
} from './readDetails';
import {readLineup} from './readLineup';
import {readSchedule} from './readSchedule';
import {readTitles, type RowTitles} from './readTitles';
import {readVenue, readVenueName} from './readVenue';
import type {RowContext} from './rowContext';
import {RowReader} from './RowReader';

interface RowNames {
  lineup: LineupEntryInput[];
  venueName: string;
  titles: RowTitles;
}

/** A festival's row can lack artists, since its other rows may have them. */
function findNameErrors({lineup, venueName, titles}: RowNames): RowError[] {
  const errors: RowError[] = [];
  if (lineup.length === 0 && titles.festivalName === '')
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
  context: RowContext,
  parsedDate: ParsedDate,
  {lineup, venueName, titles}: RowNames,
): ConcertInput {
  const {mapping, today, parseLocation} = context;
  const venue = readVenue(reader, venueName, parseLocation);
  const {date, doorsTime, startTime, endTime} = readSchedule(
    reader,
    parsedDate,
    venue,
  );
  const status = readStatus(reader, mapping, date > today);
  const price = readPrice(reader, context);
  for (const {artist} of lineup)
    artist.name = reader.limitName('support', artist.name);
  return {
    date,
    doorsTime,
    startTime,
    endTime,
    lineup,
    venue,
    status,
    rating: readRating(reader, context, status),
    favourite: reader.parseOptional('favourite', parseFlag) ?? false,
    tourName: reader.limitName('tour', titles.tourName) || null,
    festivalName: reader.limitName('festival', titles.festivalName) || null,
    notes: titles.notes,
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
  const venueText =
    fix.venue ?? context.fixedValues.venue ?? readVenueName(reader);
  const isFestivalVenue = context.findFestivalName(venueText) !== null;
  const hasFestivalFlag =
    reader.parseOptional('festivalFlag', parseFlag) ?? false;
  const rowLineup = readLineup(reader, {
    venueText,
    fixedText: fix.artist ?? context.fixedValues.artist,
    // Without a support column, a flagged row is one artist's set at a festival.
    isFestivalCell:
      hasFestivalFlag &&
      reader.hasColumn('support') &&
      !isFestivalVenue &&
      reader.getText('festival') === '',
  });
  const dateText = fix.date ?? readDateText(reader);
  const dateResult = context.parseConcertDate(dateText, reader.getText('year'));
  const note = context.parseNote(reader.joinTexts('notes', '\n'));
  const titles = readTitles(reader, context, {
    rowLineup,
    note,
    venueText,
    isDateRange: typeof dateResult !== 'string' && dateResult.isRange,
  });
  const names: RowNames = {
    lineup: rowLineup.lineup,
    venueName: isFestivalVenue
      ? removeFestivalEdition(venueText)
      : venueText || titles.festivalName,
    titles,
  };

  const errors = findNameErrors(names);
  if (typeof dateResult === 'string')
    errors.push({reason: dateResult, field: 'date'});
  if (typeof dateResult === 'string' || errors.length > 0) {
    const artist = names.lineup.map(entry => entry.artist.name).join('; ');
    return {
      rowNumber,
      input: null,
      errors,
      texts: {artist, venue: names.venueName, date: dateText},
    };
  }

  const extraCell = findExtraCell(cells, context);
  if (extraCell) reader.warnings.push({code: 'extra_cells', value: extraCell});
  return {
    rowNumber,
    input: readConcertInput(reader, context, dateResult, names),
    artistNames: rowLineup.artistNames,
    role: readRole(reader, context) ?? note.role,
    isUnnamedFestival:
      (hasFestivalFlag || note.isFestival) && titles.festivalName === '',
    warnings: reader.warnings,
  };
}
