import {groupByKey} from '../groupByKey';
import {toNameKey} from '../text/nameKey';
import type {SpellingPair} from './buildMergeSuggestions';
import type {DiarySummary} from './cleanupTypes';
import {findTypoPairs} from './findTypoPairs';
import {findEqualKeyPairs} from './pairs';

/** Returns the companions that look like two spellings of one, and never came together. */
export function findCompanionPairs({concerts}: DiarySummary): SpellingPair[] {
  const lists = concerts.map(concert => concert.companions);
  const companions = groupByKey(lists.flat(), name => name).map(uses => {
    const [name = ''] = uses;
    return {
      id: name,
      name,
      nameKey: toNameKey(name),
      concertCount: uses.length,
    };
  });
  const countWords = (name: string): number => name.split(' ').length;
  return [
    ...findEqualKeyPairs(companions, ({nameKey}) => nameKey)
      // "Dan A." is not "Dana".
      .filter(
        ([first, second]) => countWords(first.name) === countWords(second.name),
      )
      .map(names => ({names, isConfident: true})),
    ...findTypoPairs(companions).map(names => ({names, isConfident: false})),
  ].filter(
    ({names: [first, second]}) =>
      !lists.some(list => list.includes(first.id) && list.includes(second.id)),
  );
}
