import {en as chrono} from 'chrono-node';
import {format} from 'date-fns';
import {range} from 'es-toolkit';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {COUNT, wordPattern} from '../text/words';
import {
  buildDayRange,
  FULL_WEEKDAY,
  FULL_YEAR,
  getModifierOffset,
  getWeekday,
  MODIFIER,
  MONTH,
  parseMonth,
  parseWeekday,
  resolveAnnualPeriod,
  toDayRange,
  WEEKDAY,
  YEAR,
  type DateContext,
  type DateRange,
  type DateRule,
} from './dateRanges';

type DayParts = Partial<
  Record<'weekday' | 'day' | 'lastDay' | 'month' | 'year', string>
>;

const ORDINAL_WORD =
  '(?:(?:twenty|thirty)[ -])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|[a-z]{3,5}teen|twentie|thirtie)th)';
const DAY = String.raw`(?:\d{1,2}(?:st|nd|rd|th)?|${ORDINAL_WORD})`;
const LAST_DAY = String.raw`(?: ?(?:[-–&]|to|and) ?(\d{1,2})(?:st|nd|rd|th)?(?![:.]?\d| ?[ap]m))`;
const WEEKDAY_PREFIX = String.raw`(?:(${WEEKDAY})\W{1,3})?`;
const YEAR_SUFFIX = String.raw`(?:[.,]{0,2}[ /-]?(?:of |in )?(${YEAR}|\d\d(?![:.]\d|\+| ?[ap]m)))?`;

const MAX_DAYS_IN_TWO_MONTHS = 62;

const HOLIDAYS: [pattern: string, month: number, day: number][] = [
  ["new year'?s day", 1, 1],
  ["new year'?s(?: eve)?|nye|hogmanay", 12, 31],
  ["valentine'?s(?: day)?", 2, 14],
  ["st\\.? patrick'?s day", 3, 17],
  ['halloween', 10, 31],
  ['bonfire night', 11, 5],
  ['(?:christmas|xmas) eve', 12, 24],
  ['(?:christmas|xmas) day', 12, 25],
  ['boxing day', 12, 26],
];

/** Reads "14", "14th" or "fourteenth". Returns NaN for another word. */
function parseDay(text: string): number {
  if (/^\d/.test(text)) return parseInt(text, 10);
  const [result] = chrono.GB.parse(`${text} January`);
  return result?.start.isCertain('day') ? result.date().getDate() : NaN;
}

/** Either day of "17-18 August" can be the concert's, so a range is uncertain. */
function resolveDay(
  {day = '', lastDay, month = '', year, weekday}: DayParts,
  context: DateContext,
): DateRange | undefined {
  const monthNumber = Number(month) || parseMonth(month);
  const dayNumber = parseDay(day);
  const period = resolveAnnualPeriod(
    fullYear => buildDayRange(fullYear, monthNumber, dayNumber),
    {year, weekday: weekday ? parseWeekday(weekday) : undefined},
    context,
  );
  if (period === undefined || lastDay === undefined) return period;
  const dayCount = Math.max(0, Number(lastDay) - dayNumber);
  const toDate = addLocalDays(period.fromDate, dayCount);
  return {...period, toDate, isDayRange: true, isUncertain: true};
}

/** 2019-03-14 */
const isoDateRule: DateRule = {
  pattern: wordPattern`(${FULL_YEAR})[-/.](\d\d?)[-/.](\d\d?)`,
  resolve: ([, year, month, day]) =>
    buildDayRange(Number(year), Number(month), Number(day)),
};

/** 14/03/2019, 3.14.19, on 14/3 */
const numericDateRule: DateRule = {
  pattern: wordPattern`${WEEKDAY_PREFIX}(\d\d?)[-/.](\d\d?)(?:[-/.](${FULL_YEAR}|\d\d)|(?<=(?:on|${WEEKDAY}) \d+/\d+))`,
  resolve([, weekday, first, second, year], context) {
    const orders = [
      [second, first],
      [first, second],
    ];
    if (context.isMonthFirst) orders.reverse();
    const readings = orders.flatMap(
      ([month, day]) => resolveDay({weekday, day, month, year}, context) ?? [],
    );
    const [reading = readings[0], alternative] = readings.filter(
      ({isUncertain}) => !isUncertain,
    );
    const isAmbiguous =
      alternative && alternative.fromDate !== reading?.fromDate;
    return reading && isAmbiguous ? {...reading, isUncertain: true} : reading;
  },
};

/** Friday the 14th of March 2019, 14MAR19, 14-16 March */
const dayMonthRule: DateRule = {
  pattern: wordPattern`${WEEKDAY_PREFIX}(?:the )?(${DAY})${LAST_DAY}?\.?[ /-]?(?:of )?(${MONTH})(?! \d\d?,? ${FULL_YEAR})${YEAR_SUFFIX}`,
  resolve: ([, weekday, day, lastDay, month, year], context) =>
    resolveDay({weekday, day, lastDay, month, year}, context),
};

