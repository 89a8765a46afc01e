import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {
  FULL_WEEKDAY,
  parseWeekday,
  type DateContext,
} from '../dates/dateRanges';
import {findDates, type DateMention} from '../dates/findDates';
import {
  claimMatch,
  claimSpan,
  getUnclaimedText,
  type Sentence,
} from '../text/sentence';
import {COUNT, parseCount, wordPattern} from '../text/words';

type DateCondition = Pick<HistoryQuery, 'fromDate' | 'toDate' | 'month'>;

const NO_DATE_CONDITION: DateCondition = {
  fromDate: null,
  toDate: null,
  month: null,
};

const COMPARISON =
  'at least|at most|(?:more|higher|better|less|fewer|lower|worse) than|over|above|under|below';
const OPEN_END = String.raw` ?\+| plus| (?:or|and) (?:more|higher|better|above|up|over|less|fewer|lower|worse|below|under)`;
const STARS = String.raw`[ -]?(?:stars?|\*|★)|/5| out of (?:5|five)`;
const RATING_VERB = String.raw`\b(?:rated?|rating|gave|given?|scored?)\b`;
const RATING_PATTERN = wordPattern`(?:(${COMPARISON}) )?(?:a )?(${COUNT})(${OPEN_END})?(?:${STARS}|(?<=${RATING_VERB}(?! me).{1,25})(?! \w+s\b(?<!less|plus)))(${OPEN_END})?`;

const ANY_RATING_PATTERN = wordPattern`(?<=(?:shows|gigs|concerts) (?:did |have )?i(?:'ve| have)? )rated?|(?<=many |my )rated`;

const LIMIT_PATTERN = wordPattern`(?<=\b(?:top|first|last|latest|next|best|worst) )${COUNT}|${COUNT}(?= (?:most|best|worst|top|highest|lowest|latest)\b)`;
const WEEKDAY_PATTERN = wordPattern`(?<=\ba )${FULL_WEEKDAY}|${FULL_WEEKDAY}(?:s|(?= (?:night )?(?:shows|gigs|concerts)))`;
const DATE_PREPOSITION_PATTERN =
  /\b(before|prior to|after|since|until|till|up to|between|over) (?:the )?$/i;
const RANGE_SEPARATOR_PATTERN = /^ ?(?:to|through|until|till|[-–]) ?$/i;

/** five stars, rated at least 4, 3 stars or less */
export function claimRating(
  sentence: Sentence,
): Pick<HistoryQuery, 'minRating' | 'maxRating'> {
  const match = claimMatch(sentence, RATING_PATTERN);
  if (match === null)
    return {
      minRating: claimMatch(sentence, ANY_RATING_PATTERN) ? 1 : null,
      maxRating: null,
    };
  const [, comparison = '', count, innerEnd, outerEnd] = match;
  const rating = parseCount(count);
  const bound = comparison || (innerEnd ?? outerEnd);
  if (bound === undefined) return {minRating: rating, maxRating: rating};
  const step = comparison === '' || /^at /i.test(comparison) ? 0 : 1;
  return /most|less|fewer|lower|worse|below|under/i.test(bound)
    ? {minRating: null, maxRating: rating - step}
    : {minRating: rating + step, maxRating: null};
}

/** top 3, my five best */
export function claimLimit(sentence: Sentence): number | null {
  const match = claimMatch(sentence, LIMIT_PATTERN);
  return match && parseCount(match[0]);
}

/** on a Friday, on Fridays */
export function claimWeekday(sentence: Sentence): number | null {
  const match = claimMatch(sentence, WEEKDAY_PATTERN);
  return match && parseWeekday(match[0]);
}

/** Claims `mention` with the preposition before it, and returns that preposition. */
function claimMention(
  sentence: Sentence,
  mention: DateMention,
): string | undefined {
  const match = DATE_PREPOSITION_PATTERN.exec(
    sentence.text.slice(0, mention.start),
  );
  claimSpan(
    sentence,
    {start: match?.index ?? mention.start, end: mention.end},
    'date',
  );
  return match?.[1]?.toLowerCase();
}

function toDateCondition(
  {fromDate, toDate, isYearImplied}: DateMention,
  preposition: string | undefined,
  {tense}: DateContext,
): Partial<DateCondition> | null {
  switch (preposition) {
    case 'before':
    case 'prior to':
      return {toDate: addLocalDays(fromDate, -1)};
    case 'after':
      return {fromDate: addLocalDays(toDate, 1)};
    case 'since':
      return {fromDate};
    case 'until':
    case 'till':
    case 'up to':
      return {toDate};
  }
  if (!isYearImplied || tense === 'future' || fromDate === toDate)
    return {fromDate, toDate};
  // "In March" means every March. No condition expresses every summer.
  const isOneMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  return isOneMonth ? {month: Number(fromDate.slice(5, 7))} : null;
}

/** Returns null unless the dates of the question form one period. */
export function claimDates(
  sentence: Sentence,
  context: DateContext,
): DateCondition | null {
  const [first, second, third] = findDates(getUnclaimedText(sentence), context);
  if (first === undefined) return NO_DATE_CONDITION;
  const preposition = claimMention(sentence, first);
  if (second === undefined) {
    const condition = toDateCondition(first, preposition, context);
    return condition && {...NO_DATE_CONDITION, ...condition};
  }
  const separator = sentence.text.slice(first.end, second.start);
  const isRange =
    RANGE_SEPARATOR_PATTERN.test(separator) ||
    (preposition === 'between' && /^ (and|&) $/i.test(separator));
  if (!isRange || third !== undefined) return null;
  claimSpan(sentence, {start: first.end, end: second.end}, 'date');
  return {fromDate: first.fromDate, toDate: second.toDate, month: null};
}
