import {groupBy, takeRightWhile, takeWhile, upperFirst} from 'es-toolkit';
import {
  joinKeys,
  listTokensAfter,
  type Sentence,
  type Token,
} from '../text/sentence';
import {wordPattern} from '../text/words';
import {fillsField, isNarrative, type Outline} from './outline';
import type {Segment} from './segments';

/** The start of a passage that needs the rest of its sentence: "which was amazing", "in the rain". */
const DEPENDENT_START_PATTERN = wordPattern`^(?:and|but|then|which|who|where|when|while|because|although|though|after|before|since|until|than|as|like|with|for|from|to|of|in|on|at|during|was|were|is|are)`;
/** A conjunction and a clause with its own subject: "and it rained", "but the sound was poor". */
const COORDINATE_CLAUSE_PATTERN = wordPattern`^(?:and|but) (?:i|we|it|they|he|she|(?:\w+ ){1,3}(?:was|were))`;

/** Returns the parts of a sentence before and after the words that fill fields, or all of it if either part would be a fragment. */
function listOuterPassages(segments: Segment[], outline: Outline): Token[][] {
  const isUnused = (token: Token): boolean => !fillsField(token, outline);
  const allTokens = segments.flatMap(({tokens}) => tokens);
  const head = takeWhile(segments, ({tokens}) =>
    tokens.every(isUnused),
  ).flatMap(({tokens}) => tokens);
  const rest = takeRightWhile(allTokens, isUnused);
  // These words continue the clause of the last field.
  const remainder = takeWhile(
    rest,
    token =>
      token.key !== 'and' && !segments.some(({tokens}) => tokens[0] === token),
  );
  const clause = rest.slice(remainder.length);
  const tail = clause.slice(
    COORDINATE_CLAUSE_PATTERN.test(joinKeys(clause)) ? 1 : 0,
  );

  const isHeadCut = allTokens[head.length]?.separator === '';
  const fragments = [
    remainder,
    isHeadCut ? head : [],
    ...[head, tail].filter(tokens =>
      DEPENDENT_START_PATTERN.test(joinKeys(tokens)),
    ),
  ];
  return fragments.some(tokens => isNarrative(tokens, outline))
    ? [allTokens]
    : [head, tail];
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
