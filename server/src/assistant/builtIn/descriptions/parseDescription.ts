import type {ConcertFacts} from '../../AssistantProvider';
import {buildConcertFacts} from '../concerts/buildConcertFacts';
import {claimKnownNames} from '../concerts/claimKnownNames';
import type {ParseContext} from '../concerts/mentions';
import type {DateContext} from '../dates/dateRanges';
import {isMonthFirstLocale} from '../dates/isMonthFirstLocale';
import {findNamePhrases, type NamePhrase} from '../text/phrases';
import {claimMatch, getUnclaimedText} from '../text/sentence';
import {wordPattern} from '../text/words';
import {chooseCandidates} from './chooseCandidates';
import {chooseDetails} from './chooseDetails';
import {claimDetails} from './claimDetails';
import {claimUnknownNames} from './claimUnknownNames';
import {confirmCandidates} from './confirmCandidates';
import {DESCRIPTION_WORDS} from './descriptionWords';
import {joinCompoundNames} from './joinCompoundNames';
import {listUnconfirmedNames} from './listUnconfirmedNames';
import {buildOutline} from './outline';
import {readCandidates} from './readCandidates';
import {readNotes} from './readNotes';
import {readStatus} from './readStatus';
import {removeReferences} from './removeReferences';
import {splitSegments} from './segments';

/** "Sold his ticket" and "tickets cost £40" are no sign of a concert to come. */
const UNUSED_TICKET = String.raw`(?<!(?:sold|gave|lost)(?: \S+){0,2} )tickets?(?! cost)`;
const ATTENDED_PATTERN = wordPattern`saw|went|caught|watched|attended|missed|had (?:a )?tickets?`;
const FUTURE_PATTERN = wordPattern`going to|gonna|will|\w+'ll|(?:got|have|bought|booked)(?: \w+){0,2} (?:tickets?|tix)|${UNUSED_TICKET} (?:for|to)|booked|can'?t wait|off to|heading|upcoming|(?:is|are|am|i'?m|we'?re) \w+ing(?<!amazing)`;
const PAST_PATTERN = wordPattern`was|were|had|took|seen|ago|back in|(?!excited)\w{3,}ed(?= (?:at|in|by|for|the|it|to)\b)|played`;
const PLAN_PATTERN = wordPattern`seeing|catching|plays?|playing|taking|excited|${UNUSED_TICKET}`;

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

export function parseDescription(context: ParseContext): ConcertFacts {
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
  claimUnknownNames(sentence);

  const allPhrases = joinCompoundNames(
    findNamePhrases(sentence, DESCRIPTION_WORDS),
    knownNames,
  ).filter(phrase => !isBareNumber(phrase));
  const segments = splitSegments(sentence, allPhrases);
  const phrases = removeReferences(allPhrases, context);
  const allCandidates = readCandidates(phrases, segments, context);
  const candidates = chooseCandidates(allCandidates);

  const outline = buildOutline(segments, candidates);
  const unreadPhrases = phrases.filter(
    phrase => !allCandidates.some(candidate => candidate.phrase === phrase),
  );
  return {
    ...buildConcertFacts(
      confirmCandidates(candidates, {...context, outline, unreadPhrases}),
      chooseDetails(details, {...dateContext, outline}),
    ),
    unconfirmedNames: listUnconfirmedNames(candidates, sentence),
    status: readStatus(outline, candidates, knownNames),
    notes: readNotes(sentence, outline),
  };
}
