const CANONICAL_SPELLINGS = new Map([
  ['02', 'o2'],
  ['amphitheater', 'amphitheatre'],
  ['center', 'centre'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['saint', 'st'],
  ['sankt', 'st'],
  ['theater', 'theatre'],
]);

const STOP_WORDS = new Set(['and', 'at', 'in', 'of', 'the']);

/** Gives "Theater" and "Theatre", or "Saint" and "St", one spelling. `word` is in lower case. */
export function toCanonicalSpelling(word: string): string {
  return CANONICAL_SPELLINGS.get(word) ?? word;
}

export function removeStopWords(words: string[]): string[] {
  return words.filter(word => !STOP_WORDS.has(word));
}
