import {add, isExists, lightFormat} from 'date-fns';
import {minBy, range} from 'es-toolkit';
import {
  addLocalDays,
  countDaysBetween,
  getLocalYear,
  toUtcDate,
} from '@stublight/domain/time/localDates';
import {splitWords, wordPattern} from '../text/words';

export interface DateContext {
  /** `YYYY-MM-DD` */
  today: string;
  /** With `none`, as on a poster, a date without a year is the nearest one. */
  tense: 'past' | 'future' | 'unknown' | 'none';
  /** Reads 03/04 as March 4. */
  isMonthFirst?: boolean;
  /** A year elsewhere in the text, as in "Glastonbury 2019, on 28 June". */
  statedYear?: number;
}

/** The inclusive `YYYY-MM-DD` bounds of the period that a phrase names. */
export interface DateRange {
  fromDate: string;
  toDate: string;
  /** The phrase does not determine its year: "in March". */
  isYearImplied?: boolean;
  /** The phrase may only qualify another date: "on a Friday in June 2019". */
  isQualifier?: boolean;
  /** The phrase names its first and last day: "17-18 August". */
  isDayRange?: boolean;
  /** The phrase means about that day: "two weeks ago". */
  isApproximate?: boolean;
  isUncertain?: boolean;
}

export interface DateRule {
  pattern: RegExp;
  /** `groups` holds the match and its capture groups in lower case. */
  resolve(
    groups: (string | undefined)[],
    context: DateContext,
  ): DateRange | undefined;
}

export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const FULL_WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)`;
export const FULL_YEAR = String.raw`(?:19[5-9]\d|20\d\d)`;
export const YEAR = String.raw`(?:${FULL_YEAR}|'\d\d|(?:last|this|next) y(?:ea)?r)`;
export const MODIFIER = '(?:last|this past|this coming|this|next)';

const MONTH_PREFIXES = splitWords(
  'jan feb mar apr may jun jul aug sep oct nov dec',
);
const WEEKDAY_PREFIXES = splitWords('sun mon tue wed thu fri sat');
const MODIFIER_OFFSETS: Record<string, number> = {
  last: -1,
  'this past': -1,
  next: 1,
  'this coming': 1,
};

/** A day and month fall on the same weekday again within this many years. */
const WEEKDAY_CYCLE_YEARS = 11;
const MAX_TWO_DIGIT_YEARS_AHEAD = 5;

const CALENDAR_WORD_PATTERN = wordPattern`^(?:${MONTH}|${FULL_WEEKDAY}s?|${FULL_YEAR}|spring|summer|autumn|fall|winter)$`;

export function isCalendarWord(word: string): boolean {
  return CALENDAR_WORD_PATTERN.test(word);
}

/** Returns 1 to 12. */
export function parseMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

/** Returns 0 for Sunday. */
export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3).toLowerCase());
}

/** Returns -1 for "last", 1 for "next" and otherwise 0. */
export function getModifierOffset(modifier = ''): number {
  return MODIFIER_OFFSETS[modifier] ?? 0;
}

/** Reads "2019", "'19", "19" or "last year". */
export function parseYear(text: string, today: string): number {
  const currentYear = getLocalYear(today);
  const digits = text.replace(/\D/g, '');
  if (digits === '') return currentYear + getModifierOffset(text.split(' ')[0]);
  if (digits.length === 4) return Number(digits);
  const year = 2000 + Number(digits);
  return year > currentYear + MAX_TWO_DIGIT_YEARS_AHEAD ? year - 100 : year;
}

export function getWeekday(localDate: string): number {
  return toUtcDate(localDate).getUTCDay();
}

/** `unit` is "day", "week", "month" or "year". */
export function addUnits(
  localDate: string,
  count: number,
  unit: string,
): string {
  const date = add(`${localDate}T12:00`, {[`${unit}s`]: count});
  return lightFormat(date, 'yyyy-MM-dd');
}

export function toDayRange(localDate: string): DateRange {
  return {fromDate: localDate, toDate: localDate};
}

/** Returns undefined for a day that does not exist. */
export function buildDayRange(
  year: number,
  month: number,
  day: number,
): DateRange | undefined {
  return isExists(year, month - 1, day)
    ? toDayRange(lightFormat(new Date(year, month - 1, day), 'yyyy-MM-dd'))
    : undefined;
}

/** A `firstMonth` outside 1 to 12 moves into the adjacent years. */
export function buildMonthRange(
  year: number,
  firstMonth: number,
  monthCount = 1,
): DateRange {
  const getFirstDay = (month: number): string =>
    new Date(Date.UTC(year, month - 1)).toISOString().slice(0, 10);
  return {
    fromDate: getFirstDay(firstMonth),
    toDate: addLocalDays(getFirstDay(firstMonth + monthCount), -1),
  };
}

export function buildYearRange(year: number, yearCount = 1): DateRange {
  return buildMonthRange(year, 1, 12 * yearCount);
}

interface YearConstraints {
  year?: string;
  modifier?: string;
  /** 0 for Sunday. */
  weekday?: number;
}

function chooseOccurrence(
  occurrences: DateRange[],
  modifier: string | undefined,
  {today, tense}: DateContext,
): DateRange | undefined {
  const offset = getModifierOffset(modifier);
  if (offset < 0) return occurrences.findLast(({toDate}) => toDate < today);
  if (offset > 0) return occurrences.find(({fromDate}) => fromDate > today);
  if (tense === 'future')
    return occurrences.find(({toDate}) => toDate >= today);
  if (tense === 'past' || (tense === 'unknown' && modifier === undefined))
    return occurrences.findLast(({fromDate}) => fromDate <= today);
  return minBy(occurrences, ({fromDate}) =>
    Math.abs(countDaysBetween(today, fromDate)),
  );
}

/** Picks the year of a period that recurs, such as "March" or "Friday 14 June". */
export function resolveAnnualPeriod(
  buildRange: (year: number) => DateRange | undefined,
  {year, modifier, weekday}: YearConstraints,
  context: DateContext,
): DateRange | undefined {
  const {today, tense, statedYear} = context;
  const matchesWeekday = ({fromDate}: DateRange): boolean =>
    weekday === undefined || getWeekday(fromDate) === weekday;

  if (year !== undefined) {
    const period = buildRange(parseYear(year, today));
    return period && {...period, isUncertain: !matchesWeekday(period)};
  }
  const statedPeriod =
    statedYear && !modifier ? buildRange(statedYear) : undefined;
  if (statedPeriod && matchesWeekday(statedPeriod))
    return {...statedPeriod, isUncertain: weekday === undefined};

  const currentYear = getLocalYear(today);
  const occurrences = range(
    currentYear - WEEKDAY_CYCLE_YEARS,
    currentYear + 2,
  ).flatMap(candidateYear => buildRange(candidateYear) ?? []);
  const weekdayContext: DateContext =
    weekday !== undefined && tense === 'unknown'
      ? {...context, tense: 'none'}
      : context;
  const period =
    chooseOccurrence(
      occurrences.filter(matchesWeekday),
      modifier,
      weekdayContext,
    ) ?? chooseOccurrence(occurrences, modifier, context);
  const hasYearConstraint =
    (modifier ?? weekday) !== undefined ||
    tense === 'past' ||
    tense === 'future';
  return (
    period && {
      ...period,
      isYearImplied: (modifier ?? weekday) === undefined,
      isUncertain: !hasYearConstraint || !matchesWeekday(period),
    }
  );
}
