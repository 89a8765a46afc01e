import {upperFirst} from 'es-toolkit';
import {getTokenText, type Sentence, type Token} from '../text/sentence';
import {createWordSet} from '../text/words';
import type {KnownNames} from './loadKnownNames';

export type MentionRole =
  | 'headliner'
  | 'artist'
  | 'support'
  | 'venue'
  | 'city'
  | 'area'
  | 'festival'
  | 'tour'
  | 'companion';

/** A name in the text and what it refers to. */
export interface Mention {
  role: MentionRole;
  name: string;
  /** The diary or a bundled list has this artist. */
  isKnown?: boolean;
  isUncertain?: boolean;
}

export interface ParseContext {
  sentence: Sentence;
  knownNames: KnownNames;
  /** `YYYY-MM-DD` */
  today: string;
  /** The device's BCP 47 tag. */
  locale?: string;
}

/** In lineup order. */
export const ARTIST_ROLES: MentionRole[] = ['headliner', 'artist', 'support'];

const MINOR_WORDS = createWordSet('a and at by de for in of on the to');

export function markUncertain(
  mentions: Mention[],
  isUncertain = true,
): Mention[] {
  return mentions.map(mention => ({...mention, isUncertain}));
}

/** True for the "ICA" of "at ICA" and the "UFO" of "UFO at", whose capitals are not the style of the text. */
function isAcronym({text}: Sentence, [token, ...others]: Token[]): boolean {
  if (!token || others.length > 0 || !/\p{Lu}/u.test(token.text)) return false;
  return (
    /\p{Ll}\/? $/u.test(text.slice(0, token.start)) ||
    /^ \p{Ll}/u.test(text.slice(token.end))
  );
}

/** Gives title case to a name that is all lower case or all capitals. */
export function formatName(sentence: Sentence, tokens: Token[]): string {
  const text = getTokenText(sentence, tokens).replace(/\s+/g, ' ');
  if (isAcronym(sentence, tokens)) return text;
  if (text !== text.toLowerCase() && text !== text.toUpperCase())
    return text.replace(/^the /, 'The ');
  return text
    .toLowerCase()
    .split(' ')
    .map((word, index) => {
      const isAbbreviation =
        /\d|\..|^[^aeiouy]+$/.test(word) && !/^(st|dr|mr|jr)\.?$/.test(word);
      if (isAbbreviation && /^[\w.]+$/.test(word)) return word.toUpperCase();
      return index > 0 && MINOR_WORDS.has(word)
        ? word
        : word.split('-').map(upperFirst).join('-');
    })
    .join(' ');
}

/** Returns no mention if `tokens` is empty. */
export function readName(
  role: MentionRole,
  tokens: Token[],
  {sentence}: ParseContext,
): Mention[] {
  return tokens.length > 0 ? [{role, name: formatName(sentence, tokens)}] : [];
}
