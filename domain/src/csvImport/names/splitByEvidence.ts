import {compact} from 'es-toolkit';
import {parseFestivalName} from '../../concerts/festivalNames';
import type {NameEvidence} from './nameEvidence';
import {COMMA_PATTERN} from './separators';

/** Hardly any name has this many parts between commas. */
const MIN_CERTAIN_PART_COUNT = 4;
const SLASH_OR_WITH_PATTERN = /\/|\swith\s(?=the\b)/;
const CONJUNCTION_PATTERN = /\s(?:&|\+|and|x)\s/;
const SIGN_PATTERN = new RegExp(
  [COMMA_PATTERN, SLASH_OR_WITH_PATTERN, CONJUNCTION_PATTERN]
    .map(({source}) => source)
    .join('|'),
);
const BACKING_BAND_PATTERN =
  /^(the|his|her|their|friends|sons)\b|\b(band|orchestra|trio|quartet)$/i;

function splitAt(text: string, pattern: RegExp): string[] {
  return compact(text.split(pattern).map(part => part.trim()));
}

function splitAtConjunction(
  text: string,
  {isArtist}: NameEvidence,
  isListEnd: boolean,
): string[] {
  const parts = splitAt(text, CONJUNCTION_PATTERN);
  if (parts.length === 1 || parts.every(isArtist)) return parts;
  // "Nick Cave & the Bad Seeds & Patti Smith"
  const halves = [...text.matchAll(new RegExp(CONJUNCTION_PATTERN, 'g'))]
    .map(match => [
      text.slice(0, match.index),
      text.slice(match.index + match[0].length),
    ])
    .find(names => names.every(isArtist));
  if (halves) return halves;
  const isPairOfArtists =
    isListEnd &&
    parts.length === 2 &&
    (parts.some(isArtist) || parts.every(part => part.includes(' '))) &&
    !BACKING_BAND_PATTERN.test(parts[1] ?? '');
  return isPairOfArtists ? parts : [text];
}

/**
 * Splits at the signs that also occur inside names. A comma or a slash needs one
 * part that is an artist elsewhere. "&", "+" and "and" need all parts to be,
 * except at the end of a list, where one is enough, or two full names.
 */
export function splitByEvidence(
  text: string,
  evidence: NameEvidence,
  isListEnd = false,
): string[] {
  if (!SIGN_PATTERN.test(text)) return compact([text.trim()]);
  if (text.includes('(') || evidence.isWholeName(text)) return [text];
  const isKnown = (part: string): boolean =>
    evidence.isArtist(part) || parseFestivalName(part) !== null;
  const parts = [COMMA_PATTERN, SLASH_OR_WITH_PATTERN]
    .map(pattern => splitAt(text, pattern))
    .find(
      candidates =>
        candidates.length >= MIN_CERTAIN_PART_COUNT ||
        (candidates.length > 1 && candidates.some(isKnown)),
    );
  return parts
    ? parts.flatMap((part, index) =>
        splitByEvidence(
          part.replace(/^(and|&) /, ''),
          evidence,
          index === parts.length - 1,
        ),
      )
    : splitAtConjunction(text, evidence, isListEnd);
}
