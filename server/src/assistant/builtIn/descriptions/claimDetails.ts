import {capitalize, partition, uniq} from 'es-toolkit';
import {isAmbiguousTime, parseTimes} from '@stublight/domain/time/parseTimes';
import type {ConcertFacts} from '../../AssistantProvider';
import type {Reading} from '../concerts/buildConcertFacts';
import {parseStatedPrice, PRICE_PATTERN} from '../concerts/statedPrices';
import type {DateContext} from '../dates/dateRanges';
import {findDates, type DateMention} from '../dates/findDates';
import {
  claimAllMatches,
  claimMatch,
  claimSpan,
  getMatchSpan,
  getUnclaimedText,
  maskSpan,
  type Sentence,
} from '../text/sentence';
import {parseCount, wordPattern} from '../text/words';

export interface DetailCandidate<Value> extends Reading<Value> {
  /** The offset in the text. */
  start: number;
}

interface TimeCandidates {
  startTimes: DetailCandidate<string>[];
  doorsTimes: DetailCandidate<string>[];
}

export interface DetailCandidates
  extends TimeCandidates, Pick<ConcertFacts, 'seat' | 'rating'> {
  dates: DateMention[];
  prices: DetailCandidate<ConcertFacts['price']>[];
}

/** The 8 of "at 8", but not the 12 of "at 12 Bar Club". */
const BARE_HOUR = String.raw`(?<=\b(?:at|doors) (?:about |around )?)(?<hour>1[0-2]|[1-9])(?:\.(?<minute>[0-5]\d))?(?: ?o'?clock| ?ish)?(?= ?(?:$|[^\w ])| (?:on|in|at|with|and|but|for|sharp)\b)`;
const TIME_PATTERN = wordPattern`\d\d?(?:[:.]\d\d)? ?[ap]\.?m\.?|\d\d?:\d\d(?! club)|${BARE_HOUR}(?![:.]\d)`;
const SEAT_PATTERN = wordPattern`(section|sec|block|row|seats?)[:.]? ?([a-z]?\d{1,4}[a-z]?|(?<=\W)([a-z])\3?)`;
const STANDING_PATTERN = wordPattern`general admission|(?:stalls )?standing(?! ovation| in| next| at)|(?:front|back) row`;
const RATING_PATTERN = wordPattern`(?<![./]|\bon )([1-5]|one|two|three|four|five)(?:[ -]?stars?|/5(?!/)| out of (?:5|five))`;

/** Precedes a date or a time that is not the concert's. */
const OTHER_EVENT_PATTERN =
  /\b(on sale|purchased?|order(ed)?|issued|printed|booked|since)( date| on)?\W*$/i;
const DOORS_PATTERN = /\b(doors?|gates?)( open(ed)?| were| at)*[\s:]*$/i;
const END_TIME_PATTERN =
  /(\b(curfew|until|till|end(s|ed)?|finish(es|ed)?)( at)?\W*|¦ ?[-–] ?)$/i;

function claimDates(sentence: Sentence, context: DateContext): DateMention[] {
  const text = getUnclaimedText(sentence);
  const mentions = findDates(text, context);
  for (const mention of mentions) claimSpan(sentence, mention, 'date');
  return mentions.filter(
    ({start}) => !OTHER_EVENT_PATTERN.test(sentence.text.slice(0, start)),
  );
}

function readTime({
  0: text,
  index,
  groups,
}: RegExpExecArray): DetailCandidate<string>[] {
  const {hour, minute = '00'} = groups ?? {};
  const [value] = parseTimes(hour ? `${hour}:${minute}pm` : text) ?? [];
  const isUncertain = hour !== undefined || isAmbiguousTime(text);
  return value === undefined ? [] : [{value, isUncertain, start: index}];
}

function claimTimes(sentence: Sentence): TimeCandidates {
  const matches = claimAllMatches(sentence, TIME_PATTERN);
  const text = matches.map(getMatchSpan).reduce(maskSpan, sentence.text);
  const follows = (
    pattern: RegExp,
    {start}: DetailCandidate<string>,
  ): boolean => pattern.test(text.slice(0, start));
  const [doorsTimes, startTimes] = partition(
    matches
      .flatMap(readTime)
      .filter(
        time =>
          !follows(OTHER_EVENT_PATTERN, time) &&
          !follows(END_TIME_PATTERN, time),
      ),
    time => follows(DOORS_PATTERN, time),
  );
  return {doorsTimes, startTimes};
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

/** Claims everything that is not a name. `country` decides which dollar "$" is. */
export function claimDetails(
  sentence: Sentence,
  dateContext: DateContext,
  country: string | undefined,
): DetailCandidates {
  const prices = claimAllMatches(sentence, PRICE_PATTERN).map(
    ({0: text, index}) => ({
      value: parseStatedPrice(text, country),
      isUncertain: false,
      start: index,
    }),
  );
  const ratingText = claimMatch(sentence, RATING_PATTERN)?.[1];
  return {
    prices,
    rating: ratingText === undefined ? null : parseCount(ratingText),
    seat: claimSeat(sentence),
    dates: claimDates(sentence, dateContext),
    ...claimTimes(sentence),
  };
}
