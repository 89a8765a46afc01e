import type {DescriptionFacts} from '../../AssistantProvider';
import {buildConcertFacts} from '../concerts/buildConcertFacts';
import {claimKnownNames} from '../concerts/claimKnownNames';
import {ARTIST_ROLES, type ParseContext} from '../concerts/mentions';
import type {DateContext} from '../dates/dateRanges';
import {isMonthFirstLocale} from '../dates/isMonthFirstLocale';
import {findNamePhrases, type NamePhrase} from '../text/phrases';
import {claimMatch, getUnclaimedText} from '../text/sentence';
import {wordPattern} from '../text/words';
import {chooseCandidates} from './chooseCandidates';
import {chooseDetails} from './chooseDetails';
import {claimDetails} from './claimDetails';
import {confirmCandidates} from './confirmCandidates';
import {DESCRIPTION_WORDS} from './descriptionWords';
import {joinCompoundNames} from './joinCompoundNames';
import {readCandidates, type Candidate} from './readCandidates';
import {readNotes} from './readNotes';
import {readStatus} from './readStatus';
import {isNarrative, splitSegments, type Segment} from './segments';

const ATTENDED_PATTERN = wordPattern`saw|went|caught|watched|attended|missed|had (?:a )?tickets?`;
const FUTURE_PATTERN = wordPattern`going to|gonna|will|\w+'ll|(?:got|have|bought|booked)(?: \w+){0,2} (?:tickets?|tix)|tickets? (?:for|to)|booked|can'?t wait|off to|heading|upcoming|(?:is|are|am|i'?m|we'?re) \w+ing(?<!amazing)`;
const PAST_PATTERN = wordPattern`was|were|had|took|seen|ago|back in|(?!excited)\w{3,}ed(?= (?:at|in|by|for|the|it|to)\b)|played`;
const PLAN_PATTERN = wordPattern`seeing|catching|plays?|playing|taking|excited|tickets?`;

function detectTense(text: string): DateContext['tense'] {
  if (ATTENDED_PATTERN.test(text)) return 'past';
  if (FUTURE_PATTERN.test(text)) return 'future';
  if (PAST_PATTERN.test(text)) return 'past';
  return PLAN_PATTERN.test(text) ? 'future' : 'unknown';
}

/** The 8 of "at 8" is no name. */
function isBareNumber({tokens}: NamePhrase): boolean {
  return tokens.every(
    ({text, label}) => label === null && /^\d\d?(st|nd|rd|th|ish)?$/.test(text),
  );
}

/** An aside is a segment that names no artist and says more than a field holds: "had dinner at Nando's". */
function createAsideTest(
  segments: Segment[],
  candidates: Candidate[],
): (offset: number) => boolean {
  const fieldTokens = new Set(candidates.flatMap(({phrase}) => phrase.tokens));
  const mainSegments = candidates
    .filter(({role}, index) => index === 0 || ARTIST_ROLES.includes(role))
    .map(({segment}) => segment);
  return offset => {
    const segment = segments.find(({tokens}) =>
      tokens.some(({end}) => offset < end),
    );
    return (
      segment !== undefined &&
      !mainSegments.includes(segment) &&
      isNarrative(segment.tokens, fieldTokens)
    );
  };
}

export function parseDescription(context: ParseContext): DescriptionFacts {
  const {sentence, knownNames, today, locale} = context;
  const country = knownNames.likelyCountry;
  claimKnownNames(context, DESCRIPTION_WORDS);
  claimMatch(sentence, /\bcity:/i);
  const dateContext = {
    today,
    tense: detectTense(getUnclaimedText(sentence)),
    isMonthFirst: isMonthFirstLocale(locale) || country === 'United States',
  };
  const details = claimDetails(sentence, dateContext, country);

  const phrases = joinCompoundNames(
    findNamePhrases(sentence, DESCRIPTION_WORDS),
    knownNames,
  ).filter(phrase => !isBareNumber(phrase));
  const segments = splitSegments(sentence, phrases);
  const allCandidates = readCandidates(phrases, segments, context);
  const candidates = chooseCandidates(allCandidates);

  const isAside = createAsideTest(segments, candidates);
  const unreadPhrases = phrases.filter(
    phrase => !allCandidates.some(candidate => candidate.phrase === phrase),
  );
  return {
    ...buildConcertFacts(
      confirmCandidates(candidates, {...context, isAside, unreadPhrases}),
      chooseDetails(details, {...dateContext, isAside}),
    ),
    status: readStatus(segments, candidates),
    notes: readNotes(sentence, segments, candidates),
  };
}
