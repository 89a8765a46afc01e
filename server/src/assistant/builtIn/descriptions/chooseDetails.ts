import {isEqual, sortBy} from 'es-toolkit';
import {countDaysBetween} from '@stublight/domain/time/localDates';
import type {ConcertDetails, Reading} from '../concerts/buildConcertFacts';
import type {DateContext, DateRange} from '../dates/dateRanges';
import type {DateMention} from '../dates/findDates';
import type {DetailCandidate, DetailCandidates} from './claimDetails';

interface DetailContext extends Pick<DateContext, 'today' | 'tense'> {
  /** True if the text at `offset` tells of something else than the concert: "a pint was £7". */
  isAside(offset: number): boolean;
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

/** Returns the most precise date outside the asides. */
function chooseDate(
  dates: DateMention[],
  {today, tense, isAside}: DetailContext,
): Reading<string> | undefined {
  const [period] = sortBy(dates, [
    ({start}) => Number(isAside(start)),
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
    isUncertain: period.isUncertain || hasAlternative || isAside(period.start),
  });
}

/** Returns the first value outside the asides. */
function chooseValue<Value>(
  candidates: DetailCandidate<Value>[],
  {isAside}: DetailContext,
): Reading<Value> | undefined {
  const best = candidates.find(({start}) => !isAside(start)) ?? candidates[0];
  if (best === undefined) return undefined;
  const hasAlternative = candidates.some(
    ({value}) => !isEqual(value, best.value),
  );
  return {
    value: best.value,
    isUncertain: best.isUncertain || hasAlternative || isAside(best.start),
  };
}

export function chooseDetails(
  {dates, startTimes, doorsTimes, prices, seat, rating}: DetailCandidates,
  context: DetailContext,
): ConcertDetails {
  return {
    date: chooseDate(dates, context),
    startTime: chooseValue(startTimes, context),
    doorsTime: doorsTimes[0]?.value,
    price: chooseValue(prices, context),
    seat: seat === null ? undefined : {value: seat, isUncertain: false},
    rating: rating ?? undefined,
  };
}
