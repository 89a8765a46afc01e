import {
  dropWhile,
  groupBy,
  takeRightWhile,
  takeWhile,
  upperFirst,
} from 'es-toolkit';
import {ARTIST_ROLES} from '../concerts/mentions';
import {listTokensAfter, type Sentence, type Token} from '../text/sentence';
import type {Candidate} from './readCandidates';
import {isNarrative, type Segment} from './segments';

/** Returns the parts of a sentence before and after the words that fill fields. */
function listMargins(
  segments: Segment[],
  fieldTokens: ReadonlySet<Token>,
): Token[][] {
  const isFree = (token: Token): boolean =>
    !fieldTokens.has(token) &&
    token.label !== 'date' &&
    token.label !== 'detail';
  const head = takeWhile(segments, ({tokens}) => tokens.every(isFree)).flatMap(
    ({tokens}) => tokens,
  );
  const tail = takeRightWhile(
    segments.flatMap(({tokens}) => tokens),
    isFree,
  );
  return [head, dropWhile(tail, ({key}) => key === 'and' || key === 'but')];
}

/** Includes the punctuation that closes the passage. */
function formatPassage(sentence: Sentence, tokens: Token[]): string {
  const [next] = listTokensAfter(sentence, tokens);
  const text = sentence.text.slice(tokens[0]?.start, next?.start);
  return upperFirst(text.replace(/[\s,:;(£$€¥–—-]+$/, ''));
}

/** Returns the sentences about the night, and what the artist's sentence adds at either end. */
export function readNotes(
  sentence: Sentence,
  segments: Segment[],
  candidates: Candidate[],
): string | null {
  const fieldTokens = new Set(candidates.flatMap(({phrase}) => phrase.tokens));
  const main =
    candidates.find(({role}) => ARTIST_ROLES.includes(role)) ?? candidates[0];
  const passages = Object.values(
    groupBy(segments, segment => segment.sentenceIndex),
  ).flatMap(sentenceSegments =>
    sentenceSegments.some(segment => segment === main?.segment)
      ? listMargins(sentenceSegments, fieldTokens)
      : [sentenceSegments.flatMap(({tokens}) => tokens)],
  );
  const notes = passages
    .filter(tokens => isNarrative(tokens, fieldTokens))
    .map(tokens => formatPassage(sentence, tokens));
  return (
    notes.join(
      notes.every(note => '.!?'.includes(note.slice(-1))) ? ' ' : '\n',
    ) || null
  );
}
