import type {ConcertFacts} from '../../AssistantProvider';
import {claimDetails} from '../concerts/claimDetails';
import {claimKnownNames} from '../concerts/claimKnownNames';
import {
  buildConcertFacts,
  type Mention,
  type ParseContext,
} from '../concerts/mentions';
import type {DateContext} from '../dates/dateRanges';
import {findNamePhrases, type NamePhrase} from '../text/phrases';
import {claimMatch, getUnclaimedText} from '../text/sentence';
import {wordPattern} from '../text/words';
import {DESCRIPTION_WORDS} from './descriptionWords';
import {joinCompoundNames} from './joinCompoundNames';
import {readCue} from './phraseCues';
import {readPhrase} from './readPhrase';

const ATTENDED_PATTERN = wordPattern`saw|went|caught|watched|attended`;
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

function readMentions(context: ParseContext): Mention[] {
  const phrases = joinCompoundNames(
    findNamePhrases(context.sentence, DESCRIPTION_WORDS),
    context.knownNames,
  ).filter(phrase => !isBareNumber(phrase));
  const cues = phrases.map(readCue);
  const earlierMentions: Mention[] = [];
  const rolesByEndIndex = new Map<
    number | undefined,
    Mention['role'] | undefined
  >();
  for (const phrase of phrases) {
    const adjacentRole = rolesByEndIndex.get(phrase.firstToken.index - 1);
    const mentions = readPhrase(phrase, {
      ...context,
      cues,
      earlierMentions,
      adjacentRole,
    });
    rolesByEndIndex.set(phrase.tokens.at(-1)?.index, mentions.at(-1)?.role);
    earlierMentions.push(...mentions);
  }
  return earlierMentions;
}

export function parseDescription(context: ParseContext): ConcertFacts {
  const {sentence, knownNames, today} = context;
  claimKnownNames(context, DESCRIPTION_WORDS);
  claimMatch(sentence, /\bcity:/i);
  const details = claimDetails(sentence, {
    today,
    tense: detectTense(getUnclaimedText(sentence)),
    country: knownNames.likelyCountry,
  });
  return buildConcertFacts(readMentions(context), details);
}
