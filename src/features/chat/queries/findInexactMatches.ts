import {maxBy, uniqBy, without} from 'es-toolkit';
import type {NameKind} from '@stublight/domain/assistant/historyQuery';
import {countTypos} from '@stublight/domain/text/countTypos';
import {toNameKey, toNameWords} from '@stublight/domain/text/nameKey';
import type {NameCandidate} from './nameSources';

/** Shorter names are often one letter apart: The Beths and The Beats. */
const MIN_MISSPELT_LENGTH = 7;
/** One typo leaves this many letters intact at the start or at the end. */
const INTACT_LENGTH = 3;

function isSameKey(typedKey: string, key = ''): boolean {
  const maxTypoCount = typedKey.length < MIN_MISSPELT_LENGTH ? 0 : 1;
  return countTypos(typedKey, key, maxTypoCount) <= maxTypoCount;
}

/** Returns parts of `text`, one of which is in the key of each name that it matches. */
export function listKeyFragments(text: string): string[] {
  const words = toNameWords(text);
  return [toNameKey(text), maxBy(words, word => word.length) ?? ''].flatMap(
    key => [key.slice(0, INTACT_LENGTH), key.slice(-INTACT_LENGTH)],
  );
}

function keepIfUnique(matches: NameCandidate[]): NameCandidate[] {
  return uniqBy(matches, ({value}) => value).length === 1 ? matches : [];
}

/** Finds the venues or festivals whose name and city hold every word: "Brixton Academy". */
function findPlaceMatches(
  text: string,
  candidates: NameCandidate[],
): NameCandidate[] {
  const typedWords = without(toNameWords(text), 'festival', 'fest');
  return candidates.filter(({name, city = ''}) => {
    const words = toNameWords(`${name} ${city}`);
    return typedWords.every(typedWord =>
      words.some(word => isSameKey(typedWord, word)),
    );
  });
}

/**
 * Finds the one artist or companion whose name starts or ends with `text`: "Springsteen", "Sam".
 * It allows no typo, which would find Arctic Monkeys for The Monkees.
 */
function findPersonMatches(
  text: string,
  candidates: NameCandidate[],
): NameCandidate[] {
  const typedWords = toNameWords(text);
  return keepIfUnique(
    candidates.filter(({name}) => {
      const words = toNameWords(name);
      return [words, words.slice(-typedWords.length)].some(part =>
        typedWords.every((typedWord, index) => typedWord === part[index]),
      );
    }),
  );
}

const SHORT_FORM_MATCHERS: Partial<Record<NameKind, typeof findPlaceMatches>> =
  {
    venue: findPlaceMatches,
    festival: findPlaceMatches,
    artist: findPersonMatches,
    companion: findPersonMatches,
  };

/** Finds the candidates that `text` misspells, or else those that it shortens. */
export function findInexactMatches(
  kind: NameKind,
  text: string,
  candidates: NameCandidate[],
): NameCandidate[] {
  // Iceland is no typo of Ireland.
  if (kind === 'country') return [];
  const typedKey = toNameKey(text);
  const typoMatches = keepIfUnique(
    candidates.filter(({name}) => isSameKey(typedKey, toNameKey(name))),
  );
  return typoMatches.length > 0
    ? typoMatches
    : (SHORT_FORM_MATCHERS[kind]?.(text, candidates) ?? []);
}
