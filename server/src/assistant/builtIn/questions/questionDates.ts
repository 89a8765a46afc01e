import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import {addLocalDays} from '@stublight/domain/time/localDates';
import type {DateContext} from '../dates/dateRanges';
import {findDates, type DateMention} from '../dates/findDates';
import {claimSpan, getUnclaimedText, type Sentence} from '../text/sentence';

export type DateCondition = Pick<
  HistoryQuery,
  'fromDate' | 'toDate' | 'month' | 'otherPeriods'
>;

export interface QuestionDateContext extends DateContext {
  /** "Not seen since 2019" allows 2019, whereas "shows since 2019" counts it. */
  isSinceExclusive: boolean;
}

const NO_DATE_CONDITION: DateCondition = {
  fromDate: null,
  toDate: null,
  month: null,
  otherPeriods: [],
};

const DATE_PREPOSITION_PATTERN =
  /\b(before|prior to|after|since|until|till|up to|between|over) (?:the )?$/i;
const RANGE_SEPARATORS = ['to', 'through', 'until', 'till', '-', '–'];
const ALTERNATIVE_SEPARATORS = ['or', 'or in', 'or on', ',', ', or'];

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
  {fromDate, toDate, isYearImplied, isDayRange}: DateMention,
  preposition: string | undefined,
  {tense, isSinceExclusive}: QuestionDateContext,
): Partial<DateCondition> | null {
  switch (preposition) {
    case 'before':
    case 'prior to':
      return {toDate: addLocalDays(fromDate, -1)};
    case 'after':
      return {fromDate: addLocalDays(toDate, 1)};
    case 'since':
      return {fromDate: isSinceExclusive ? addLocalDays(toDate, 1) : fromDate};
    case 'until':
    case 'till':
    case 'up to':
      return {toDate};
  }
  if (!isYearImplied || tense === 'future' || fromDate === toDate || isDayRange)
    return {fromDate, toDate};
  // "In March" means every March. No condition expresses every summer.
  const isOneMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  return isOneMonth ? {month: Number(fromDate.slice(5, 7))} : null;
}

/** Returns null unless the dates of the question form one period, or alternative ones. */
export function claimDates(
  sentence: Sentence,
  context: QuestionDateContext,
): DateCondition | null {
  const mentions = findDates(getUnclaimedText(sentence), context);
  const [first, ...others] = mentions;
  if (first === undefined) return NO_DATE_CONDITION;
  const preposition = claimMention(sentence, first);
  const last = others.at(-1);
  if (last === undefined) {
    const condition = toDateCondition(first, preposition, context);
    return condition && {...NO_DATE_CONDITION, ...condition};
  }

  claimSpan(sentence, {start: first.end, end: last.end}, 'date');
  const separators = others.map(({start}, index) =>
    sentence.text.slice(mentions[index]?.end, start).trim().toLowerCase(),
  );
  const rangeSeparators =
    preposition === 'between'
      ? ['and', '&', ...RANGE_SEPARATORS]
      : RANGE_SEPARATORS;
  if (rangeSeparators.includes(separators.join()))
    return first.fromDate <= last.toDate
      ? {...NO_DATE_CONDITION, fromDate: first.fromDate, toDate: last.toDate}
      : null;

  const areAlternatives =
    preposition === undefined &&
    separators.every(separator => ALTERNATIVE_SEPARATORS.includes(separator)) &&
    (context.tense === 'future' ||
      !mentions.some(({isYearImplied}) => isYearImplied));
  if (!areAlternatives) return null;
  const [period, ...otherPeriods] = mentions.map(({fromDate, toDate}) => ({
    fromDate,
    toDate,
  }));
  return {...NO_DATE_CONDITION, ...period, otherPeriods};
}
