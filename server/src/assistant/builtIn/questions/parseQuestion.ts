import {
  hasSubjectCondition,
  historyQuerySchema,
  type HistoryQuery,
  type NameCondition,
  type QuestionRequest,
} from '@stublight/domain/assistant/historyQuery';
import {isAnswerable} from '@stublight/domain/assistant/isAnswerable';
import type {DateContext} from '../dates/dateRanges';
import {isMonthFirstLocale} from '../dates/isMonthFirstLocale';
import {
  createPhraseTable,
  matchPhrases,
  type PhraseMatch,
} from '../text/phraseTable';
import {
  claimMatch,
  tokenizeSentence,
  type Sentence,
  type Token,
} from '../text/sentence';
import {COUNT, createWordSet, wordPattern} from '../text/words';
import {claimConditions} from './questionConditions';
import {claimDiaryNames, claimNameConditions} from './questionNames';
import {QUESTION_PHRASES, type Meaning} from './questionPhrases';
import {FILLER_WORDS, TOPIC_WORDS, YES_NO_OPENERS} from './questionWords';
import {applyNamePhrases, readLineupRoles} from './readNameRelations';
import {readQuestionForm} from './readQuestionForm';
import {readQuestionStatus, readTense} from './readQuestionStatus';

type Query = Omit<HistoryQuery, 'status'>;

/** Idioms and their plain equivalents, in capitals so that they do not make the text sentence case. */
const PARAPHRASES: [idiom: RegExp, replacement: string][] = [
  [
    wordPattern`every(?= (?:\S+ ){0,4}(?:show|gig|concert|time|band|artist|venue|city|country|festival)\b)`,
    'ALL',
  ],
  [wordPattern`in the (?:us|states)`, 'IN THE USA'],
  [wordPattern`over(?= (?:the|last|this|next|\d{4})\b)`, 'IN'],
  [
    wordPattern`(?<=\b(?:not|(?:have|has|did)n['’]?t) .*)(?:in|for) (?:over |more than |at least )?(?:a|(${COUNT})) (years?|months?)`,
    'IN THE PAST $1 $2',
  ],
];

const ALL_YEARS_PATTERN = wordPattern`ever|many (?:times|shows|gigs|concerts)`;
const CLAIMED_KEYWORDS = createWordSet('NAME DATE DETAIL');
const NAME_LISTS = createPhraseTable([
  ['and', 'NAME and NAME, NAME and in|at|with NAME'],
  ['or', 'NAME NAME or NAME'],
]);

/** Returns the key of each unclaimed token, and the label of each claimed one. A name gives one NAME, at its first token. */
function listKeywords({tokens}: Sentence, nameStarts: Token[]): string[] {
  const keywords = tokens
    .filter(token => token.label !== 'name' || nameStarts.includes(token))
    .map(token => token.label?.toUpperCase() ?? token.key);
  return ['^', ...keywords, '$'];
}

function getDateTense(
  keywords: string[],
  matches: PhraseMatch<Meaning>[],
): DateContext['tense'] {
  const tense = readTense(matches.map(({meaning}) => meaning));
  if (tense === 'past' || keywords.includes('since')) return 'past';
  return tense === undefined ? 'none' : 'future';
}

function isEveryWordRead(
  keywords: string[],
  matches: PhraseMatch<Meaning>[],
): boolean {
  const isRead = (keyword: string, index: number): boolean =>
    index === 0 ||
    index === keywords.length - 1 ||
    CLAIMED_KEYWORDS.has(keyword) ||
    FILLER_WORDS.has(keyword) ||
    matches.some(({start, end}) => start <= index && index < end);
  return (
    keywords.every(isRead) &&
    !matches.some(({meaning}) => meaning.isUnsupported)
  );
}

function mentionsConcerts(keywords: string[], meanings: Meaning[]): boolean {
  return (
    keywords.some(keyword => TOPIC_WORDS.has(keyword)) ||
    meanings.some(
      ({intent, subject, selection, status, subjectRole, name, modifier}) =>
        (subject ?? selection ?? status ?? subjectRole ?? name?.role) ||
        modifier === 'favourite' ||
        modifier === 'rating' ||
        (intent && intent !== 'count'),
    )
  );
}

