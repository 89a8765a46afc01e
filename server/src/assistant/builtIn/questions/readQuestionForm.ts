import {minBy} from 'es-toolkit';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import {CONCERT_NOUNS, wordPattern} from '../text/words';

type Subject = HistoryQuery['subject'];
type QuestionForm = Pick<
  HistoryQuery,
  'intent' | 'subject' | 'selection' | 'status' | 'isFavouriteOnly'
>;
type KeywordRules<Value> = [value: Value, pattern: RegExp][];

const FAVOURITE = '(?:favou?rite|fave?)';
const SINGLE_FAVOURITE = `(?<=my (?:alltime )?)${FAVOURITE}(?: NAME)* (?:show|gig|concert)(?!s)`;

const FAVOURITE_PATTERN = wordPattern`(?!${SINGLE_FAVOURITE})${FAVOURITE}[sd]?`;
const UNRECORDED_DETAIL_PATTERN = wordPattern`at night|what time|(?:first|last) (?:song|track)|(?:show|gig|concert)s? i paid`;
const SUPPORT_PATTERN = wordPattern`support|supported|supporting|opened`;

export const FUTURE_PATTERN = wordPattern`upcoming|coming up|booked|planned|lined up|scheduled|future|will|(?:am i|i am|i'?m|are we)(?! \w+ed)|(?:do i have|have i got|got any)(?: any| a)? tickets?|(?:is|are) .*playing`;

const INTENT_RULES: KeywordRules<HistoryQuery['intent']> = [
  [
    'spending',
    wordPattern`spend|spent|spending|costs?|pay|paid|how much (?:was|were)`,
  ],
  ['mostSeen', wordPattern`most(?! recent)|mostseen|busiest`],
  ['count', wordPattern`how many|how often|number of|count|total`],
  [
    'exists',
    wordPattern`^(?:have|has|did|do|was|were|am|is|are|ever|any|anything)`,
  ],
];

const SELECTION_RULES: KeywordRules<HistoryQuery['selection']> = [
  ['first', wordPattern`first|earliest|oldest`],
  ['last', wordPattern`last|latest|newest|recent|recently|previous`],
  ['next', wordPattern`next`],
  [
    'bestRated',
    wordPattern`(?:best|highest|top)(?:rated)?|greatest|${SINGLE_FAVOURITE}`,
  ],
  ['mostExpensive', wordPattern`priciest`],
  ['cheapest', wordPattern`cheapest`],
  ['worstRated', wordPattern`worst|lowest(?:rated)?`],
];

/** Only a concert has a rating or a price, so "best venue" has no answer. */
const SCORED_SELECTIONS: HistoryQuery['selection'][] = [
  'bestRated',
  'worstRated',
  'mostExpensive',
  'cheapest',
];

const STATUS_RULES: KeywordRules<HistoryQuery['status']> = [
  ['missed', wordPattern`miss|missed|skip|skipped`],
  ['cancelled', wordPattern`cancell?ed`],
];

/** A noun directly before a name only describes it: "the band Blur". */
const SUBJECT_RULES: KeywordRules<Subject> = [
  [
    'companions',
    wordPattern`who\w* .*with(?! (?:my )?NAME)|with whom?|who (?:came|went|joined)|(?:who\w* .*)?(?:friends?|mates?|buddy|companions?)(?! NAME)`,
  ],
  [
    'artists',
    wordPattern`who[sm]?|(?:artist|band|act|singer|musician|performer)(?:s|(?! NAME))`,
  ],
  ['venues', wordPattern`wheres?|(?:venue|place)s?`],
  ['cities', wordPattern`city|cities|towns?`],
  ['countries', wordPattern`country|countries`],
  [
    'songs',
    wordPattern`(?:song|track)(?:s|(?! NAME))|setlist|what did(?: NAME)+ play`,
  ],
  ['years', wordPattern`years?`],
  [
    'concerts',
    wordPattern`(?!^show|show me)(?:${CONCERT_NOUNS.join('|')}|times)(?! (?:venue|year|buddy))`,
  ],
];

function findValues<Value>(
  rules: KeywordRules<Value>,
  keywords: string,
): Value[] {
  return rules
    .filter(([, pattern]) => pattern.test(keywords))
    .map(([value]) => value);
}

/** The subject is the first one that the question mentions. */
function readSubject(keywords: string): Subject {
  const matchingRules = SUBJECT_RULES.filter(([, pattern]) =>
    pattern.test(keywords),
  );
  return (
    minBy(matchingRules, ([, pattern]) => keywords.search(pattern))?.[0] ??
    'concerts'
  );
}

/** Rejects the combinations whose answer would ignore one of the keywords. */
function isAnswerable(
  {intent, subject, selection}: QuestionForm,
  keywords: string,
): boolean {
  if (
    SUPPORT_PATTERN.test(keywords) &&
    !(subject === 'artists' && keywords.includes('NAME'))
  )
    return false;
  if (
    subject !== 'companions' &&
    /with (my |a )?(friend|mate)s?\b(?! NAME)/.test(keywords)
  )
    return false;
  if (subject !== 'concerts' && keywords.includes('for the first time'))
    return false;
  if (UNRECORDED_DETAIL_PATTERN.test(keywords)) return false;
  switch (intent) {
    case 'spending':
      return (
        subject === 'concerts' &&
        !/\b(most(?! recent)|much time)\b/.test(keywords)
      );
    case 'mostSeen':
      return subject !== 'concerts' && selection === null;
    case 'count':
      return selection === null;
    default:
      return !(
        SCORED_SELECTIONS.includes(selection) &&
        /\b(venue|cit|countr|year|song|band|artist)/.test(keywords)
      );
  }
}

/**
 * Reads what a question asks for. `keywords` holds the keys of its unclaimed
 * tokens, with NAME, DATE or DETAIL in place of each claimed one.
 */
export function readQuestionForm(
  keywords: string,
  isFuture: boolean,
): QuestionForm | null {
  const subject = readSubject(keywords);
  const isRanking =
    subject !== 'concerts' &&
    wordPattern`(?:top|${FAVOURITE})(?! rated)(?!.* (?:${CONCERT_NOUNS.join('|')})$)`.test(
      keywords,
    );
  const [intent = 'list'] = isRanking
    ? (['mostSeen'] as const)
    : findValues(INTENT_RULES, keywords);
  const [selection = null, otherSelection] = findValues(
    SELECTION_RULES,
    isRanking ? keywords.replace('top', '') : keywords,
  );
  const defaultStatus =
    isFuture || selection === 'next' ? 'upcoming' : 'attended';
  const [status = defaultStatus, otherStatus] = findValues(
    STATUS_RULES,
    keywords,
  );
  const isFavouriteOnly = !isRanking && FAVOURITE_PATTERN.test(keywords);

  const form: QuestionForm = {
    intent,
    subject,
    selection,
    status,
    isFavouriteOnly,
  };
  return !otherSelection && !otherStatus && isAnswerable(form, keywords)
    ? form
    : null;
}
