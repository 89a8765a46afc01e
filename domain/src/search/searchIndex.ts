import {maxBy, range, without} from 'es-toolkit';
import {countTypos} from '../text/countTypos';
import {foldPunctuation} from '../text/nameKey';
import {normalizeText} from '../text/normalizeText';
import {parseSearchTerms, type SearchTerm} from './parseSearchTerms';

export interface SearchEntry {
  id: string;
  /** Concatenated `toSearchText` values. */
  searchText: string;
  /** Concatenated `toSearchDate` values. */
  searchDates: string;
}

export interface SearchIndex {
  entries: SearchEntry[];
  /** The distinct words of the entries, at the index of their length. */
  wordsByLength: string[][];
}

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

export function buildSearchIndex(entries: SearchEntry[]): SearchIndex {
  const searchTexts = entries.map(entry => entry.searchText);
  const wordsByLength: string[][] = [];
  for (const word of new Set(searchTexts.join('').split(' ')))
    (wordsByLength[word.length] ??= []).push(word);
  return {entries, wordsByLength};
}

function matchesTerm(
  entry: SearchEntry,
  {fragment, dateFragment}: Omit<SearchTerm, 'word'>,
): boolean {
  return (
    entry.searchText.includes(fragment) ||
    (dateFragment !== null && entry.searchDates.includes(dateFragment))
  );
}

function filterByTerm(
  entries: SearchEntry[],
  term: Omit<SearchTerm, 'word'>,
): SearchEntry[] {
  return entries.filter(entry => matchesTerm(entry, term));
}

function findSimilarWords(
  {wordsByLength}: SearchIndex,
  word: string,
): string[] {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /^\d+$/.test(word)) return [];
  const maxTypoCount = word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  // One typo leaves one of these intact.
  const middleIndex = Math.floor(word.length / 2);
  const start = word.slice(0, Math.min(middleIndex, 3));
  const end = word.slice(middleIndex + 1).slice(-3);
  return wordsByLength
    .slice(word.length - maxTypoCount, word.length + maxTypoCount + 1)
    .flatMap(candidates =>
      candidates.filter(
        candidate =>
          (candidate.startsWith(start) || candidate.endsWith(end)) &&
          countTypos(word, candidate, maxTypoCount) <= maxTypoCount,
      ),
    );
}

/** Returns the pairs of words that `word` runs together, such as "wet leg" for "wetleg". */
function findWordPairs({wordsByLength}: SearchIndex, word: string): string[] {
  return range(1, word.length)
    .map(length => [word.slice(0, length), word.slice(length)])
    .filter(parts =>
      parts.every(part => wordsByLength[part.length]?.includes(part)),
    )
    .map(parts => parts.join(' '));
}

/** Maps the word of each of `terms` to the similar word that the most of `allEntries` have. */
function correctTerms(
  index: SearchIndex,
  allEntries: SearchEntry[],
  terms: SearchTerm[],
): Map<string, string> | undefined {
  let entries = allEntries;
  const words = new Map<string, string>();
  for (const term of terms) {
    const candidates = [
      ...findWordPairs(index, term.word),
      ...findSimilarWords(index, term.word),
    ].map(word => ({
      word,
      matches: filterByTerm(entries, {
        fragment: ` ${word} `,
        dateFragment: null,
      }),
    }));
    const best = maxBy(candidates, ({matches}) => matches.length);
    if (!best?.matches.length) return undefined;
    entries = best.matches;
    words.set(term.word, best.word);
  }
  return words;
}

/** Corrects the terms that match nothing. If there is none, it tries each in turn: "artic" also starts "article". */
function findCorrections(
  index: SearchIndex,
  terms: SearchTerm[],
): Map<string, string> | undefined {
  const unknownTerms = terms.filter(
    term => filterByTerm(index.entries, term).length === 0,
  );
  const attempts =
    unknownTerms.length > 0 ? [unknownTerms] : terms.map(term => [term]);
  for (const suspectTerms of attempts) {
    const entries = without(terms, ...suspectTerms).reduce(
      filterByTerm,
      index.entries,
    );
    const corrections = correctTerms(index, entries, suspectTerms);
    if (corrections) return corrections;
  }
  return undefined;
}

export function findMatchingIds(
  {entries}: SearchIndex,
  text: string,
): string[] {
  return parseSearchTerms(text)
    .reduce(filterByTerm, entries)
    .map(entry => entry.id);
}

/** Returns `text` with its typos corrected if it matches nothing, and otherwise as it is. */
export function correctSearchText(index: SearchIndex, text: string): string {
  const terms = parseSearchTerms(text);
  const hasMatch = index.entries.some(entry =>
    terms.every(term => matchesTerm(entry, term)),
  );
  if (hasMatch) return text;
  const joinedWord = terms.map(term => term.word).join('');
  if (index.wordsByLength[joinedWord.length]?.includes(joinedWord))
    return joinedWord;
  const corrections = findCorrections(index, terms);
  if (corrections === undefined) return text;
  return text
    .toLowerCase()
    .replace(
      /\S+/g,
      token => corrections.get(foldPunctuation(normalizeText(token))) ?? token,
    );
}