/** "Blur and Pulp" can mean either or both, and "Blur, Leeds or York" has no one grouping. Companions always mean both. */
function hasAmbiguousList(keywords: string[], names: NameCondition[]): boolean {
  const meansBoth =
    keywords.includes('together') ||
    names.filter(({kinds}) => kinds[0] === 'companion').length > 1;
  return matchPhrases(NAME_LISTS, keywords).some(
    ({meaning}) => meaning === 'or' || !meansBoth,
  );
}

/** `exists` checks no rank ("Was Blur my first gig?"), no "all" and no number of times. */
function toYesNoQuery(query: Query, keywords: string[]): Query | null {
  const asksForRank =
    query.intent === 'mostSeen' ||
    (query.selection !== null && !keywords.includes('recently'));
  if (asksForRank || /(?<! at) all /.test(keywords.join(' '))) return null;
  if (query.intent !== 'list') return query;
  if (!hasSubjectCondition(query)) return {...query, intent: 'exists'};
  return query.subject === 'concerts' && query.names.length > 0
    ? {...query, intent: 'count', minTimes: null, maxTimes: null}
    : query;
}

/**
 * Returns null unless every word is accounted for: as a condition, as a name
 * that the device looks up, as one of `QUESTION_PHRASES` or as a filler.
 */
export function parseQuestion({
  question,
  today,
  locale,
  diaryNames,
}: Omit<QuestionRequest, 'previousQuestions'>): HistoryQuery | null {
  const sentence = tokenizeSentence(
    PARAPHRASES.reduce(
      (text, [idiom, replacement]) => text.replace(idiom, replacement),
      question,
    ),
  );
  const diaryNameMatches = claimDiaryNames(sentence, diaryNames);
  claimMatch(sentence, /"[^"]+"/, 'name');

  // A first pass gives the tense of the dates, and the words that are no names.
  const rawKeywords = listKeywords(
    sentence,
    diaryNameMatches.flatMap(({tokens}) => tokens.slice(0, 1)),
  );
  const rawMatches = matchPhrases(QUESTION_PHRASES, rawKeywords);
  const conditions = claimConditions(sentence, {
    today,
    tense: getDateTense(rawKeywords, rawMatches),
    isMonthFirst: isMonthFirstLocale(locale),
    isSinceExclusive: rawMatches.some(
      ({meaning}) => meaning.periodRule === 'notSeen',
    ),
    coversAllYears: ALL_YEARS_PATTERN.test(question),
  });
  const statedNames = claimNameConditions(
    sentence,
    diaryNameMatches,
    rawMatches.flatMap(({start, end}) => rawKeywords.slice(start, end)),
  );
  if (conditions === null || statedNames === null) return null;

  const keywords = listKeywords(
    sentence,
    statedNames.flatMap(({tokens}) => tokens.slice(0, 1)),
  );
  const matches = matchPhrases(QUESTION_PHRASES, keywords);
  const meanings = matches.map(({meaning}) => meaning);
  const names = applyNamePhrases(
    statedNames.map(({condition}) => condition),
    matches,
    keywords,
  );
  // "Blur 2019" is a question, but "Who is Taylor Swift?" is not about the diary.
  const hasOnlyConditions =
    names.length === diaryNameMatches.length &&
    keywords.some(keyword => CLAIMED_KEYWORDS.has(keyword));
  if (
    !isEveryWordRead(keywords, matches) ||
    !(hasOnlyConditions || mentionsConcerts(keywords, meanings)) ||
    (diaryNameMatches.length > 0 && hasAmbiguousList(keywords, names))
  )
    return null;

  const form = readQuestionForm(meanings, {...conditions, names});
  const roles = form && readLineupRoles(meanings, {...form, names});
  if (form === null || roles === null) return null;
  const [, opener = '', secondWord] = keywords;
  const statedQuery = {...conditions, ...form, ...roles};
  const query =
    YES_NO_OPENERS.has(opener) && secondWord !== 'you'
      ? toYesNoQuery(statedQuery, keywords)
      : statedQuery;
  const {data} = historyQuerySchema.safeParse(
    query && {...query, status: readQuestionStatus(meanings, query, today)},
  );
  return data && isAnswerable(data) ? data : null;
}
