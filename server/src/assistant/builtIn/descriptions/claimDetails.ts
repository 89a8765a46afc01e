import {capitalize, partition, uniq} from 'es-toolkit';
import {isAmbiguousTime, parseTimes} from '@stublight/domain/time/parseTimes';
import type {ConcertFacts} from '../../AssistantProvider';
import type {Reading} from '../concerts/buildConcertFacts';
import {parseStatedPrice, PRICE_PATTERN} from '../concerts/statedPrices';
import type {DateContext} from '../dates/dateRanges';
import {findDates, type DateMention} from '../dates/findDates';
import {
  claimAllMatches,
  claimSpan,
  getMatchSpan,
  getUnclaimedText,
  maskSpan,
  type Sentence,
  type TextSpan,
} from '../text/sentence';
import {COUNT, parseCount, wordPattern} from '../text/words';

export type Detail<Value> = Reading<Value> & TextSpan;

/** Every value that the text offers for each field that is not a name. */
export interface DetailCandidates {
  dates: DateMention[];
  startTimes: Detail<string>[];
  doorsTimes: Detail<string>[];
  prices: Detail<ConcertFacts['price']>[];
  seats: Detail<string>[];
  ratings: number[];
}

/** The 8 of "at 8", but not the 12 of "at 12 Bar Club". */
const BARE_HOUR = String.raw`(?<=\b(?:at|doors) (?:about |around )?)(?<hour>1[0-2]|[1-9])(?:\.(?<minute>[0-5]\d))?(?: ?o'?clock| ?ish)?(?= ?(?:$|[^\w ])| (?:on|in|at|with|and|but|for|sharp)\b)`;
const TIME_PATTERN = wordPattern`\d\d?(?:[:.]\d\d)? ?[ap]\.?m\.?|\d\d?:\d\d(?! club)|${BARE_HOUR}(?![:.]\d)`;
const SEAT_PATTERN = wordPattern`(section|sec|block|row|seats?)[:.]? ?([a-z]?\d{1,4}[a-z]?|(?<=\W)(?!i\b)([a-z])\3?)`;
const STANDING_PATTERN = wordPattern`general admission|(?:stalls )?standing(?! ovation| in| next| at)|(?:front|back) row`;
const RATING_PATTERN = wordPattern`(?<![./]|\b(?:on|not) )([1-5]|one|two|three|four|five)(?:[ -]?star(?:s|(?! (?!gig|show|night)\w))|/5(?!/)| out of (?:5|five))`;
const SEVERAL_TICKETS_PATTERN = wordPattern`(?!1 |one )${COUNT} (?:tickets|tix|seats)|for (?:both|[2-9]|two|three|four)`;
const UNIT_PRICE_PATTERN = wordPattern`each|per`;

/** Precedes a date or a time that is not the concert's. */
const OTHER_EVENT_PATTERN =
  /\b(on sale|purchased?|order(ed)?|issued|printed|(booked|bought)(( \w+)? tickets?)?|since)( date| on)?[ :]*$/i;
const DOORS_PATTERN = /\b(doors?|gates?)( open(ed)?| were| at)*[\s:]*$/i;
const END_TIME_PATTERN =
  /(\b(curfew|until|till|left|end(s|ed)?|finish(es|ed)?)( at)?\W*|¦ ?[-–] ?)$/i;

function toDetail<Value>(
  match: RegExpExecArray,
  value: Value,
  isUncertain = false,
): Detail<Value> {
  return {...getMatchSpan(match), value, isUncertain};
}

function claimDates(sentence: Sentence, context: DateContext): DateMention[] {
  const mentions = findDates(getUnclaimedText(sentence), context);
  for (const mention of mentions) claimSpan(sentence, mention, 'date');
  return mentions.filter(
    ({start}) => !OTHER_EVENT_PATTERN.test(sentence.text.slice(0, start)),
  );
}

function readTime(match: RegExpExecArray): Detail<string>[] {
  const {hour, minute = '00'} = match.groups ?? {};
  const [value] = parseTimes(hour ? `${hour}:${minute}pm` : match[0]) ?? [];
  const isUncertain = hour !== undefined || isAmbiguousTime(match[0]);
  return value === undefined ? [] : [toDetail(match, value, isUncertain)];
}

function claimTimes(
  sentence: Sentence,
): Pick<DetailCandidates, 'doorsTimes' | 'startTimes'> {
  const matches = claimAllMatches(sentence, TIME_PATTERN);
  const text = matches.map(getMatchSpan).reduce(maskSpan, sentence.text);
  const follows = (pattern: RegExp, {start}: TextSpan): boolean =>
    pattern.test(text.slice(0, start));
  const [doorsTimes, startTimes] = partition(
    matches
      .flatMap(readTime)
      .filter(time => !follows(OTHER_EVENT_PATTERN, time))
      .filter(time => !follows(END_TIME_PATTERN, time)),
    time => follows(DOORS_PATTERN, time),
  );
  return {doorsTimes, startTimes};
}

/** The parts of "block 12, row F" form one seat. */
function claimSeats(sentence: Sentence): Detail<string>[] {
  const areas = claimAllMatches(sentence, STANDING_PATTERN);
  const parts = claimAllMatches(sentence, SEAT_PATTERN);
  const texts = parts.map(
    ([, label = '', value = '']) =>
      `${capitalize(label)} ${value.toUpperCase()}`,
  );
  return parts.length > 0
    ? parts.map(match => toDetail(match, uniq(texts).join(', ')))
    : areas.map(match => toDetail(match, capitalize(match[0])));
}

/** Claims everything that is not a name. `country` decides which dollar "$" is. */
export function claimDetails(
  sentence: Sentence,
  dateContext: DateContext,
  country: string | undefined,
): DetailCandidates {
  const mayBeTotal =
    SEVERAL_TICKETS_PATTERN.test(sentence.text) &&
    !UNIT_PRICE_PATTERN.test(sentence.text);
  return {
    prices: claimAllMatches(sentence, PRICE_PATTERN).map(match =>
      toDetail(match, parseStatedPrice(match[0], country), mayBeTotal),
    ),
    ratings: claimAllMatches(sentence, RATING_PATTERN).map(match =>
      parseCount(match[1]),
    ),
    seats: claimSeats(sentence),
    dates: claimDates(sentence, dateContext),
    ...claimTimes(sentence),
  };
}
