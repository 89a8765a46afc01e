import {uniqBy} from 'es-toolkit';
import {foldPunctuation} from '../text/nameKey';
import {normalizeText} from '../text/normalizeText';
import {padTwoDigits} from '../time/parseTimes';

/** One word of a query. It matches by its text, or by its date if it has one. */
export interface SearchTerm {
  word: string;
  /** What a `toSearchText` value must contain. */
  fragment: string;
  /** What a `toSearchDate` value must contain. */
  dateFragment: string | null;
}

/** Each word of a query is one more pass over the diary. */
export const MAX_QUERY_LENGTH = 100;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const STOP_WORDS = ['the', 'and', 'at', 'in', 'with', '@'];
const YEAR_PATTERN = /^(19|20)\d\d$/;
const ISO_DATE_PATTERN = /^(19|20)\d\d(-\d\d){1,2}$/;
const DAY_PATTERN = /^(\d\d?)(st|nd|rd|th)?$/;
/** Such a word matches only the start of a word, so "rem" finds no "Supremes". */
const SHORT_WORD_PATTERN = /^[a-z0-9]{1,3}$/;
const MIN_MONTH_ABBREVIATION_LENGTH = 3;

/** Returns 1 to 12, or 0. Without a year, "mar" is the start of a name. */
function findMonth(word: string, hasYear: boolean): number {
  const canAbbreviate = hasYear && word.length >= MIN_MONTH_ABBREVIATION_LENGTH;
  const monthIndex = MONTH_NAMES.findIndex(name =>
    canAbbreviate ? name.startsWith(word) : name === word,
  );
  return monthIndex + 1;
}

function findDateFragment(token: string, words: string[]): string | null {
  const word = foldPunctuation(token);
  if (ISO_DATE_PATTERN.test(token)) return ` ${token}`;
  if (YEAR_PATTERN.test(word))
    return words[words.indexOf(word) - 1] === 'the' ? null : ` ${word}`;
  const hasYear = words.some(otherWord => YEAR_PATTERN.test(otherWord));
  const month = findMonth(word, hasYear);
  if (month > 0) return `-${padTwoDigits(month)}-`;
  const day = DAY_PATTERN.exec(word)?.[1];
  return day && words.some(otherWord => findMonth(otherWord, hasYear) > 0)
    ? `-${padTwoDigits(Number(day))} `
    : null;
}

/** Leaves out stop words and stray punctuation marks, unless the query has nothing else. */
export function parseSearchTerms(text: string): SearchTerm[] {
  const tokens = normalizeText(text).match(/\S+/g) ?? [];
  const words = tokens.map(foldPunctuation);
  const terms = tokens.map((token, index): SearchTerm => {
    const word = words[index] || token;
    return {
      word,
      fragment: SHORT_WORD_PATTERN.test(word) ? ` ${word}` : word,
      dateFragment: findDateFragment(token, words),
    };
  });
  const significantTerms = terms.filter(
    ({word}, index) =>
      !STOP_WORDS.includes(word) && (words[index] !== '' || word.length > 1),
  );
  return uniqBy(
    significantTerms.length > 0 ? significantTerms : terms,
    term => term.word,
  );
}
