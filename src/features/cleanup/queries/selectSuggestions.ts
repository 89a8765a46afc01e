import type {Database} from '@nozbe/watermelondb';
import {orderBy} from 'es-toolkit';
import {findNameSuggestions} from '@stublight/domain/cleanup/findNameSuggestions';
import {selectLocationSuggestions} from '../../map/queries/selectLocationSuggestions';
import type {PinSuggestion, Suggestion} from '../suggestionKinds';
import {selectDuplicateSuggestions} from './duplicateQueries';
import {selectDiarySummary} from './selectDiarySummary';
import {selectSkippedKeys} from './selectSkippedKeys';

async function selectPinSuggestions(
  database: Database,
  skippedKeys: Set<string>,
): Promise<PinSuggestion[]> {
  const suggestions = await selectLocationSuggestions(database);
  return suggestions.flatMap(({venue, places: [place]}) => {
    const key = `location\n${venue.id}`;
    if (skippedKeys.has(key)) return [];
    const {concertCount} = venue;
    return {
      kind: 'location',
      venue,
      place,
      keys: [key],
      isConfident: false,
      concertCount,
    };
  });
}

/** Returns the suggestions that are not skipped: the confident first, then those with the most concerts. */
export async function selectSuggestions(
  database: Database,
): Promise<Suggestion[]> {
  const skippedKeys = await selectSkippedKeys(database);
  const suggestions = [
    ...(await findNameSuggestions(
      await selectDiarySummary(database),
      skippedKeys,
    )),
    ...(await selectDuplicateSuggestions(database, Date.now())),
    ...(await selectPinSuggestions(database, skippedKeys)),
  ];
  return orderBy(suggestions, ['isConfident', 'concertCount'], ['desc']);
}
