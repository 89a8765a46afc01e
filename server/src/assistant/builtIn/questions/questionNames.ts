import {intersection, sortBy, sumBy, union, without} from 'es-toolkit';
import {
  NAME_KINDS,
  type DiaryName,
  type NameCondition,
  type NameKind,
} from '@stublight/domain/assistant/historyQuery';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {isCalendarWord} from '../dates/dateRanges';
import {
  claimName,
  dropArticle,
  findNamePhrases,
  getPhraseKey,
  listNgrams,
  type NamePhrase,
} from '../text/phrases';
import {
  getTokenText,
  isSentenceStart,
  joinKeys,
  usesSentenceCase,
  type Sentence,
  type Token,
} from '../text/sentence';
import {SEEING_VERBS, wordPattern} from '../text/words';
import {
  FILLER_WORDS,
  HEARING_VERBS,
  QUESTION_WORDS,
  UNRECORDED_QUALITIES,
} from './questionWords';

export interface DiaryNameMatch {
  tokens: Token[];
  diaryNames: DiaryName[];
}

interface StatedName {
  tokens: Token[];
  condition: NameCondition;
}

const PLAIN_NAME = {
  isGuess: false,
  isExcluded: false,
  isAlternative: false,
  role: null,
};
const DEFAULT_KINDS = without(NAME_KINDS, 'song');

/** What a name can be after each word. */
const KINDS_BY_CUE: [cue: RegExp, kinds: NameKind[]][] = [
  [
    wordPattern`(?:${SEEING_VERBS.join('|')}|by|support|supported|supporting)$`,
    ['artist', 'festival', 'song'],
  ],
  [
    wordPattern`(?:${HEARING_VERBS.join('|')}|song|track)$`,
    ['song', ...DEFAULT_KINDS],
  ],
  [
    wordPattern`(?:in|outside(?: of)?)$`,
    ['city', 'country', 'region', 'venue', 'festival'],
  ],
  [
    wordPattern`(?:at|to|visit|visited)$`,
    ['venue', 'festival', 'city', 'country', 'region', 'artist'],
  ],
  [
    wordPattern`with(?:out)?(?: my)?(?: friend| mate)?$`,
    ['companion', 'artist', 'song'],
  ],
  [wordPattern`(?:on|for)$`, DEFAULT_KINDS],
];

function getCuedKinds(precedingKeys: string): NameKind[] | undefined {
  return KINDS_BY_CUE.find(([cue]) => cue.test(precedingKeys))?.[1];
}

function isOrdinaryWord({key}: Token): boolean {
  return QUESTION_WORDS.has(key) || isCalendarWord(key);
}

/** Tells the band in "seen The Who" from the word in "who have I seen". */
function isUsedAsName(
  sentence: Sentence,
  tokens: Token[],
  {kind, name}: DiaryName,
): boolean {
  const cuedKinds = getCuedKinds(
    joinKeys(sentence.tokens.slice(0, tokens[0]?.index)),
  );
  if (!tokens.every(isOrdinaryWord))
    return (
      kind !== 'song' || tokens.length > 1 || Boolean(cuedKinds?.includes(kind))
    );
  const hasArticle = tokens[0]?.key === 'the';
  if (hasArticle && kind !== 'song') return /^the /i.test(name);
  return cuedKinds?.[0] === kind && !(kind === 'city' && isCalendarWord(name));
}

/** Claims the diary's names, so that no later step reads a date or a keyword inside one. */
export function claimDiaryNames(
  sentence: Sentence,
  diaryNames: DiaryName[],
): DiaryNameMatch[] {
  const keyedNames = diaryNames.map(diaryName => ({
    ...diaryName,
    key: toNameKey(diaryName.name),
  }));
  const matches: DiaryNameMatch[] = [];
  for (const tokens of listNgrams(sentence.tokens)) {
    if (tokens.some(token => token.label !== null)) continue;
    const phraseKey = getPhraseKey(tokens);
    const matchingNames = keyedNames.filter(
      diaryName =>
        diaryName.key === phraseKey &&
        isUsedAsName(sentence, tokens, diaryName),
    );
    if (matchingNames.length === 0) continue;
    claimName(tokens);
    matches.push({tokens, diaryNames: matchingNames});
  }
  return matches;
}

