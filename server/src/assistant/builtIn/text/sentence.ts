import {toNameKey} from '@stublight/domain/text/nameKey';
import {FUNCTION_WORDS} from './words';

export interface Token {
  text: string;
  /** `text` without case, accents and punctuation. */
  key: string;
  index: number;
  /** Offsets in the sentence's text. */
  start: number;
  end: number;
  /** The punctuation between the previous token and this one. */
  separator: string;
  /** Has a capital that neither its position nor the style of the text explains. */
  isProperNoun: boolean;
  /** Set by the step that claims the token. Later patterns skip it. */
  label: 'name' | 'date' | 'detail' | null;
}

/** A text whose tokens the parsing steps claim one after another. */
export interface Sentence {
  text: string;
  tokens: Token[];
}

export interface TextSpan {
  start: number;
  end: number;
}

const ABBREVIATION = String.raw`(?:\p{L}\.){2,}(?!\p{L})|(?:st|dr|mr|jr|mt|ft|feat|vs)\.`;
const WORD = String.raw`[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|['\-/:!&$](?=[\p{L}\p{N}])|\.(?=\p{N}|\p{L}\b))*`;
const SYMBOL = String.raw`[&+@]|(?<!\S)!!!(?!!)`;
const TOKEN_PATTERN = new RegExp(`w/|${ABBREVIATION}|${WORD}|${SYMBOL}`, 'giu');

const SENTENCE_END_PATTERN = /[.!?\n]/;
const SHORTHAND_KEYS = new Map([
  ['@', 'at'],
  ['w', 'with'],
]);

/** Replaces claimed text. It is neither a word character nor a space, so no pattern matches across it. */
const MASK_CHARACTER = '¦';

export function isSentenceStart(token: Token): boolean {
  return token.index === 0 || SENTENCE_END_PATTERN.test(token.separator);
}

function hasInnerCapital(token: Token): boolean {
  return /^(\p{Lu}\p{Ll}|A$)/u.test(token.text) && !isSentenceStart(token);
}

/** False for "Saw Blur At The Roundhouse", whose capitals mark no names. */
export function usesSentenceCase(tokens: Token[]): boolean {
  const lowerCaseTokens = tokens.filter(({text}) => /^\p{Ll}/u.test(text));
  const capitalizedGrammar = tokens.filter(
    token => hasInnerCapital(token) && FUNCTION_WORDS.includes(token.key),
  );
  return lowerCaseTokens.length >= Math.max(1, capitalizedGrammar.length);
}

export function tokenizeSentence(rawText: string): Sentence {
  const text = rawText
    .normalize('NFKC')
    .replace(/[‘’`´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[^\S\n]+/g, ' ');
  const tokens: Token[] = [];
  for (const {0: word, index: start} of text.matchAll(TOKEN_PATTERN)) {
    const key = toNameKey(word);
    tokens.push({
      text: word,
      key: SHORTHAND_KEYS.get(key) ?? key,
      index: tokens.length,
      start,
      end: start + word.length,
      separator: text
        .slice(tokens.at(-1)?.end ?? 0, start)
        .replace(/[ '"]/g, ''),
      isProperNoun: false,
      label: null,
    });
  }
  if (usesSentenceCase(tokens)) {
    for (const token of tokens)
      token.isProperNoun = hasInnerCapital(token) && text[token.end] !== ':';
  }
  return {text, tokens};
}

export function getTokenText(sentence: Sentence, tokens: Token[]): string {
  return sentence.text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
}

export function joinKeys(tokens: Token[]): string {
  return tokens.map(token => token.key).join(' ');
}

/** Returns the rest of the sentence after `tokens`. */
export function listTokensAfter(sentence: Sentence, tokens: Token[]): Token[] {
  return sentence.tokens.slice((tokens.at(-1)?.index ?? 0) + 1);
}

export function isProperName(tokens: Token[]): boolean {
  return tokens.every(token => token.isProperNoun);
}

export function findMatches(pattern: RegExp, text: string): RegExpExecArray[] {
  return [...text.matchAll(new RegExp(pattern, 'gi'))];
}

export function maskSpan(text: string, {start, end}: TextSpan): string {
  return (
    text.slice(0, start) + MASK_CHARACTER.repeat(end - start) + text.slice(end)
  );
}

/** Returns the text with every claimed token masked, at unchanged offsets. */
export function getUnclaimedText({text, tokens}: Sentence): string {
  return tokens.filter(token => token.label !== null).reduce(maskSpan, text);
}

export function claimSpan(
  sentence: Sentence,
  {start, end}: TextSpan,
  label: Token['label'],
): void {
  for (const token of sentence.tokens)
    if (token.start < end && token.end > start) token.label = label;
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  return {start: match.index, end: match.index + match[0].length};
}

/** Claims and returns the first match of `pattern` in the unclaimed text. */
export function claimMatch(
  sentence: Sentence,
  pattern: RegExp,
  label: Token['label'] = 'detail',
): RegExpExecArray | null {
  const match = pattern.exec(getUnclaimedText(sentence));
  if (match) claimSpan(sentence, getMatchSpan(match), label);
  return match;
}

export function claimAllMatches(
  sentence: Sentence,
  pattern: RegExp,
): RegExpExecArray[] {
  const matches = findMatches(pattern, getUnclaimedText(sentence));
  for (const match of matches)
    claimSpan(sentence, getMatchSpan(match), 'detail');
  return matches;
}
