import type {Mention, ParseContext} from '../concerts/mentions';
import type {NamePhrase} from '../text/phrases';
import {readCue, type Cue} from './phraseCues';
import {readPhrase} from './readPhrase';
import type {Segment} from './segments';

/** A mention that can fill a field, and where the text makes it. */
export interface Candidate extends Mention {
  phrase: NamePhrase;
  cue: Cue;
  segment: Segment;
}

/** True if only the prefix of `second` lies between the two. */
export function areAdjacent(
  first: NamePhrase | undefined,
  second: NamePhrase,
): boolean {
  return first?.tokens.at(-1)?.index === second.firstToken.index - 1;
}

/** Reads the phrases outside comparisons, in text order. */
export function readCandidates(
  phrases: NamePhrase[],
  segments: Segment[],
  context: ParseContext,
): Candidate[] {
  const sources = segments
    .filter(segment => !segment.isComparison)
    .flatMap(segment =>
      phrases
        .filter(({tokens}) => segment.tokens.some(token => token === tokens[0]))
        .map(phrase => ({phrase, segment, cue: readCue(phrase)})),
    );
  const candidates: Candidate[] = [];
  for (const source of sources) {
    const previous = candidates.at(-1);
    const mentions = readPhrase(source.phrase, {
      ...context,
      cues: sources
        .filter(
          ({segment}) => segment.clauseIndex === source.segment.clauseIndex,
        )
        .map(({cue}) => cue),
      hasCuedArtist: sources.some(({cue}) => cue === 'artist'),
      earlierMentions: candidates,
      adjacentRole: areAdjacent(previous?.phrase, source.phrase)
        ? previous?.role
        : undefined,
    });
    candidates.push(...mentions.map(mention => ({...mention, ...source})));
  }
  return candidates;
}
