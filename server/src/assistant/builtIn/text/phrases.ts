import {range, takeRightWhile, takeWhile} from 'es-toolkit';
import {joinKeys, type Sentence, type Token} from './sentence';

/** No name is longer. It bounds each search, whose cost would otherwise be cubic in a long list. */
const MAX_PHRASE_WORD_COUNT = 14;

/** Grammar words that continue a name when another of its words follows: "Kings of Leon". */
const CONNECTORS = new Set(['of', 'of the', 'the']);

/** Consecutive words that are not grammar, and so may be one or more names. */
export interface NamePhrase {
  tokens: Token[];
  /** The keys of the grammar words directly before and after, up to any punctuation. */
  prefix: string;
  suffix: string;
  /** The token that starts `prefix`, or the name if there is no prefix. */
  firstToken: Token;
}

/** Returns every run of consecutive tokens that could be one name, the longest first. */
export function listNgrams(tokens: Token[]): Token[][] {
  return range(Math.min(tokens.length, MAX_PHRASE_WORD_COUNT), 0, -1).flatMap(
    length =>
      range(tokens.length - length + 1).map(start =>
        tokens.slice(start, start + length),
      ),
  );
}

export function dropArticle(tokens: Token[]): Token[] {
  return tokens.length > 1 && tokens[0]?.key === 'the'
    ? tokens.slice(1)
    : tokens;
}

/** Equals `toNameKey` of the tokens' text. */
export function getPhraseKey(tokens: Token[]): string {
  const words = joinKeys(tokens) === 'the the' ? tokens : dropArticle(tokens);
  return joinKeys(words).replaceAll(' ', '');
}

/** Returns the longest prefix that matches, or no tokens. */
export function findPrefix(
  tokens: Token[],
  isMatch: (prefix: Token[]) => boolean,
): Token[] {
  const lengths = range(Math.min(tokens.length, MAX_PHRASE_WORD_COUNT), 0, -1);
  return lengths.map(length => tokens.slice(0, length)).find(isMatch) ?? [];
}

/** Returns where the longest matching proper suffix starts, or the length of `tokens`. */
export function findSuffixIndex(
  tokens: Token[],
  isMatch: (suffix: Token[]) => boolean,
): number {
  const firstIndex = Math.max(1, tokens.length - MAX_PHRASE_WORD_COUNT);
  const indexes = range(firstIndex, tokens.length);
  return indexes.find(index => isMatch(tokens.slice(index))) ?? tokens.length;
}

function continuesName(tokens: Token[], previous: Token, next: Token): boolean {
  const gap = tokens.slice(previous.index + 1, next.index);
  if ([...gap, next].some(token => token.separator !== '')) return false;
  const gapText = gap.map(token => token.text.toLowerCase()).join(' ');
  return (
    gap.length === 0 ||
    (CONNECTORS.has(gapText) && gap.every(token => token.label === null))
  );
}

/** Claims `tokens` as one name, whose own punctuation no longer divides it. */
export function claimName(tokens: Token[]): void {
  for (const [index, token] of tokens.entries()) {
    token.label = 'name';
    if (index > 0) token.separator = '';
  }
}

/** Groups the known names and the unclaimed words outside `grammarWords`. */
export function findNamePhrases(
  {tokens}: Sentence,
  grammarWords: ReadonlySet<string>,
): NamePhrase[] {
  const isGrammar = (token: Token): boolean =>
    token.label === null && !token.isProperNoun && grammarWords.has(token.key);
  const nameTokens = tokens.filter(
    token =>
      token.label === 'name' || (token.label === null && !isGrammar(token)),
  );

  const bounds: {first: Token; last: Token}[] = [];
  for (const token of nameTokens) {
    const current = bounds.at(-1);
    const previous = tokens[token.index - 1];
    if (current && continuesName(tokens, current.last, token))
      current.last = token;
    else if (previous?.key === 'the' && isGrammar(previous))
      bounds.push({first: previous, last: token});
    else bounds.push({first: token, last: token});
  }

  return bounds.map(({first, last}) => {
    const prefixTokens = takeRightWhile(
      tokens.slice(0, first.index),
      token =>
        isGrammar(token) &&
        /^:?$/.test(tokens[token.index + 1]?.separator ?? ''),
    );
    const suffixTokens = takeWhile(
      tokens.slice(last.index + 1),
      token => isGrammar(token) && token.separator === '',
    );
    return {
      tokens: tokens.slice(first.index, last.index + 1),
      prefix: joinKeys(prefixTokens),
      suffix: joinKeys(suffixTokens),
      firstToken: prefixTokens[0] ?? first,
    };
  });
}
