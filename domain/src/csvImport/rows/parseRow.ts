import type {ConcertInput, LineupEntryInput} from '../../concerts/concertInput';
import {isFullDate} from '../../concerts/concertSchedule';
import {MAX_NAME_LENGTH} from '../../limits';
import type {ParsedDate} from '../dates/parseDate';
import type {CsvRow} from '../formats/logSheet';
import type {ParsedRow, RowError, RowFix} from './parsedRow';
import {readLineup} from './readLineup';
import {toVenueDate} from './readSchedule';
import {resolveTitles, type RowTitles} from './resolveTitles';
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
  const venue = context.readVenue(reader, venueName);
  const {date, times} = toVenueDate(reader, parsedDate, venue);
  const {doorsTime, startTime, endTime} = context.readTimes(
    reader,
    times.join(', '),
  );
  const hasTimes = startTime !== null && isFullDate(date);
  const details = context.readDetails(reader, date > context.today);
  const price = context.readPrice(reader);
  lineup.forEach(({artist}) => {
    artist.name = reader.limitName('support', artist.name);
  });
  return {
    date,
    doorsTime,
    startTime: hasTimes ? startTime : null,
    endTime: hasTimes ? endTime : null,
    lineup,
    venue,
    status: details.status,
    rating: details.rating,
    favourite: details.favourite,
    tourName: reader.limitName('tour', titles.tourName) || null,
    festivalName: reader.limitName('festival', titles.festivalName) || null,
    notes: titles.notes,
    seat: details.seat,
    priceMinorUnits: price?.priceMinorUnits ?? null,
    currency: price?.currency ?? null,
    companions: details.companions,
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
  fix?: RowFix,
): ParsedRow {
  const {columnsByField, fixedValues} = context;
  const reader = new RowReader(cells, columnsByField);
  const venue = context.readVenueName(reader, fix?.venue ?? fixedValues.venue);
  const labels = context.readLabels(reader);
  const rowLineup = readLineup(
    reader,
    {
      venueText: venue.text,
      fixedText: fix?.artist ?? fixedValues.artist,
      // Without a support column, a flagged row is one artist's set at a festival.
      isFestivalCell:
        labels.hasFestivalFlag &&
        reader.hasColumn('support') &&
        venue.festivalName === null &&
        labels.festivalText === '',
    },
    context.hasSecondaryArtistColumn,
  );
  const {text: dateText, result: dateResult} = context.readDate(
    reader,
    fix?.date,
  );
  const titles = resolveTitles(labels, context, {
    rowLineup,
    venueFestivalName: venue.festivalName,
    isDateRange: typeof dateResult !== 'string' && dateResult.isRange,
  });
  const names: RowNames = {
    lineup: rowLineup.lineup,
    venueName: venue.name || titles.festivalName,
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
    role: labels.role,
    isUnnamedFestival:
      (labels.hasFestivalFlag || labels.note.isFestival) &&
      titles.festivalName === '',
    warnings: reader.warnings,
  };
}
