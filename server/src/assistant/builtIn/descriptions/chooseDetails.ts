import {isEqual, minBy, sortBy} from 'es-toolkit';
import {countDaysBetween} from '@stublight/domain/time/localDates';
import type {ConcertDetails, Reading} from '../concerts/buildConcertFacts';
import type {DateContext, DateRange} from '../dates/dateRanges';
import type {DateMention} from '../dates/findDates';
import type {TextSpan} from '../text/sentence';
import type {Detail, DetailCandidates} from './claimDetails';
import {isAside, isQualified, type Outline} from './outline';

type DetailContext = Pick<DateContext, 'today' | 'tense'> & {outline: Outline};

function isDoubtful(span: TextSpan, outline: Outline): boolean {
  return isAside(span, outline) || isQualified(span, outline);
}

function countDays({fromDate, toDate}: DateRange): number {
  return countDaysBetween(fromDate, toDate);
}

/** Keeps only the parts that the whole period shares, so that "last March" gets no day. */
function toPartialDate(period: DateRange): Reading<string> {
  const {fromDate, toDate, isDayRange, isUncertain = false} = period;
  if (fromDate === toDate || isDayRange) return {value: fromDate, isUncertain};
  const value = toDate.slice(
    0,
    countDays(period) < 31 ? 'YYYY-MM'.length : 'YYYY'.length,
  );
  return {value, isUncertain: isUncertain || !fromDate.startsWith(value)};
}

/** Prefers the most precise date that is not doubtful. */
function chooseDate(
  dates: DateMention[],
  {today, tense, outline}: DetailContext,
): Reading<string> | undefined {
  const [period] = sortBy(dates, [
    date => Number(isDoubtful(date, outline)),
    ({fromDate}) => Number(tense === 'future' && fromDate <= today),
    ({isQualifier}) => Number(isQualifier ?? false),
    countDays,
  ]);
  if (period === undefined) return undefined;
  const hasAlternative = dates.some(
    ({fromDate, toDate, isQualifier}) =>
      (toDate < period.fromDate || fromDate > period.toDate) &&
      (!isQualifier || period.isQualifier),
  );
  return toPartialDate({
    ...period,
    isUncertain:
      period.isUncertain ||
      period.isApproximate ||
      hasAlternative ||
      isDoubtful(period, outline),
  });
}

/** Prefers the first value that is not doubtful. */
function chooseValue<Value>(
  details: Detail<Value>[],
  outline: Outline,
): Reading<Value> | undefined {
  const best = minBy(details, detail => Number(isDoubtful(detail, outline)));
  if (best === undefined) return undefined;
  const hasAlternative = details.some(({value}) => !isEqual(value, best.value));
  return hasAlternative || isDoubtful(best, outline)
    ? {...best, isUncertain: true}
    : best;
}

export function chooseDetails(
  {dates, startTimes, doorsTimes, prices, seats, ratings}: DetailCandidates,
  context: DetailContext,
): ConcertDetails {
  const {outline} = context;
  return {
    date: chooseDate(dates, context),
    startTime: chooseValue(startTimes, outline),
    doorsTime: doorsTimes[0]?.value,
    price: chooseValue(prices, outline),
    seat: chooseValue(seats, outline),
    rating: ratings.length === 1 ? ratings[0] : undefined,
  };
}
