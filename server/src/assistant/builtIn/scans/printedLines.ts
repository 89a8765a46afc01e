import {dropRightWhile, dropWhile, takeWhile} from 'es-toolkit';
import {WEEKDAY} from '../dates/dateRanges';
import {joinKeys, type Sentence, type Token} from '../text/sentence';
import {createWordSet, wordPattern} from '../text/words';
import type {RecognizedLine} from './recognizeLines';

export type LineLabel = 'artist' | 'support' | 'venue' | 'city' | 'ignored';

/** The part of a recognised line that may be a name. */
export interface PrintedLine extends Omit<RecognizedLine, 'text'> {
  tokens: Token[];
  /** The position among all recognised lines. */
  index: number;
  /** From the words before the name, on its line or on the line above. */
  label?: LineLabel;
}

/** Each pattern matches the keys at the start of a line. */
const LABEL_PATTERNS: [LineLabel, RegExp][] = [
  [
    'ignored',
    wordPattern`^(?:(?:presented|promoted|sponsored|powered|brought to you) by|in association with|by arrangement with|(?:customer |attendee )?name|ticket holder|attendee|customer|purchaser)`,
  ],
  [
    'artist',
    wordPattern`^(?:(?:.* )?presents?|an (?:evening|audience) with|artist|event|headliner|performer)`,
  ],
  [
    'support',
    wordPattern`^(?:(?:(?:with|plus|and) )?(?:very )?(?:special guests?|guests?|support(?: from| by| acts?)?|supported by)|with|plus|and|featuring|feat|ft)`,
  ],
  ['venue', wordPattern`^(?:venue|location|where|(?:live )?at)`],
  ['city', wordPattern`^(?:city$|live in(?! concert))`],
];

const SMALL_PRINT_PATTERN = wordPattern`e?tickets?\w*|admit|admission|order|booking|reference|ref|barcode|code|gen adm|wallet|hold near|^done$|one night only|terms|conditions|\w*refund\w*|\w*transferable|resale|exchanges|re ?entry|entry|entrance|fees?|vat|tax|box office|on sale|sold out|all ages|ages?|over \d+s?|under \d+s?|accompanied|valid|retain|scan|id required|www\w*|com|co uk|info|out now|new album|available|live nation|goldenvoice|aeg|sjm|axs|eventbrite|eventim|concerts|promotions?|productions?|entertainment|\w*\d{6,}\w*`;

/** Words that stand beside a date, a time, a price or a seat. */
const FILLER_WORDS = createWordSet(`
  date time doors door open opens show start starts curfew price total adv advance section sec block row seat gate
  level stalls circle balcony floor ga adult standard live in concert on from when tonight bf
`);
const WEEKDAY_PATTERN = wordPattern`^${WEEKDAY}$`;

const MIN_LEGIBLE_CONFIDENCE = 85;

export function isLegible({confidence}: PrintedLine): boolean {
  return confidence >= MIN_LEGIBLE_CONFIDENCE;
}

function isFiller({key, label}: Token): boolean {
  if (label !== null) return label !== 'name';
  return FILLER_WORDS.has(key) || WEEKDAY_PATTERN.test(key);
}

function groupTokensByLine({text, tokens}: Sentence): Token[][] {
  let lineStart = 0;
  return text.split('\n').map(lineText => {
    const lineEnd = lineStart + lineText.length;
    const lineTokens = tokens.filter(
      ({start}) => start >= lineStart && start < lineEnd,
    );
    lineStart = lineEnd + 1;
    return lineTokens;
  });
}

function splitLabel(tokens: Token[]): [LineLabel | undefined, Token[]] {
  for (const [label, pattern] of LABEL_PATTERNS) {
    const wordCount =
      pattern.exec(joinKeys(tokens))?.[0].split(' ').length ?? 0;
    if (tokens[wordCount - 1]?.label === null)
      return [label, tokens.slice(wordCount)];
  }
  return [undefined, tokens];
}

function trimToName(tokens: Token[]): Token[] {
  const nameTokens = dropRightWhile(
    takeWhile(
      dropWhile(tokens, isFiller),
      ({label}) => label === null || label === 'name',
    ),
    isFiller,
  );
  const unknownKeys = joinKeys(nameTokens.filter(({label}) => label === null));
  const hasWord = nameTokens.some(
    ({text, label}) => label === 'name' || /\p{L}{3}/u.test(text),
  );
  return hasWord && !SMALL_PRINT_PATTERN.test(unknownKeys) ? nameTokens : [];
}

export function isTourName(tokens: Token[]): boolean {
  return tokens.some(({key}) => key === 'tour');
}

/** Splits "Blur: The Ballad Tour" at its punctuation, or after a known name at its start. */
function splitOffTour(tokens: Token[]): Token[][] {
  const startsWithName = tokens[0]?.label === 'name';
  const index = tokens.findIndex(
    ({separator, label}, tokenIndex) =>
      tokenIndex > 0 &&
      (/[-–—:|]/.test(separator) || (startsWithName && label === null)),
  );
  return index > 0 && isTourName(tokens)
    ? [tokens.slice(0, index), tokens.slice(index)]
    : [tokens];
}

/** Drops the details, small print and promoters. `sentence` holds the text of `recognizedLines`, one on each line. */
export function findPrintedLines(
  sentence: Sentence,
  recognizedLines: RecognizedLine[],
): PrintedLine[] {
  const lineTokens = groupTokensByLine(sentence);
  const labelledLines = lineTokens.map(splitLabel);
  return recognizedLines.flatMap(({height, confidence}, index) => {
    const [ownLabel, rest = []] = labelledLines[index] ?? [];
    const [labelAbove, restAbove] = labelledLines[index - 1] ?? [];
    const label =
      ownLabel ?? (restAbove?.length === 0 ? labelAbove : undefined);
    const isPromoter = /^(proudly )?presents?$/.test(
      joinKeys(lineTokens[index + 1] ?? []),
    );
    const tokens = trimToName(rest);
    return tokens.length === 0 || label === 'ignored' || isPromoter
      ? []
      : splitOffTour(tokens).map(part => ({
          tokens: part,
          index,
          label,
          height,
          confidence,
        }));
  });
}

/** Splits a line at its punctuation, and at any of `separatorWords` outside a known name. */
export function splitLine(
  tokens: Token[],
  separatorWords: string[] = [],
): Token[][] {
  const parts: Token[][] = [[]];
  for (const token of tokens) {
    if (
      token.label === null &&
      separatorWords.includes(token.text.toLowerCase())
    )
      parts.push([]);
    else if (/[^\n.!?]/.test(token.separator)) parts.push([token]);
    else parts.at(-1)?.push(token);
  }
  return parts.filter(part => part.length > 0);
}
