export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(splitWords(text));
}

/** A template tag for a case-insensitive pattern that matches whole words. */
export function wordPattern(
  strings: TemplateStringsArray,
  ...fragments: string[]
): RegExp {
  return new RegExp(
    `(?<!\\w)(?:${String.raw(strings, ...fragments)})(?!\\w)`,
    'i',
  );
}

const NUMBER_WORDS = splitWords(
  'zero one two three four five six seven eight nine ten eleven twelve',
);

/** The pattern fragment that `parseCount` reads. It leaves out the end of "twenty five". */
export const COUNT = String.raw`(?:\d{1,2}|(?<!(?:twen|thir|for|fif)ty[ -])(?:${NUMBER_WORDS.join('|')}))`;

/** Reads digits or a number word. Anything else, such as the "a" of "a year ago", is 1. */
export function parseCount(text = ''): number {
  if (/^\d+$/.test(text)) return Number(text);
  const index = NUMBER_WORDS.indexOf(text.toLowerCase());
  return index === -1 ? 1 : index;
}

/** Articles, pronouns, auxiliaries and prepositions, as token keys. */
export const FUNCTION_WORDS = splitWords(`
  a an the i ive im id ill me my mine we weve our us you it its
  am is are was were be been being do does did have has had will would can could
  and at in on of to for from with by up out about so that this there
`);

export const CONCERT_NOUNS = splitWords(
  'show shows gig gigs concert concerts set sets performance performances event events',
);

export const SEEING_VERBS = splitWords(
  'see saw seen seeing watch watched watching catch caught catching',
);
