import {orderBy, sumBy, union} from 'es-toolkit';
import type {DiarySummary, MergeSuggestion, Spelling} from './cleanupTypes';
import {getPairKey, listPairKeys} from './pairs';
import {sortByPreference} from './sortByPreference';

export interface SpellingPair<Name extends Spelling = Spelling> {
  names: [Name, Name];
  isConfident: boolean;
}

/** Joins the pairs that share a name into one suggestion. Confident pairs are kept apart from the others. */
export function buildMergeSuggestions(
  subject: MergeSuggestion['subject'],
  pairs: SpellingPair[],
  diary: DiarySummary,
  skippedKeys: Set<string>,
): MergeSuggestion[] {
  const groupsById = new Map<
    string,
    {names: Spelling[]; isConfident: boolean}
  >();
  for (const {names, isConfident} of orderBy(
    pairs,
    ['isConfident'],
    ['desc'],
  )) {
    if (skippedKeys.has(getPairKey(names))) continue;
    const groups = names.flatMap(({id}) => groupsById.get(id) ?? []);
    // Such a pair is suggested once the confident merge has been accepted or skipped.
    if (groups.some(group => group.isConfident !== isConfident)) continue;
    const group = {
      names: union(
        names,
        groups.flatMap(({names: members}) => members),
      ),
      isConfident,
    };
    for (const {id} of group.names) groupsById.set(id, group);
  }

  return [...new Set(groupsById.values())].flatMap(({names, isConfident}) => {
    const [target, ...sources] = sortByPreference(names, diary);
    if (target === undefined) return [];
    return {
      kind: 'merge',
      subject,
      sources,
      target,
      keys: listPairKeys(names),
      isConfident,
      concertCount: sumBy(names, name => name.concertCount),
    };
  });
}
