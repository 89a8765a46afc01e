import {intersection, sumBy, union, without} from 'es-toolkit';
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
  claimTokens,
  getTokenText,
  joinKeys,
  type Sentence,
  type Token,
} from '../text/sentence';
import {CONCERT_NOUNS, SEEING_VERBS, wordPattern} from '../text/words';
import {
  HEARING_VERBS,
  QUESTION_WORDS,
  UNRECORDED_QUALITIES,
} from './questionWords';

export interface DiaryNameMatch {
  tokens: Token[];
  diaryNames: DiaryName[];
}

const DEFAULT_KINDS = without(NAME_KINDS, 'song');

/** What a name can be after each word. */
const KINDS_BY_CUE: [cue: RegExp, kinds: NameKind[]][] = [
  [
    wordPattern`(?:${SEEING_VERBS.join('|')}|by|supported|supporting)$`,
    ['artist', 'festival', 'song'],
  ],
  [
    wordPattern`(?:${HEARING_VERBS.join('|')}|song|track)$`,
    ['song', ...DEFAULT_KINDS],
  ],
  [wordPattern`in$`, ['city', 'country', 'region', 'venue', 'festival']],
  [
    wordPattern`(?:at|to|visit|visited)$`,
    ['venue', 'festival', 'city', 'country', 'region', 'artist'],
  ],
  [
    wordPattern`with(?: my)?(?: friend| mate)?$`,
    ['companion', 'artist', 'song'],
  ],
  [wordPattern`(?:on|for)$`, DEFAULT_KINDS],
];

/** The "Metallica" of "my last Metallica gig" and "did Metallica play". */
const NAME_SUFFIX_PATTERN = wordPattern`^(?:${[...CONCERT_NOUNS, ...HEARING_VERBS].join('|')}|tickets?)`;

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
): NameCondition[] | null {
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
      return {
        spellings: [getTokenText(sentence, match.tokens)],
        kinds: rankedKinds,
        isGuess: false,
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

  const hasCue = cuedKinds !== undefined || NAME_SUFFIX_PATTERN.test(suffix);
  const isGuess =
    !unknownTokens.every(token => token.isProperNoun) &&
    (!hasCue || (matches.length > 0 && cuedKinds?.[0] !== 'venue'));
  const name = getTokenText(sentence, tokens).replace(/'s$/i, '');
  return [{spellings: [name], kinds: cuedKinds ?? [...NAME_KINDS], isGuess}];
}

/** Claims every word outside the question grammar as a name. Returns null for an unsupported condition. */
export function claimNameConditions(
  sentence: Sentence,
  matches: DiaryNameMatch[],
): NameCondition[] | null {
  const conditions: NameCondition[] = [];
  for (const phrase of findNamePhrases(sentence, QUESTION_WORDS)) {
    const phraseConditions = readPhrase(sentence, phrase, matches);
    if (phraseConditions === null) return null;
    conditions.push(...phraseConditions);
    claimTokens(phrase.tokens, 'name');
  }
  return conditions;
}
