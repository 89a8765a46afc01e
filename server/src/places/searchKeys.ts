import {distance} from 'fastest-levenshtein';
import {
  removeStopWords,
  toCanonicalSpelling,
} from '@stublight/domain/places/placeWords';
import {foldPunctuation} from '@stublight/domain/text/nameKey';
import {normalizeText} from '@stublight/domain/text/normalizeText';

const MAX_WORD_COUNT = 12;
const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 10;

function splitWords(text: string): string[] {
  // Unlike `toNameWords`, this keeps a leading "The": The Charlotte is no city.
  const spacedText = normalizeText(text).replace(
    /[^\p{L}\p{M}\p{N}'.]/gu,
    ' $& ',
  );
  const words = foldPunctuation(spacedText).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.slice(0, MAX_WORD_COUNT).map(toCanonicalSpelling);
}

/** Folds case, accents, punctuation and spelling variants: "St. Louis" and "Saint Louis" share a key. */
export function toSearchKey(text: string): string {
  return splitWords(text).join(' ');
}

export function toVenueWords(text: string): string[] {
  return removeStopWords(splitWords(text));
}

/** Like `toSearchKey`, without stop words: "The Hare & Hounds" and "Hare and Hounds" share a key. */
export function toVenueKey(text: string): string {
  return toVenueWords(text).join(' ');
}

/** Trigrams miss a swap of two letters in a short word, so queries list the swaps. */
export function listLetterSwaps(key: string): string[] {
  const letters = [...key];
  return letters.slice(1).map((letter, index) =>
    letters
      .toSpliced(index + 1, 1)
      .toSpliced(index, 0, letter)
      .join(''),
  );
}

export function canHaveTypo(typedKey: string): boolean {
  return typedKey.length >= MIN_LENGTH_FOR_ONE_TYPO - 1;
}

/** Allows one edit or one swap of letters, and two edits in a long key. */
export function isTypoOf(typedKey: string, key: string): boolean {
  if (Math.max(typedKey.length, key.length) < MIN_LENGTH_FOR_ONE_TYPO)
    return false;
  const editCount = distance(typedKey, key);
  if (editCount !== 2) return editCount < 2;
  return (
    typedKey.length >= MIN_LENGTH_FOR_TWO_TYPOS ||
    listLetterSwaps(typedKey).includes(key)
  );
}
