import {ARTIST_ROLES} from '../concerts/mentions';
import type {TextSpan, Token} from '../text/sentence';
import {createWordSet, wordPattern} from '../text/words';
import {DESCRIPTION_WORDS, NARRATIVE_WORDS} from './descriptionWords';
import type {Candidate} from './readCandidates';
import type {Segment} from './segments';

/** Where the chosen names stand in a description. */
export interface Outline {
  segments: Segment[];
  /** The segments of the lineup, or else that of the first name. */
  mainSegments: Segment[];
  nameTokens: ReadonlySet<Token>;
}

// UNREAD stands for a word that is not grammar, a name or part of a field.
const PRECEDING_QUALIFIER_PATTERN = wordPattern`(?:UNREAD|dinner|lunch|drinks|pints|parked|before|after|around|about|half|maybe|probably|think|or|not|than|with)(?: (?:on|at|in|into|from|the|a|of|it|was|were|cost))*$`;
const FOLLOWING_QUALIFIER_PATTERN = wordPattern`^(?:(?:(?:on|for|a|other) )*UNREAD|or|maybe|i think|of us)`;

const OTHER_TIME_OPENERS = createWordSet('after before since until');

export function buildOutline(
  segments: Segment[],
  candidates: Candidate[],
): Outline {
  return {
    segments,
    mainSegments: candidates
      .filter(({role}, index) => index === 0 || ARTIST_ROLES.includes(role))
      .map(({segment}) => segment),
    nameTokens: new Set(candidates.flatMap(({phrase}) => phrase.tokens)),
  };
}

export function fillsField(token: Token, {nameTokens}: Outline): boolean {
  return (
    token.label === 'date' || token.label === 'detail' || nameTokens.has(token)
  );
}

/** True if `tokens` tell of something that no field holds. */
export function isNarrative(tokens: Token[], outline: Outline): boolean {
  return tokens
    .filter(token => !fillsField(token, outline))
    .some(({key}) => NARRATIVE_WORDS.has(key) || !DESCRIPTION_WORDS.has(key));
}

/** True inside a segment that names no artist and tells of something else: "had dinner at Nando's", "after I saw them in 2013". */
export function isAside({start}: TextSpan, outline: Outline): boolean {
  const segment = outline.segments.find(({tokens}) =>
    tokens.some(({end}) => start < end),
  );
  if (!segment || outline.mainSegments.includes(segment)) return false;
  return (
    OTHER_TIME_OPENERS.has(segment.tokens[0]?.key ?? '') ||
    isNarrative(segment.tokens, outline)
  );
}

/** True if an adjacent word hedges the value in `span`, or ties it to something else: "maybe 2005", "a £30 taxi". */
export function isQualified({start, end}: TextSpan, outline: Outline): boolean {
  const toKeyword = (token: Token): string => {
    if (token.isProperNoun || fillsField(token, outline)) return 'FIELD';
    return DESCRIPTION_WORDS.has(token.key) ? token.key : 'UNREAD';
  };
  const tokens = outline.segments
    .map(segment => segment.tokens)
    .filter(part => part.some(token => token.start < end && token.end > start))
    .flat();
  const before = tokens.filter(token => token.end <= start).map(toKeyword);
  const after = tokens.filter(token => token.start >= end).map(toKeyword);
  return (
    PRECEDING_QUALIFIER_PATTERN.test(before.join(' ')) ||
    FOLLOWING_QUALIFIER_PATTERN.test(after.join(' '))
  );
}
