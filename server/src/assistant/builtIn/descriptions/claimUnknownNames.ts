import {takeWhile} from 'es-toolkit';
import {claimName, dropArticle} from '../text/phrases';
import {
  joinKeys,
  listTokensAfter,
  type Sentence,
  type Token,
} from '../text/sentence';
import {createWordSet, SEEING_VERBS, wordPattern} from '../text/words';
import {DESCRIPTION_WORDS, RELATION_NOUNS} from './descriptionWords';

const OPENER_PATTERN = wordPattern`^$|(?:${SEEING_VERBS.join('|')}|(?:tickets?|tix) for|supported by|supporting|plus|and|with|at)$`;
const CLOSERS = createWordSet('at in on with and');

/** The keywords of the `DESCRIPTION_WORDS` that names often hold. */
const KEYWORD_TABLE: [keyword: string, words: ReadonlySet<string>][] = [
  ['ADJECTIVE', createWordSet('bad good sick special')],
  ['NUMBER', createWordSet('one two three four five six')],
  ['TIME', createWordSet('day night evening week weekend month year time')],
  ['TIMES', createWordSet('days nights weeks months years')],
  ['NOUN', new Set([...RELATION_NOUNS, 'band', 'trip'])],
];

/** Matches "three days grace", but not "two djs", "tin foil night 2" or "uncle bob". */
const NAME_PATTERN =
  /^(?=.*WORD)(ADJECTIVE |NUMBER (?=TIME))?((WORD|TIMES?) )*(WORD|TIMES|NOUN)$/;

/** Returns WORD for a word outside the grammar, and undefined for one that no unknown name holds. */
function toKeyword({key, label}: Token): string | undefined {
  if (label === 'date' || label === 'detail') return undefined;
  if (/^\d+$/.test(key)) return 'NUMBER';
  if (label === 'name' || !DESCRIPTION_WORDS.has(key)) return 'WORD';
  return KEYWORD_TABLE.find(([, words]) => words.has(key))?.[0];
}

/** The capital in "good Blur tribute" already shows where the name starts. */
function hasMixedCase(tokens: Token[]): boolean {
  return (
    tokens.some(token => token.isProperNoun) &&
    tokens.some(({text}) => /^\p{Ll}/u.test(text))
  );
}

function isFollowedByCloser(tokens: Token[], sentence: Sentence): boolean {
  const [next] = listTokensAfter(sentence, tokens);
  return (
    next === undefined ||
    next.separator !== '' ||
    next.label === 'date' ||
    CLOSERS.has(next.key)
  );
}

/** Claims a name that holds a grammar word and no capital to mark it, if grammar bounds it: "saw salad days at". */
export function claimUnknownNames(sentence: Sentence): void {
  const {tokens} = sentence;
  for (const {index} of tokens) {
    if (!OPENER_PATTERN.test(joinKeys(tokens.slice(0, index)))) continue;
    const nameTokens = takeWhile(
      dropArticle(tokens.slice(index)),
      (token, position) =>
        toKeyword(token) !== undefined &&
        (position === 0 || token.separator === ''),
    );
    if (
      nameTokens[0]?.label === null &&
      nameTokens.some(
        token => toKeyword(token) !== 'WORD' && !token.isProperNoun,
      ) &&
      NAME_PATTERN.test(nameTokens.map(toKeyword).join(' ')) &&
      !hasMixedCase(nameTokens) &&
      isFollowedByCloser(nameTokens, sentence)
    )
      claimName(nameTokens);
  }
}
