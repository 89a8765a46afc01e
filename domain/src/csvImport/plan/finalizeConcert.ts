import {uniqBy} from 'es-toolkit';
import type {LineupEntryInput} from '../../concerts/concertInput';
import {
  MAX_COMPANION_COUNT,
  MAX_LINEUP_SIZE,
  MAX_NOTES_LENGTH,
} from '../../limits';
import type {RowWarning} from '../rows/parsedRow';
import {truncateText} from '../values/truncateText';
import type {NameNormalizer} from './groupRows';
import type {MergedConcert} from './mergeRows';

function promoteFirstArtist(lineup: LineupEntryInput[]): LineupEntryInput[] {
  return lineup.map((entry, index) =>
    index === 0 ? {...entry, role: 'headliner'} : entry,
  );
}

/** Removes repeated names. Supplies a missing headliner and cuts what exceeds a record's limits, each with a warning. */
export function finalizeConcert(
  {input, warnings}: MergedConcert,
  normalizeName: NameNormalizer,
  needsHeadliner: boolean,
): MergedConcert {
  const lineup = uniqBy(input.lineup, entry =>
    normalizeName(entry.artist.name),
  );
  const companions = uniqBy(input.companions, name => normalizeName(name));
  const hasLongNotes = input.notes.length > MAX_NOTES_LENGTH;

  const lacksHeadliner = needsHeadliner && lineup[0]?.role !== 'headliner';
  const addedWarnings: RowWarning[] = [];
  if (lacksHeadliner && input.festivalName === null)
    addedWarnings.push({
      code: 'missing_headliner',
      value: lineup[0]?.artist.name,
    });
  if (lineup.length > MAX_LINEUP_SIZE)
    addedWarnings.push({code: 'truncated', field: 'artist'});
  if (companions.length > MAX_COMPANION_COUNT)
    addedWarnings.push({code: 'truncated', field: 'companions'});
  if (hasLongNotes) addedWarnings.push({code: 'truncated', field: 'notes'});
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
    warnings: warnings.concat(addedWarnings),
  };
}