function readPhrase(
  sentence: Sentence,
  {tokens, prefix, suffix}: NamePhrase,
  allMatches: DiaryNameMatch[],
): StatedName[] | null {
  const cuedKinds = getCuedKinds(prefix);
  const matches = allMatches.filter(match =>
    match.tokens.every(token => tokens.includes(token)),
  );
  const unknownTokens = tokens.filter(
    token => token.label === null && token.key !== 'the',
  );

  if (
    sumBy(matches, match => match.tokens.length) >= dropArticle(tokens).length
  ) {
    return matches.map(match => {
      const kinds = match.diaryNames.map(({kind}) => kind);
      const rankedKinds = union(intersection(cuedKinds ?? [], kinds), kinds);
      const spellings = [getTokenText(sentence, match.tokens)];
      return {
        tokens: match.tokens,
        condition: {...PLAIN_NAME, spellings, kinds: rankedKinds},
      };
    });
  }
  const isQuality =
    unknownTokens.length > 0 &&
    unknownTokens.every(
      ({key, isProperNoun}) =>
        UNRECORDED_QUALITIES.has(key) &&
        !(isProperNoun && cuedKinds?.[0] !== 'city'),
    );
  if (isQuality) return null;

  // Without capitals, only the object of "seen" is surely a name: not so in "seen tribute bands" or "in stadiums".
  const [nextWord = ''] = suffix.split(' ');
  const isSeenObject =
    cuedKinds?.[0] === 'artist' &&
    matches.length === 0 &&
    (nextWord === '' || FILLER_WORDS.has(nextWord) || nextWord === 'before');
  const hasNameCapital = (token: Token): boolean =>
    /\p{Lu}/u.test(token.text) &&
    !isSentenceStart(token) &&
    usesSentenceCase(sentence.tokens);
  const isGuess =
    !isSeenObject &&
    !unknownTokens.every(
      token => hasNameCapital(token) || FILLER_WORDS.has(token.text),
    );
  const spellings = [getTokenText(sentence, tokens).replace(/'s$/i, '')];
  const kinds = cuedKinds ?? [...NAME_KINDS];
  return [{tokens, condition: {...PLAIN_NAME, spellings, kinds, isGuess}}];
}

/** The noun of "leeds festival" belongs to the name, unlike that of "my first festival". */
function markFestivalNouns({tokens}: Sentence): void {
  for (const token of tokens) {
    const previous = tokens[token.index - 1];
    if (token.key === 'festival' && previous && !isOrdinaryWord(previous))
      token.isProperNoun = true;
  }
}

/**
 * Claims as a name every word outside `QUESTION_WORDS` and `phraseWords`.
 * Returns the names in question order, or null for an unsupported condition.
 */
export function claimNameConditions(
  sentence: Sentence,
  matches: DiaryNameMatch[],
  phraseWords: string[],
): StatedName[] | null {
  markFestivalNouns(sentence);
  const grammarWords = new Set([...QUESTION_WORDS, ...phraseWords]);
  const names: StatedName[] = [];
  let prefix = '';
  for (const phrase of findNamePhrases(sentence, grammarWords)) {
    // The second name of "in Leeds or York" shares the cue of the first.
    if (phrase.prefix !== 'or') prefix = phrase.prefix;
    const phraseNames = readPhrase(sentence, {...phrase, prefix}, matches);
    if (phraseNames === null) return null;
    names.push(...phraseNames);
    claimName(phrase.tokens);
  }
  return sortBy(names, [({tokens}) => tokens[0]?.index]);
}
