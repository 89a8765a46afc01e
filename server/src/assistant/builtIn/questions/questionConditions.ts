import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import {FULL_WEEKDAY, parseWeekday} from '../dates/dateRanges';
import {claimMatch, type Sentence} from '../text/sentence';
import {COUNT, parseCount, splitWords, wordPattern} from '../text/words';
import {
  claimDates,
  type DateCondition,
  type QuestionDateContext,
} from './questionDates';

type Conditions = Required<DateCondition> &
  Pick<HistoryQuery, 'weekday' | 'position' | 'limit'> &
  Pick<HistoryQuery, 'minTimes' | 'maxTimes' | 'minRating' | 'maxRating'>;
type Bounds = [min: number | null, max: number | null];

const ANY_DATE = {
  fromDate: null,
  toDate: null,
  month: null,
  monthDay: null,
  otherPeriods: [],
};

const ORDINAL_WORDS = splitWords(
  'second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth',
);
const POSITIONS_BY_WORD = new Map([
  ...ORDINAL_WORDS.map((word, index) => [word, index + 2] as const),
  ['twentieth', 20],
  ['fiftieth', 50],
  ['hundredth', 100],
  ['thousandth', 1_000],
]);

const COMPARISON =
  'at least|at most|(?:more|higher|better|less|fewer|lower|worse) than|over|above|under|below';
const OPEN_END = String.raw` ?\+| plus| (?:or|and) (?:more|higher|better|above|up|over|less|fewer|lower|worse|below|under)`;
const STARS = String.raw`[ -]?(?:stars?|\*|★)|/5| out of (?:5|five)`;
const RATING_VERB = String.raw`\b(?:rated?|rating|gave|given?|scored?)\b`;
const RATING_PATTERN = wordPattern`(?:(${COMPARISON}) )?(?:a )?(${COUNT})(${OPEN_END})?(?:${STARS}|(?<=${RATING_VERB}(?! me).{1,25})(?! \w+s\b(?<!less|plus)))(${OPEN_END})?`;

const ANY_RATING_PATTERN = wordPattern`(?<=(?:shows|gigs|concerts) (?:did |have )?i(?:'ve| have)? )rated?|(?<=many |my )rated|(?<=^(?:did|have) i )rated?`;

const LIMIT_PATTERN = wordPattern`(?<=\b(?:top|first|last|latest|next|best|worst) )${COUNT}(?!${STARS})|${COUNT}(?= (?:most|best|worst|top|highest|lowest|latest)\b)`;
const WEEKDAY_PATTERN = wordPattern`(?<=\ba )${FULL_WEEKDAY}|${FULL_WEEKDAY}(?:s|(?= (?:night )?(?:shows|gigs|concerts)))`;
const TIMES_PATTERN = wordPattern`(?:only |exactly )?(?:(${COMPARISON}) )?(?:(?<!at least )(once)|(twice)|(${COUNT})(${OPEN_END})? times?)(${OPEN_END})?`;
/** Only concerts are numbered, so "my 2nd venue" stays unread. */
const POSITION_PATTERN = wordPattern`(?:(\d{1,5})(?:st|nd|rd|th)|(${[...POSITIONS_BY_WORD.keys()].join('|')}))(?! (?:band|artist|venue|city|country|festival|song))|(?<=(?:show|gig|concert) )(?:number |no\.? ?|#)(\d{1,5})`;

/** Reads "more than 3", "at least 3", "3 or more" or a bare 3. */
function toBounds(count: number, comparison = '', openEnd = ''): Bounds {
  const bound = (comparison || openEnd).toLowerCase();
  if (bound === '') return [count, count];
  const step = comparison === '' || bound.startsWith('at ') ? 0 : 1;
  return /most|less|fewer|lower|worse|below|under/.test(bound)
    ? [null, count - step]
    : [count + step, null];
}

/** only once, more than twice, 3 or more times */
function claimTimes(sentence: Sentence): Bounds {
  const match = claimMatch(sentence, TIMES_PATTERN);
  if (match === null) return [null, null];
  // As in "bands I've only seen once".
  claimMatch(sentence, wordPattern`only`);
  const [, comparison, once, twice, count, innerEnd, outerEnd] = match;
  return toBounds(
    twice ? 2 : parseCount(once ?? count),
    comparison,
    innerEnd ?? outerEnd,
  );
}

/** five stars, rated at least 4, 3 stars or less */
function claimRating(sentence: Sentence): Bounds {
  const match = claimMatch(sentence, RATING_PATTERN);
  if (match === null)
    return [claimMatch(sentence, ANY_RATING_PATTERN) ? 1 : null, null];
  const [, comparison, count, innerEnd, outerEnd] = match;
  return toBounds(parseCount(count), comparison, innerEnd ?? outerEnd);
}

/** my 3rd gig, the second time, show number 100 */
function claimPosition(sentence: Sentence): number | null {
  const match = claimMatch(sentence, POSITION_PATTERN);
  if (match === null) return null;
  const [, ordinal, word = '', cardinal] = match;
  return (
    POSITIONS_BY_WORD.get(word.toLowerCase()) ?? Number(ordinal ?? cardinal)
  );
}

/** top 3, my five best */
function claimLimit(sentence: Sentence): number | null {
  const match = claimMatch(sentence, LIMIT_PATTERN);
  return match && parseCount(match[0]);
}

/** on a Friday, on Fridays */
function claimWeekday(sentence: Sentence): number | null {
  const match = claimMatch(sentence, WEEKDAY_PATTERN);
  return match && parseWeekday(match[0]);
}

/** Claims the dates and numbers of a question. Returns null if no query expresses its dates. */
export function claimConditions(
  sentence: Sentence,
  context: QuestionDateContext,
): Conditions | null {
  const weekday = claimWeekday(sentence);
  const dates = claimDates(sentence, context);
  const limit = claimLimit(sentence);
  const [minTimes, maxTimes] = claimTimes(sentence);
  const [minRating, maxRating] = claimRating(sentence);
  const position = claimPosition(sentence);
  const bounds = {minTimes, maxTimes, minRating, maxRating};
  return dates && {...ANY_DATE, ...dates, ...bounds, weekday, limit, position};
}
