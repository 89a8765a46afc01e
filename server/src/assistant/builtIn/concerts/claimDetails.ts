import {capitalize, compact, sortBy, uniq} from 'es-toolkit';
import {countDaysBetween} from '@stublight/domain/time/localDates';
import {isAmbiguousTime, parseTimes} from '@stublight/domain/time/parseTimes';
import type {ConcertFacts} from '../../AssistantProvider';
import type {DateContext, DateRange, DateRule} from '../dates/dateRanges';
import {findDates} from '../dates/findDates';
import {
  claimAllMatches,
  claimMatch,
  claimSpan,
  getUnclaimedText,
  type Sentence,
} from '../text/sentence';
import {parseCount, wordPattern} from '../text/words';
import {parseStatedPrice, PRICE_PATTERN} from './statedPrices';

export type ConcertDetails = Pick<
  ConcertFacts,
  | 'date'
  | 'startTime'
  | 'doorsTime'
  | 'price'
  | 'seat'
  | 'rating'
  | 'uncertainFields'
>;

interface DetailContext extends Pick<DateContext, 'today' | 'tense'> {
  /** Decides the order of a numeric date, and which dollar "$" is. */
  country: string | undefined;
  dateRules?: DateRule[];
}

export interface Reading<Value> {
  value: Value;
  isUncertain: boolean;
}

const TIME_PATTERN = wordPattern`\d\d?(?:[:.]\d\d)? ?[ap]\.?m\.?|\d\d?:\d\d(?! club)`;
const SEAT_PATTERN = wordPattern`(section|sec|block|row|seats?)[:.]? ?([a-z]?\d{1,4}[a-z]?|([a-z])\3?)`;
const STANDING_PATTERN = wordPattern`general admission|(?:stalls )?standing(?! ovation| in| next| at)|(?:front|back) row`;
const RATING_PATTERN = wordPattern`(?<![./]|\bon )([1-5]|one|two|three|four|five)(?:[ -]?stars?|/5(?!/)| out of (?:5|five))`;

/** Precedes a date or a time that is not the concert's. */
const TRANSACTION_PATTERN =
  /\b(on sale|purchased?|order(ed)?|issued|printed|booked)( date| on)?\W*$/i;
const DOORS_PATTERN = /\b(doors?|gates?)( open| at)*\W*$/i;
const END_TIME_PATTERN = /(\b(curfew|until|till|ends?)\W*|¦ ?[-–] ?)$/i;

function countDays({fromDate, toDate}: DateRange): number {
  return countDaysBetween(fromDate, toDate);
}

/** Keeps only the parts that the whole period shares, so that "last March" gets no day. */
function toPartialDate(period: DateRange): Reading<string> {
  const {fromDate, toDate, isUncertain = false} = period;
  if (fromDate === toDate) return {value: fromDate, isUncertain};
  const value = toDate.slice(
    0,
    countDays(period) < 31 ? 'YYYY-MM'.length : 'YYYY'.length,
  );
  return {value, isUncertain: isUncertain || !fromDate.startsWith(value)};
}

/** Claims every date, and returns the most precise one. */
function claimDate(
  sentence: Sentence,
  context: DetailContext,
): Reading<string> | undefined {
  const text = getUnclaimedText(sentence);
  const isMonthFirst = context.country === 'United States';
  const mentions = findDates(
    text,
    {...context, isMonthFirst},
    context.dateRules,
  );
  for (const mention of mentions) claimSpan(sentence, mention, 'date');

  const candidates = mentions.filter(
    ({start}) => !TRANSACTION_PATTERN.test(text.slice(0, start)),
  );
  const futureCandidates = candidates.filter(
    ({fromDate}) => fromDate > context.today,
  );
  const prefersFuture =
    context.tense === 'future' && futureCandidates.length > 0;
  const [period] = sortBy(prefersFuture ? futureCandidates : candidates, [
    ({isQualifier}) => Number(isQualifier ?? false),
    countDays,
  ]);
  if (period === undefined) return undefined;
  const hasConflict = candidates.some(
    ({fromDate, toDate}) =>
      toDate < period.fromDate || fromDate > period.toDate,
  );
  return toPartialDate({
    ...period,
    isUncertain: period.isUncertain || hasConflict,
  });
}

/** Prefers the start time to the doors time. */
function claimStartTime(sentence: Sentence): Reading<string> | undefined {
  const matches = claimAllMatches(sentence, TIME_PATTERN);
  const text = getUnclaimedText(sentence);
  const follows = (pattern: RegExp, {index}: RegExpExecArray): boolean =>
    pattern.test(text.slice(0, index));
  const startMatches = matches.filter(
    match =>
      !follows(TRANSACTION_PATTERN, match) && !follows(END_TIME_PATTERN, match),
  );
  const [timeText] =
    startMatches.find(match => !follows(DOORS_PATTERN, match)) ??
    startMatches[0] ??
    [];
  if (timeText === undefined) return undefined;
  const [time] = parseTimes(timeText) ?? [];
  if (time === undefined) return undefined;
  return {
    value: time,
    isUncertain: isAmbiguousTime(timeText) || startMatches.length > 2,
  };
}

function claimPrice(
  sentence: Sentence,
  country: string | undefined,
): Reading<ConcertFacts['price']> | undefined {
  const matches = claimAllMatches(sentence, PRICE_PATTERN);
  const [match] = matches;
  if (match === undefined) return undefined;
  return {
    value: parseStatedPrice(match[0], country),
    isUncertain: matches.some(([text]) => text !== match[0]),
  };
}

function claimSeat(sentence: Sentence): string | null {
  const standingArea = claimMatch(sentence, STANDING_PATTERN)?.[0];
  const parts = claimAllMatches(sentence, SEAT_PATTERN).map(
    ([, label = '', value = '']) =>
      `${capitalize(label)} ${value.toUpperCase()}`,
  );
  if (parts.length > 0) return uniq(parts).join(', ');
  return standingArea === undefined ? null : capitalize(standingArea);
}

/** Claims everything that is not a name: the date, time, price, seat and rating. */
export function claimDetails(
  sentence: Sentence,
  context: DetailContext,
): ConcertDetails {
  const price = claimPrice(sentence, context.country);
  const ratingText = claimMatch(sentence, RATING_PATTERN)?.[1];
  const seat = claimSeat(sentence);
  const date = claimDate(sentence, context);
  const startTime = claimStartTime(sentence);
  return {
    date: date?.value ?? null,
    startTime: startTime?.value ?? null,
    doorsTime: null,
    price: price?.value ?? null,
    seat,
    rating: ratingText === undefined ? null : parseCount(ratingText),
    uncertainFields: compact([
      date?.isUncertain && 'date',
      startTime?.isUncertain && 'startTime',
      price?.isUncertain && 'priceMinorUnits',
    ] as const),
  };
}
