import type {LineupRole} from '../../records/recordTypes';
import {normalizeText} from '../../text/normalizeText';

const TRUE_PATTERN =
  /^(y|yes|true|1|1[.,]0+|x|j|ja|wahr|oui|vrai|si|verdadero|[*✓✔✅☑★⭐♥❤]\ufe0f?)$/;
const FALSE_PATTERN =
  /^(n|no|false|0|0[.,]0+|nein|falsch|non|faux|falso|[✗✘❌☐])$/;
const HEADLINER_PATTERN = /^(h|hl)$|head|main|haupt|tete|principal|cabeza/;
const SUPPORT_PATTERN =
  /^(s|o|\d+)$|supp|open|guest|festival|vor(band|gruppe)|premiere|telon/;

/** Reads yes or no. Returns null for any other text. */
export function parseFlag(text: string): boolean | null {
  const word = normalizeText(text).replace(/[.!]$/, '');
  if (TRUE_PATTERN.test(word)) return true;
  return FALSE_PATTERN.test(word) ? false : null;
}

/** Reads a role's name, a headliner flag, or a position in the lineup where 1 is the headliner. */
export function parseRole(text: string): LineupRole | null {
  const flag = parseFlag(text);
  if (flag !== null) return flag ? 'headliner' : 'support';
  const word = normalizeText(text);
  if (SUPPORT_PATTERN.test(word) && !word.includes('head')) return 'support';
  return HEADLINER_PATTERN.test(word) ? 'headliner' : null;
}
