import {VENUE_NOUNS} from '../concerts/placeMentions';
import {findLineBelow, isRecognized, type PrintedLine} from './printedLines';
import {isSmallPrint} from './smallPrint';
import type {PhraseText} from './splitPhrases';

/** Lines whose heights are within this ratio have the same type size. */
const SAME_SIZE_RATIO = 0.75;
/** The distance between the centres of a name's lines, in line heights. */
const MAX_LINE_SPACING = 1.7;

const OPEN_END_PATTERN = /(?:-|\b(?:the|of|de|la|los|les|die))$/i;
const BACKING_BAND_PATTERN =
  /^(?:&|and|y|und|et) ?(?:the|his|her|los|su|die|les)\b/i;

function joinTexts(first: PhraseText, second: PhraseText): string {
  const text = first.text + (first.text.endsWith('-') ? '' : ' ') + second.text;
  return /\p{Ll}/u.test(first.text) ? text : text.toUpperCase();
}

/** A narrow ticket or a poster sets one name on two lines, in type that nothing else tells from two names. */
function looksWrapped(first: PhraseText, second: PhraseText): boolean {
  const heights = [first.line.height, second.line.height];
  const wordCounts = [first, second].map(({text}) => text.split(' ').length);
  return (
    isRecognized(first.line) &&
    Math.min(...heights) >= SAME_SIZE_RATIO * Math.max(...heights) &&
    second.line.y - first.line.y < MAX_LINE_SPACING * Math.max(...heights) &&
    [first, second].every(
      ({text, line}) => text === line.text && !isSmallPrint(text, line),
    ) &&
    !/\d/.test(first.text + second.text) &&
    (wordCounts.every(count => count === 1) || first.text.endsWith(','))
  );
}

/** Joins each name that continues on the line below. A join by type alone makes the name a guess. */
export function joinWrappedPhrases(
  phrases: PhraseText[],
  lines: PrintedLine[],
  isKnownName: (text: string) => boolean,
): PhraseText[] {
  const continuations = new Set<PhraseText>();
  return phrases.flatMap(first => {
    if (continuations.has(first)) return [];
    const lineBelow = findLineBelow(first.line, lines);
    const second = phrases.find(({line}) => line === lineBelow);
    if (
      second === undefined ||
      second.cue !== undefined ||
      !first.line.text.endsWith(first.text) ||
      !second.line.text.startsWith(second.text)
    )
      return first;

    const text = joinTexts(first, second);
    const isEvident =
      isKnownName(text) ||
      OPEN_END_PATTERN.test(first.text) ||
      BACKING_BAND_PATTERN.test(second.text) ||
      (VENUE_NOUNS.has(second.text.toLowerCase()) &&
        !isSmallPrint(second.text, second.line) &&
        !isKnownName(first.text));
    const isGuess =
      !isEvident &&
      looksWrapped(first, second) &&
      ![first, second].some(phrase => isKnownName(phrase.text));
    if (!isEvident && !isGuess) return first;
    continuations.add(second);
    return {
      text,
      cue: first.cue,
      nextCue: second.nextCue,
      line: second.line,
      height: Math.max(first.height, second.height),
      isGuess: isGuess || first.isGuess || second.isGuess,
    };
  });
}
