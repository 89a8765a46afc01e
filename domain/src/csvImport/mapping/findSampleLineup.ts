import {compact, uniq} from 'es-toolkit';
import {normalizeText} from '../../text/normalizeText';
import type {CsvTable} from '../table/readCsvTable';
import {parseNote} from '../values/parseNote';
import {REQUIRED_FIELD_SOURCES} from './importFields';
import {findColumnIndex, type ColumnMapping} from './importMapping';

export interface SampleLineup {
  dateText: string;
  venueText: string;
  /** The distinct artist cells, in file order. */
  artistTexts: string[];
}

/** Returns the first date and venue whose rows have different artists and no roles, as the file spells them. */
export function findSampleLineup(
  table: CsvTable,
  columns: ColumnMapping[],
): SampleLineup | undefined {
  if (findColumnIndex(columns, 'role', 'supportFlag', 'headliner') !== -1)
    return undefined;
  const notesIndex = findColumnIndex(columns, 'notes');
  const dateIndexes = (['date', 'day', 'month', 'year'] as const).map(field =>
    findColumnIndex(columns, field),
  );
  const venueIndex = findColumnIndex(columns, ...REQUIRED_FIELD_SOURCES.venue);
  const artistIndex = findColumnIndex(columns, 'artist');

  const lineupsByKey = new Map<string, SampleLineup>();
  for (const {cells} of table.rows) {
    const dateText = compact(dateIndexes.map(index => cells[index])).join(' ');
    const venueText = cells[venueIndex];
    const artistText = cells[artistIndex];
    if (!dateText || !venueText || !artistText) continue;
    if (parseNote(cells[notesIndex] ?? '').role !== null) continue;
    const key = normalizeText(`${dateText} ${venueText}`);
    const lineup = lineupsByKey.get(key) ?? {
      dateText,
      venueText,
      artistTexts: [],
    };
    lineup.artistTexts.push(artistText);
    lineupsByKey.set(key, lineup);
  }
  const sample = [...lineupsByKey.values()].find(
    lineup => uniq(lineup.artistTexts).length > 1,
  );
  return sample && {...sample, artistTexts: uniq(sample.artistTexts)};
}
