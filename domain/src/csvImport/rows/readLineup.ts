import type {LineupEntryInput} from '../../concerts/concertInput';
import {parseNameList} from '../../csvExport/nameList';
import type {LineupRole} from '../../records/recordTypes';
import {normalizeName} from '../../text/normalizeText';
import {parseFlag, parseRole} from '../values/parseFlag';
import type {RowReader} from './RowReader';

export interface RowArtists {
  lineup: LineupEntryInput[];
  /** The artist cell of a row that is flagged as a festival. */
  flaggedFestivalName: string;
}

export function readRole(reader: RowReader): LineupRole | null {
  if (!reader.hasColumn('supportFlag'))
    return reader.parseOptional('role', parseRole);
  return reader.parseOptional('supportFlag', parseFlag) ? 'support' : null;
}

/** Returns the artist of an event title such as "Nils Frahm @ Funkhaus". */
function removeVenueSuffix(title: string, venueName: string): string {
  const [, artist, preposition, suffix = ''] =
    /^(.+) (@|at) (.+)$/s.exec(title) ?? [];
  if (artist === undefined) return title;
  const isVenue =
    venueName !== '' &&
    normalizeName(suffix).startsWith(normalizeName(venueName));
  return isVenue || preposition === '@' ? artist : title;
}

/**
 * Returns the row's lineup in column order, which can repeat an artist. Beside a
 * support column, all of `mainNames` are headliners. Otherwise only the first is.
 */
function readLineup(
  reader: RowReader,
  mainNames: string[],
): LineupEntryInput[] {
  const headlinerCount = reader.hasColumn('support') ? mainNames.length : 1;
  const unseenNames = reader.getNames('unseen');
  const unseenKeys = new Set(unseenNames.map(normalizeName));
  return mainNames
    .concat(reader.getNames('support'), unseenNames)
    .map((name, index) => ({
      artist: {name},
      role: index < headlinerCount ? 'headliner' : 'support',
      wasSeen: unseenKeys.size === 0 || !unseenKeys.has(normalizeName(name)),
    }));
}

export function readMainNames(
  reader: RowReader,
  venueName: string,
  isDiaryExport: boolean,
): string[] {
  const names = reader.getNames('artist');
  return isDiaryExport
    ? names
    : names.map(name => removeVenueSuffix(name, venueName));
}

export function readArtists(
  reader: RowReader,
  mainNames: string[],
): RowArtists {
  const isFestivalCell =
    reader.parseOptional('festivalFlag', parseFlag) &&
    reader.getText('festival') === '';
  if (!isFestivalCell)
    return {lineup: readLineup(reader, mainNames), flaggedFestivalName: ''};

  const flaggedFestivalName = reader.getText('artist');
  const lineup = readLineup(
    reader,
    mainNames.filter(name => !flaggedFestivalName.includes(name)),
  );
  if (lineup.length > 0) return {lineup, flaggedFestivalName};
  // A concert needs an artist, so the festival's name serves as one.
  reader.warnings.push({code: 'festival_without_lineup'});
  return {lineup: readLineup(reader, mainNames), flaggedFestivalName};
}

export function readFixedArtists(
  reader: RowReader,
  fixedText: string,
): RowArtists {
  return {
    lineup: readLineup(reader, parseNameList(fixedText)),
    flaggedFestivalName: '',
  };
}
