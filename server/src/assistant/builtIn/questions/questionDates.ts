import {pick} from 'es-toolkit';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import {addLocalDays} from '@stublight/domain/time/localDates';
import type {DateContext} from '../dates/dateRanges';
import {findDates, type DateMention} from '../dates/findDates';
import {
  claimSpan,
  getUnclaimedText,
  type Sentence,
  type TextSpan,
} from '../text/sentence';
import {wordPattern} from '../text/words';

export type DateCondition = Partial<
  Pick<
    HistoryQuery,
    'fromDate' | 'toDate' | 'month' | 'monthDay' | 'otherPeriods'
  >
>;

export interface QuestionDateContext extends DateContext {
  /** "Not seen since 2019" allows 2019, whereas "shows since 2019" counts it. */
  isSinceExclusive: boolean;
  /** With "ever" or "how many gigs", "on Friday" means every Friday. */
  coversAllYears: boolean;
}

type Relation =
  'in' | 'between' | 'before' | 'after' | 'since' | 'until' | 'unsupported';

/** The text before and after a period. The first row that matches applies. */
const RELATIONS: [relation: Relation, before: RegExp, after?: RegExp][] = [
  ['unsupported', wordPattern`(?:around|this time)$`],
  // "2016-19" and "winter 2016/17" end in a part that no date rule reads.
  ['unsupported', /$/, /^[-/]\d/],
  [
    'since',
    wordPattern`from$`,
    /^ (?:onwards?|on\b(?! (?!in |at |with )\w)|(?:up )?(?:to|until|till) now)/i,
  ],
  ['since', wordPattern`since(?: the)?$`],
  ['before', wordPattern`(?:before|prior to)(?: the)?$`],
  ['after', wordPattern`after(?: the)?$`],
  ['until', wordPattern`(?:until|till|up to|by)(?: the)?$`],
  ['between', wordPattern`between(?: the)?$`],
];
const RANGE_SEPARATORS = ['to', 'through', 'until', 'till', '-', '–'];
const ALTERNATIVE_SEPARATORS = ['or', 'or in', 'or on', ',', ', or'];
/** "Two weeks ago" covers this many days on each side. */
const APPROXIMATE_DAY_COUNT = 3;

/** Claims `span` with the words that relate the question to it. */
function claimRelation(sentence: Sentence, {start, end}: TextSpan): Relation {
  for (const [relation, before, after = /^/] of RELATIONS) {
    const prefix = before.exec(sentence.text.slice(0, start).trimEnd());
    const suffix = after.exec(sentence.text.slice(end));
    if (prefix === null || suffix === null) continue;
    claimSpan(
      sentence,
      {start: prefix.index, end: end + suffix[0].length},
      'date',
    );
    return relation;
  }
  claimSpan(sentence, {start, end}, 'date');
  return 'in';
}

function readPeriod(
  {fromDate, toDate, ...period}: DateMention,
  {tense, coversAllYears}: QuestionDateContext,
): DateCondition | null {
  if (period.isApproximate) {
    return {
      fromDate: addLocalDays(fromDate, -APPROXIMATE_DAY_COUNT),
      toDate: addLocalDays(toDate, APPROXIMATE_DAY_COUNT),
    };
  }
  if (period.isYearImplied && fromDate === toDate)
    return {monthDay: fromDate.slice('YYYY-'.length)};
  const isRecurring = period.isYearImplied || period.isQualifier;
  if (!isRecurring || tense === 'future') return {fromDate, toDate};
  // "In March" means every March. No condition expresses every summer or every 4-6 May.
  if (fromDate === toDate || period.isDayRange)
    return coversAllYears ? null : {fromDate, toDate};
  const isOneMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  return isOneMonth ? {month: Number(fromDate.slice(5, 7))} : null;
}

function readRelation(
  relation: Relation,
  period: DateMention,
  context: QuestionDateContext,
): DateCondition | null {
  const {fromDate, toDate} = period;
  if (relation === 'before') return {toDate: addLocalDays(fromDate, -1)};
  if (
    relation === 'after' ||
    (relation === 'since' && context.isSinceExclusive)
  )
    return {fromDate: addLocalDays(toDate, 1)};
  if (relation === 'since') return {fromDate};
  return relation === 'until' ? {toDate} : readPeriod(period, context);
}

/** Returns null unless the dates of the question form one period, or alternative ones. */
export function claimDates(
  sentence: Sentence,
  context: QuestionDateContext,
): DateCondition | null {
  const mentions = findDates(getUnclaimedText(sentence), context);
  const [first, ...others] = mentions;
  if (first === undefined) return {};
  const last = others.at(-1) ?? first;
  const relation = claimRelation(sentence, {start: first.start, end: last.end});
  if (relation === 'unsupported') return null;
  if (first === last) return readRelation(relation, first, context);

  const separators = others.map(({start}, index) =>
    sentence.text.slice(mentions[index]?.end, start).trim().toLowerCase(),
  );
  if (['before', 'after', 'until'].includes(relation)) return null;
  const isRange =
    RANGE_SEPARATORS.includes(separators.join()) ||
    (relation === 'between' && ['and', '&'].includes(separators.join()));
  if (isRange && first.fromDate <= last.toDate)
    return {fromDate: first.fromDate, toDate: last.toDate};

  const areAlternatives =
    relation === 'in' &&
    separators.every(separator => ALTERNATIVE_SEPARATORS.includes(separator)) &&
    (context.tense === 'future' ||
      !mentions.some(({isYearImplied}) => isYearImplied));
  const [period, ...otherPeriods] = mentions.map(mention =>
    pick(mention, ['fromDate', 'toDate']),
  );
  return areAlternatives ? {...period, otherPeriods} : null;
}
