import type {Database} from '@nozbe/watermelondb';
import {maxBy, uniq, without} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import sql, {join} from 'sql-template-tag';
import type {
  NameCondition,
  NameKind,
} from '@stublight/domain/assistant/historyQuery';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {normalizeName} from '@stublight/domain/text/normalizeText';
import {NAME_SOURCES, type NameCandidate} from './nameSources';

export interface ResolvedName {
  kind: NameKind;
  /** As the diary spells it. */
  name: string;
  filter: ConcertFilter;
}

/** A misspelt word must start with this many right letters. */
const STEM_LENGTH = 5;
const MIN_MISSPELT_WORD_LENGTH = 7;

function toWordKeys(name: string): string[] {
  return normalizeName(name).split(' ').map(toNameKey);
}

function isSameWord(typedWord: string, word = ''): boolean {
  return typedWord.length < MIN_MISSPELT_WORD_LENGTH
    ? typedWord === word
    : word.startsWith(typedWord.slice(0, STEM_LENGTH)) &&
        distance(typedWord, word) <= 1;
}

/** Finds the venues or festivals whose name and city hold every word: "Brixton Academy". */
function findPlaceMatches(
  text: string,
  candidates: NameCandidate[],
): NameCandidate[] {
  const typedWords = without(toWordKeys(text), 'festival', 'fest');
  return candidates.filter(({name, city = ''}) => {
    const words = toWordKeys(`${name} ${city}`);
    return typedWords.every(typedWord =>
      words.some(word => isSameWord(typedWord, word)),
    );
  });
}

/** Finds the one artist or companion whose name starts or ends with `text`: "Springsteen", "Sam". */
function findPersonMatches(
  text: string,
  candidates: NameCandidate[],
): NameCandidate[] {
  const typedWords = toWordKeys(text);
  const matches = candidates.filter(({name}) => {
    const words = toWordKeys(name);
    return [words, words.slice(-typedWords.length)].some(part =>
      typedWords.every((typedWord, index) =>
        isSameWord(typedWord, part[index]),
      ),
    );
  });
  return uniq(matches.map(({value}) => value)).length === 1 ? matches : [];
}

const SHORT_FORM_MATCHERS: Partial<Record<NameKind, typeof findPlaceMatches>> =
  {
    venue: findPlaceMatches,
    festival: findPlaceMatches,
    artist: findPersonMatches,
    companion: findPersonMatches,
  };

/** Narrows a large source by the stems of each spelling's first and longest words. */
function selectCandidates(
  database: Database,
  kind: NameKind,
  spellings: string[],
): Promise<NameCandidate[]> {
  const stems = spellings
    .map(toWordKeys)
    .flatMap(words => [words[0], maxBy(words, word => word.length)])
    .map(word => word?.slice(0, STEM_LENGTH));
  return NAME_SOURCES[kind].selectCandidates(database, keySql =>
    join(
      uniq(stems).map(stem => sql`instr(${keySql}, ${stem}) > 0`),
      ' or ',
    ),
  );
}

async function buildResolvedName(
  database: Database,
  kind: NameKind,
  text: string,
  matches: NameCandidate[],
): Promise<ResolvedName> {
  const [name = text, otherName] = uniq(matches.map(match => match.name));
  const values = uniq(matches.map(match => match.value));
  return {
    kind,
    name: otherName === undefined ? name : text,
    filter: await NAME_SOURCES[kind].buildFilter(values, database),
  };
}

/** Prefers a full name of any kind to a short form. Returns null if the diary has neither. */
export async function resolveName(
  database: Database,
  {spellings, kinds}: NameCondition,
): Promise<ResolvedName | null> {
  const [text = ''] = spellings;
  const keys = spellings.map(toNameKey);
  let shortForm: {kind: NameKind; matches: NameCandidate[]} | undefined;

  for (const kind of kinds) {
    const candidates = await selectCandidates(database, kind, spellings);
    const exactMatches = candidates.filter(({name}) =>
      keys.includes(toNameKey(name)),
    );
    if (exactMatches.length > 0)
      return buildResolvedName(database, kind, text, exactMatches);
    const matches = SHORT_FORM_MATCHERS[kind]?.(text, candidates) ?? [];
    if (matches.length > 0) shortForm ??= {kind, matches};
  }
  // "In Paris" must not match the venue "Café de Paris".
  if (shortForm === undefined || kinds[0] === 'city') return null;
  return buildResolvedName(database, shortForm.kind, text, shortForm.matches);
}
