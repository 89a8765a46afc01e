import {
  dropWhile,
  groupBy,
  takeRightWhile,
  takeWhile,
  upperFirst,
} from 'es-toolkit';
import {listTokensAfter, type Sentence, type Token} from '../text/sentence';
import {fillsField, isNarrative, type Outline} from './outline';
import type {Segment} from './segments';

/** Returns the parts of a sentence before and after the words that fill fields. */
function listOuterPassages(segments: Segment[], outline: Outline): Token[][] {
  const isUnused = (token: Token): boolean => !fillsField(token, outline);
  const head = takeWhile(segments, ({tokens}) =>
    tokens.every(isUnused),
  ).flatMap(({tokens}) => tokens);
  const tail = takeRightWhile(
    segments.flatMap(({tokens}) => tokens),
    isUnused,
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
export function readNotes(sentence: Sentence, outline: Outline): string | null {
  const {segments, mainSegments} = outline;
  const passages = Object.values(
    groupBy(segments, segment => segment.sentenceIndex),
  ).flatMap(sentenceSegments =>
    sentenceSegments.some(segment => segment === mainSegments[0])
      ? listOuterPassages(sentenceSegments, outline)
      : [sentenceSegments.flatMap(({tokens}) => tokens)],
  );
  const notes = passages
    .filter(tokens => isNarrative(tokens, outline))
    .map(tokens => formatPassage(sentence, tokens));
  return (
    notes.join(
      notes.every(note => '.!?'.includes(note.slice(-1))) ? ' ' : '\n',
    ) || null
  );
}
