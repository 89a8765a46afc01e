import {splitWords} from './words';

interface PhraseEntry<Meaning> {
  /** The alternatives for each word of the phrase. */
  words: string[][];
  meaning: Meaning;
}

export interface PhraseMatch<Meaning> {
  meaning: Meaning;
  /** Indexes of keywords. `end` is exclusive. */
  start: number;
  end: number;
}

/** Commas separate the phrases of a row, and `|` the alternatives for one word. */
export function createPhraseTable<Meaning>(
  rows: [meaning: Meaning, phrases: string][],
): PhraseEntry<Meaning>[] {
  return rows.flatMap(([meaning, phrases]) =>
    phrases.split(',').map(phrase => ({
      meaning,
      words: splitWords(phrase).map(word => word.split('|')),
    })),
  );
}

/** Returns the matches in text order. One inside a longer match is left out, as "most" is in "most recent". */
export function matchPhrases<Meaning>(
  table: PhraseEntry<Meaning>[],
  keywords: string[],
): PhraseMatch<Meaning>[] {
  const matches = keywords.flatMap((_keyword, start) =>
    table
      .filter(({words}) =>
        words.every((alternatives, offset) =>
          alternatives.includes(keywords[start + offset] ?? ''),
        ),
      )
      .map(({words, meaning}) => ({meaning, start, end: start + words.length})),
  );
  return matches.filter(
    ({start, end}) =>
      !matches.some(
        other =>
          other.start <= start &&
          other.end >= end &&
          other.end - other.start > end - start,
      ),
  );
}