/** Friday, March 14th, 2019, March 14-16 */
const monthDayRule: DateRule = {
  pattern: wordPattern`${WEEKDAY_PREFIX}(${MONTH})\.? ?(?:the )?(${DAY})(?!\d| time)(?:${LAST_DAY}(?! ${MONTH}))?${YEAR_SUFFIX}`,
  resolve([, weekday, month, day = '', lastDay, year], context) {
    const period = resolveDay({weekday, day, lastDay, month, year}, context);
    // Where the day comes first, "July 24" can be July 2024.
    const mayBeYear =
      !context.isMonthFirst && !weekday && !year && /^\d\d$/.test(day);
    return period && mayBeYear ? {...period, isUncertain: true} : period;
  },
};

/** Halloween 2019, last New Year's Eve */
const holidayRules = HOLIDAYS.map(([name, month, day]): DateRule => ({
  pattern: wordPattern`(?:(${MODIFIER}) )?(?:${name})(?: night)?${YEAR_SUFFIX}`,
  resolve: ([, modifier, year], context) =>
    resolveAnnualPeriod(
      candidateYear => buildDayRange(candidateYear, month, day),
      {modifier, year},
      context,
    ),
}));

/** last night, tomorrow, three days ago, in two weeks */
const relativeDayRule: DateRule = {
  pattern: wordPattern`yesterday|today|tonight|tomorrow|tmrw?|last (?:night|nite)|(?:${COUNT}|a|a couple of|a few) (?:day|night|week)s? ago|in (?:${COUNT}|a) (?:day|week)s?`,
  resolve([phrase = ''], {today, tense}) {
    // In "saw ten bands in two days", it is a duration.
    if (phrase.startsWith('in ') && (tense === 'past' || tense === 'none'))
      return undefined;
    const now = new Date(`${today}T12:00`);
    const date = chrono.casual.parseDate(
      phrase.replace('nite', 'night').replace(/night(?=s? ago)/, 'day'),
      now,
    );
    if (date === null) return undefined;
    return {
      ...toDayRange(format(date, 'yyyy-MM-dd')),
      isApproximate: /week|few|couple/.test(phrase),
    };
  },
};

/** A bare weekday is a date only after a place, so that "Taking Back Sunday" stays a name. */
const WEEKDAY_CUE = String.raw`(?<=\bon )|(?=${FULL_WEEKDAY} (?:night|evening))|(?<=\b(?:at|in) (?:(?!saw|see)[^.]){1,60})(?=${FULL_WEEKDAY})`;

/** last Friday, on Saturday */
const weekdayRule: DateRule = {
  pattern: wordPattern`(?:(${MODIFIER}) |${WEEKDAY_CUE})(?<!\b(?:a|the last) )(${WEEKDAY})`,
  resolve([, modifier, weekday = ''], {today, tense}) {
    const offset = getModifierOffset(modifier);
    const daysAhead = (parseWeekday(weekday) - getWeekday(today) + 7) % 7;
    const isQualifier = modifier === undefined;
    // On a Friday, "on Friday" seldom means today.
    if (daysAhead === 0) {
      const period = toDayRange(addLocalDays(today, 7 * offset));
      return {...period, isQualifier, isUncertain: isQualifier};
    }
    const isFutureTense =
      tense === 'future' || (modifier === 'this' && tense !== 'past');
    const isFuture = offset === 0 ? isFutureTense : offset > 0;
    return {
      ...toDayRange(addLocalDays(today, isFuture ? daysAhead : daysAhead - 7)),
      isQualifier,
      // Speakers disagree on whether "next Friday" is in this week.
      isUncertain: modifier === 'next' || (!modifier && tense === 'unknown'),
    };
  },
};

/** on the 20th */
const dayOfMonthRule: DateRule = {
  pattern: wordPattern`(?<=\bon )the (\d\d?)(?:st|nd|rd|th)(?! anniversary)`,
  resolve([, day], {today, tense}) {
    const direction = tense === 'future' ? 1 : -1;
    const date = range(MAX_DAYS_IN_TWO_MONTHS)
      .map(dayCount => addLocalDays(today, direction * dayCount))
      .find(localDate => Number(localDate.slice(-2)) === Number(day));
    return date === undefined
      ? undefined
      : {...toDayRange(date), isQualifier: true, isUncertain: true};
  },
};

export const DAY_RULES = [
  isoDateRule,
  numericDateRule,
  dayMonthRule,
  monthDayRule,
  ...holidayRules,
  relativeDayRule,
  weekdayRule,
  dayOfMonthRule,
];
