import {addLocalDays, getLocalYear} from '@stublight/domain/time/localDates';
import {COUNT, parseCount, wordPattern} from '../text/words';
import {
  addUnits,
  buildMonthRange,
  buildYearRange,
  FULL_YEAR,
  getModifierOffset,
  getWeekday,
  MODIFIER,
  MONTH,
  parseMonth,
  parseYear,
  resolveAnnualPeriod,
  YEAR,
  type DateRange,
  type DateRule,
} from './dateRanges';

/** In the northern hemisphere. Winter starts in the December before its year. */
const SEASONS: Record<string, [firstMonth: number, monthCount: number]> = {
  winter: [0, 3],
  spring: [3, 3],
  easter: [3, 2],
  summer: [6, 3],
  autumn: [9, 3],
  fall: [9, 3],
  christmas: [12, 1],
};
const SEASON = `(?:${Object.keys(SEASONS).join('|')})`;

/** Without a year, a month or season needs one of these before it: "Imelda May" is no date. */
const PERIOD_CUE = String.raw`(?<=(?:\b(?:in|during|since|before|after|until|from|to|between|and|for|of|early|late|mid|around)|,)[ -](?:the )?)`;

function resolveMonthOrSeason(name: string): (year: number) => DateRange {
  const [firstMonth, monthCount] = SEASONS[name] ?? [parseMonth(name), 1];
  return year => buildMonthRange(year, firstMonth, monthCount);
}

/** Returns the calendar `unit` that is `offset` units from the one that holds `today`. */
function buildUnitRange(
  unit: string,
  offset: number,
  today: string,
): DateRange {
  const year = getLocalYear(today);
  if (unit.startsWith('y')) return buildYearRange(year + offset);
  if (unit === 'month')
    return buildMonthRange(year, Number(today.slice(5, 7)) + offset);
  const sunday = addLocalDays(
    today,
    ((7 - getWeekday(today)) % 7) + 7 * offset,
  );
  return {
    fromDate: addLocalDays(sunday, unit === 'weekend' ? -2 : -6),
    toDate: sunday,
  };
}

/** March 2019, summer of '09, June last year */
export const periodWithYearRule: DateRule = {
  pattern: wordPattern`(${MONTH}|${SEASON})[.,]? ?(?:of |in )?(${YEAR}|[05-9]\d)`,
  resolve: ([, name = '', year], context) =>
    resolveAnnualPeriod(resolveMonthOrSeason(name), {year}, context),
};

/** last March, in the summer */
const periodWithoutYearRule: DateRule = {
  pattern: wordPattern`(?:(${MODIFIER}) |${PERIOD_CUE})(${MONTH}|${SEASON})`,
  resolve: ([, modifier, name = ''], context) =>
    resolveAnnualPeriod(resolveMonthOrSeason(name), {modifier}, context),
};

/** 03/2019, 2019-03 */
const numericMonthRule: DateRule = {
  pattern: wordPattern`(0?[1-9]|1[0-2])/(${FULL_YEAR})|(${FULL_YEAR})-(0[1-9]|1[0-2])`,
  resolve: ([, month, year, isoYear, isoMonth]) =>
    buildMonthRange(Number(year ?? isoYear), Number(month ?? isoMonth)),
};

/** the past year, the next 3 months */
const rollingPeriodRule: DateRule = {
  pattern: wordPattern`(?:the |(?=past|\w+ ${COUNT} ))(last|past|next) (?:(${COUNT}) )?(day|week|month|year)s?`,
  resolve([, direction, count, unit = ''], {today}) {
    const sign = direction === 'next' ? 1 : -1;
    const boundary = addUnits(today, sign * parseCount(count), unit);
    return sign > 0
      ? {fromDate: today, toDate: boundary}
      : {fromDate: boundary, toDate: today};
  },
};

/** last year, this weekend */
const calendarUnitRule: DateRule = {
  pattern: wordPattern`(${MODIFIER}) (weekend|week|month|year|yr)(?:'?s)?`,
  resolve([, modifier, unit = ''], {today, tense}) {
    const offset = getModifierOffset(modifier);
    const period = buildUnitRange(unit, offset, today);
    const isPreviousUnit =
      offset === 0 && tense === 'past' && period.fromDate > today;
    return isPreviousUnit ? buildUnitRange(unit, -1, today) : period;
  },
};

/** two years ago */
const unitsAgoRule: DateRule = {
  pattern: wordPattern`(${COUNT}|a|(?:a )?couple(?: of)?) (month|year|yr|summer)s? (?:ago|back)`,
  resolve([, count = '', unit = ''], {today}) {
    const isApproximate = count.includes('couple');
    const offset = isApproximate ? -2 : -parseCount(count);
    return {
      ...buildUnitRange(unit === 'summer' ? 'year' : unit, offset, today),
      isUncertain: isApproximate,
    };
  },
};

/** the 90s, the 2010s */
const decadeRule: DateRule = {
  pattern: wordPattern`the '?((?:19|20)?\d0)'?s`,
  resolve: ([, year = ''], {today}) =>
    buildYearRange(parseYear(year, today), 10),
};

/** 2019, '09, in 09. "The 1975" is a name. */
const yearRule: DateRule = {
  pattern: wordPattern`(?<!\bthe )${FULL_YEAR}|'\d\d|(?<=\bin )[05-9]\d`,
  resolve: ([year = ''], {today}) => buildYearRange(parseYear(year, today)),
};

export const PERIOD_RULES = [
  periodWithYearRule,
  periodWithoutYearRule,
  numericMonthRule,
  rollingPeriodRule,
  calendarUnitRule,
  unitsAgoRule,
  decadeRule,
  yearRule,
];
