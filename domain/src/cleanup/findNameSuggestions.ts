import {delay} from 'es-toolkit';
import {buildMergeSuggestions} from './buildMergeSuggestions';
import type {
  DiarySummary,
  FestivalSuggestion,
  MergeSuggestion,
  SplitSuggestion,
} from './cleanupTypes';
import {findArtistPairs} from './findArtistPairs';
import {findCompanionPairs} from './findCompanionPairs';
import {findFestivalSuggestions} from './findFestivalSuggestions';
import {findSplitSuggestions} from './findSplitSuggestions';
import {findVenuePairs} from './findVenuePairs';

export type NameSuggestion =
  MergeSuggestion | SplitSuggestion | FestivalSuggestion;

/** Lets the screen draw a frame first. */
async function runInNextTask<Result>(compute: () => Result): Promise<Result> {
  await delay(0);
  return compute();
}

function omitArtists(
  diary: DiarySummary,
  omitted: {id: string}[],
): DiarySummary {
  const ids = new Set(omitted.map(({id}) => id));
  return {...diary, artists: diary.artists.filter(({id}) => !ids.has(id))};
}

/** An artist has one suggestion at a time: a split, or else a festival, or else a merge. */
export async function findNameSuggestions(
  diary: DiarySummary,
  skippedKeys: Set<string>,
): Promise<NameSuggestion[]> {
  const isOpen = ({keys}: NameSuggestion): boolean =>
    !keys.some(key => skippedKeys.has(key));

  const splits = await runInNextTask(() => findSplitSuggestions(diary));
  const unsplitDiary = omitArtists(
    diary,
    splits.map(split => split.source),
  );
  const festivals = await runInNextTask(() => [
    ...findFestivalSuggestions(unsplitDiary, 'artists'),
    ...findFestivalSuggestions(diary, 'venues'),
  ]);
  const replacements = [...splits, ...festivals].filter(isOpen);
  const remainingDiary = omitArtists(
    diary,
    replacements.flatMap(suggestion =>
      suggestion.kind === 'split' ? suggestion.source : suggestion.sources,
    ),
  );
  const artistPairs = await runInNextTask(() =>
    findArtistPairs(remainingDiary),
  );
  const venuePairs = await runInNextTask(() => findVenuePairs(diary));
  const companionPairs = await runInNextTask(() => findCompanionPairs(diary));
  return [
    ...buildMergeSuggestions('artists', artistPairs, diary, skippedKeys),
    ...buildMergeSuggestions('venues', venuePairs, diary, skippedKeys),
    ...buildMergeSuggestions('companions', companionPairs, diary, skippedKeys),
    ...replacements,
  ];
}
