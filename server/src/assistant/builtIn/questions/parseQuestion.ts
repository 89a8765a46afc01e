import {
  historyQuerySchema,
  type HistoryQuery,
  type NameCondition,
  type QuestionRequest,
} from '@stublight/domain/assistant/historyQuery';
import {
  claimMatch,
  getUnclaimedText,
  tokenizeSentence,
  type Sentence,
} from '../text/sentence';
import {CONCERT_NOUNS, SEEING_VERBS, wordPattern} from '../text/words';
import {
  claimDates,
  claimLimit,
  claimRating,
  claimWeekday,
} from './questionConditions';
import {claimDiaryNames, claimNameConditions} from './questionNames';
import {UNSUPPORTED_WORDS} from './questionWords';
import {FUTURE_PATTERN, readQuestionForm} from './readQuestionForm';

/** Idioms and their plain equivalents, which are inserted in capitals so that they do not make the text sentence case. */
const PARAPHRASES: [idiom: RegExp, replacement: string][] = [
  [
    /how (long|many (days|weeks|months|years))( has it been| is it)? since( (i|my)( last)?\b)?/i,
    'what was the last time i',
  ],
  [
    /how (long|many (days|weeks|months))( is it)? (until|till?|to|before)( (my|the) next)?/i,
    'what is my next',
  ],
  [/how (long|many (days|weeks|months|years)) ago/i, 'what was the last time'],
  [
    /\bwhen(?= (did|was|were|is|are|am|do|does|have|will)\b)|(?<=^\W*|\b(me|know|remember|and) )when\b|\bwhen(?=\W*$)/gi,
    'what date',
  ],
  [/\b(before|at least once|or not)(?=\W*$)/i, 'ever'],
  [
    /\bevery(?= (\S+ ){0,4}(show|gig|concert|time|band|artist|venue|city|country)\b)/i,
    'all',
  ],
  [/\bmost expensive\b/i, 'priciest'],
  [/\bleast expensive\b/i, 'cheapest'],
  [/\bin my (whole )?life(time)?\b/i, 'ever'],
  [/\bin the (us|states)\b/i, 'in the USA'],
  [/\b1st(?= (ever )?(show|gig|concert|time))/i, 'first'],
];

const FOLLOW_UP_PATTERN = wordPattern`^(?:and|what about|how about)|(?<!(?:is|are|was|were) )there(?! been)|(?:that|this) (?:show|gig|concert|one|night|year|band|venue)|(?:was|is|did|rate) (?:it|that)(?! i)`;
const TOPIC_PATTERN = wordPattern`${[...CONCERT_NOUNS, ...SEEING_VERBS].join('|')}|NAME|DATE|DETAIL|next|coming|upcoming|booked|planned|go|been|miss\w*|cancel\w*|spen\w+|tickets?|fav\w*|(?:artist|band|act|venue|song)s?|cit(?:y|ies)|countr(?:y|ies)|busiest`;

function getKeywords({tokens}: Sentence): string {
  return tokens.map(token => token.label?.toUpperCase() ?? token.key).join(' ');
}

/** "Blur and Pulp" can mean either or both. Companions always mean both. */
function hasAmbiguousConjunction(
  keywords: string,
  names: NameCondition[],
): boolean {
  const companionCount = names.filter(
    ({kinds}) => kinds[0] === 'companion',
  ).length;
  return (
    /NAME and (\w+ )?NAME/.test(keywords) &&
    companionCount < 2 &&
    !keywords.includes('together')
  );
}

function isSelfContained(keywords: string): boolean {
  return (
    TOPIC_PATTERN.test(keywords) &&
    !FOLLOW_UP_PATTERN.test(keywords) &&
    !keywords.split(' ').some(word => UNSUPPORTED_WORDS.has(word))
  );
}

/**
 * Returns null unless every word is accounted for: as a condition, as a name
 * that the device looks up, or as question grammar.
 */
export function parseQuestion({
  question,
  today,
  diaryNames,
}: Omit<QuestionRequest, 'previousQuestions'>): HistoryQuery | null {
  const sentence = tokenizeSentence(
    PARAPHRASES.reduce(
      (text, [idiom, replacement]) =>
        text.replace(idiom, replacement.toUpperCase()),
      question,
    ),
  );
  const diaryNameMatches = claimDiaryNames(sentence, diaryNames);
  claimMatch(sentence, /"[^"]+"/, 'name');
  const isFutureTense = FUTURE_PATTERN.test(getUnclaimedText(sentence));

  const weekday = claimWeekday(sentence);
  const dates = claimDates(sentence, {
    today,
    tense: isFutureTense ? 'future' : 'unknown',
    isMonthFirst: false,
  });
  const rating = claimRating(sentence);
  const limit = claimLimit(sentence);
  const names = claimNameConditions(sentence, diaryNameMatches);
  const keywords = getKeywords(sentence);
  if (dates === null || names === null || !isSelfContained(keywords))
    return null;
  if (diaryNameMatches.length > 0 && hasAmbiguousConjunction(keywords, names))
    return null;

  const isFuturePeriod =
    dates.fromDate !== null &&
    dates.fromDate >= today &&
    !/\bdid\b/.test(keywords);
  const form = readQuestionForm(keywords, isFutureTense || isFuturePeriod);
  if (form === null) return null;
  const query = {...form, ...dates, ...rating, weekday, limit, names};
  return historyQuerySchema.safeParse(query).data ?? null;
}
