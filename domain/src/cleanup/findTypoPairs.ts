import {difference, sumBy} from 'es-toolkit';
import {countTypos} from '../text/countTypos';
import {toNameWords} from '../text/nameKey';
import type {DiaryName} from './cleanupTypes';

/** Shorter names are too often one letter apart by chance: "Wire" and "Wine". */
const MIN_KEY_LENGTH = 8;
const MIN_KEY_LENGTH_FOR_TWO_TYPOS = 13;
const MIN_MISSPELT_WORD_LENGTH = 4;
const MIN_WORD_LENGTH_FOR_TWO_TYPOS = 8;
const SHARED_END_LENGTH = 3;
const NEIGHBOUR_COUNT = 4;
const NUMBER_PATTERN = /\d|^[ivx]{1,3}$/;

function countLetters(words: string[]): number {
  return sumBy(words, word => word.length);
}

/** True if the names differ by a slip inside a longer word, and not by a number or a short word. */
function isTypoPair(first: DiaryName, second: DiaryName): boolean {
  const keyLength = Math.max(first.nameKey.length, second.nameKey.length);
  const maxTypoCount = keyLength < MIN_KEY_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  if (keyLength < MIN_KEY_LENGTH) return false;
  const typoCount = countTypos(first.nameKey, second.nameKey, maxTypoCount);
  if (typoCount === 0 || typoCount > maxTypoCount) return false;

  const firstWords = toNameWords(first.name);
  const secondWords = toNameWords(second.name);
  const differingWords = [
    difference(firstWords, secondWords),
    difference(secondWords, firstWords),
  ];
  const minWordLength =
    typoCount === 1 ? MIN_MISSPELT_WORD_LENGTH : MIN_WORD_LENGTH_FOR_TWO_TYPOS;
  const [firstInitial, secondInitial] = differingWords.map(
    words => words[0]?.[0],
  );
  return (
    firstInitial === secondInitial &&
    !differingWords.flat().some(word => NUMBER_PATTERN.test(word)) &&
    Math.max(...differingWords.map(countLetters)) >= minWordLength
  );
}

function findNeighbourPairs<Name extends DiaryName>(
  names: Name[],
  getSortKey: (name: Name) => string,
): [Name, Name][] {
  const namesBySortKey = new Map(names.map(name => [getSortKey(name), name]));
  const sortKeys = [...namesBySortKey.keys()].sort();
  const pairs: [Name, Name][] = [];
  sortKeys.forEach((sortKey, index) => {
    const prefix = sortKey.slice(0, SHARED_END_LENGTH);
    const name = namesBySortKey.get(sortKey);
    for (const nextKey of sortKeys.slice(
      index + 1,
      index + 1 + NEIGHBOUR_COUNT,
    )) {
      if (!nextKey.startsWith(prefix)) break;
      const nextName = namesBySortKey.get(nextKey);
      if (name && nextName && isTypoPair(name, nextName))
        pairs.push([name, nextName]);
    }
  });
  return pairs;
}

/**
 * A typo leaves the start or the end of a name intact, so only the neighbours in
 * forward and in reversed key order are compared. A pair can occur twice.
 */
export function findTypoPairs<Name extends DiaryName>(
  names: Name[],
): [Name, Name][] {
  return [
    ...findNeighbourPairs(names, ({nameKey, id}) => `${nameKey} ${id}`),
    ...findNeighbourPairs(
      names,
      ({nameKey, id}) => `${nameKey.split('').reverse().join('')} ${id}`,
    ),
  ];
}
