import {uniqBy} from 'es-toolkit';
import {buildLineup, type LineupEntryInput} from '../../concerts/concertInput';
import {PLACEHOLDER_ARTIST_NAME} from '../../concerts/placeholderArtist';
import {
  MAX_COMPANION_COUNT,
  MAX_LINEUP_SIZE,
  MAX_NOTES_LENGTH,
} from '../../limits';
import {normalizeText} from '../../text/normalizeText';
import type {RowWarning} from '../rows/parsedRow';
import type {NameKeyGetter} from '../rows/rowContext';
import {truncateText} from '../values/truncateText';
import type {MergedConcert} from './mergeRows';

export interface FinalConcert extends MergedConcert {
  /** About the concert, where a row's warnings are about that row. */
  warnings: RowWarning[];
}

/** A concert needs an artist, and a festival is none. */
const PLACEHOLDER_LINEUP = buildLineup([{name: PLACEHOLDER_ARTIST_NAME}]);

function promoteFirstArtist(lineup: LineupEntryInput[]): LineupEntryInput[] {
  return lineup.map((entry, index) =>
    index === 0 ? {...entry, role: 'headliner'} : entry,
  );
}

/** Removes repeated names. Supplies a missing headliner and cuts what exceeds a record's limits, each with a warning. */
export function finalizeConcert(
  {input, rows}: MergedConcert,
  getNameKey: NameKeyGetter,
  needsHeadliner: boolean,
): FinalConcert {
  const lineup =
    input.lineup.length === 0
      ? PLACEHOLDER_LINEUP
      : uniqBy(input.lineup, entry => getNameKey(entry.artist.name));
  const companions = uniqBy(input.companions, normalizeText);
  const hasLongNotes = input.notes.length > MAX_NOTES_LENGTH;

  const lacksHeadliner = needsHeadliner && lineup[0]?.role !== 'headliner';
  const hasOnlySupport = rows.every(
    row =>
      row.role === 'support' &&
      !row.isUnnamedFestival &&
      row.artistNames.length === row.input.lineup.length,
  );
  const warnings: RowWarning[] = [];
  if (input.lineup.length === 0)
    warnings.push({code: 'festival_without_lineup'});
  if ((lacksHeadliner || hasOnlySupport) && input.festivalName === null)
    warnings.push({code: 'missing_headliner', value: lineup[0]?.artist.name});
  if (lineup.length > MAX_LINEUP_SIZE)
    warnings.push({code: 'truncated', field: 'artist'});
  if (companions.length > MAX_COMPANION_COUNT)
    warnings.push({code: 'truncated', field: 'companions'});
  if (hasLongNotes) warnings.push({code: 'truncated', field: 'notes'});
  return {
    input: {
      ...input,
      lineup: (lacksHeadliner ? promoteFirstArtist(lineup) : lineup).slice(
        0,
        MAX_LINEUP_SIZE,
      ),
      companions: companions.slice(0, MAX_COMPANION_COUNT),
      notes: hasLongNotes
        ? truncateText(input.notes, MAX_NOTES_LENGTH)
        : input.notes,
    },
    rows,
    warnings,
  };
}
