import type {LineupRole} from '../../records/recordTypes';
import {normalizeText} from '../../text/normalizeText';

const TRUE_PATTERN =
  /^(y|yes|true|1|1[.,]0+|x|j|ja|wahr|oui|vrai|si|verdadero|sim|vero|waar|[*✓✔✅☑★⭐♥❤]\ufe0f?)$/;
const FALSE_PATTERN =
  /^(n|no|false|0|0[.,]0+|nein|falsch|non|faux|falso|nao|nee|onwaar|[✗✘❌☐])$/;
const HEADLINER_PATTERN =
  /^(h|hl)$|head|main|haupt|hoofd|tete|principal|cabeza/;
const SUPPORT_PATTERN =
  /^(s|o|\d+)$|supp|open|guest|festival|vor(band|gruppe)|premiere|telon|abertura|apertura|spalla|voorprog/;
const SUPPORT_NAME_PATTERN =
  /^((main )?support(ing)?|open(er|ing)|special guest|vorband|premi[eè]re partie|telonero|voorprogramma)( (act|band|slot))?$/i;

/** Reads yes or no. Returns null for any other text. */
export function parseFlag(text: string): boolean | null {
  const word = normalizeText(text).replace(/[.!]$/, '');
  if (TRUE_PATTERN.test(word)) return true;
  return FALSE_PATTERN.test(word) ? false : null;
}

/** Reads text that is nothing but a role, such as "Support act" or "co-headline". */
export function parseRoleName(text: string): LineupRole | null {
  if (/^((co-? ?)?headlin(e|ed|er|ing)|main)( act)?$/i.test(text))
    return 'headliner';
  return SUPPORT_NAME_PATTERN.test(text) ? 'support' : null;
}

/** Reads a role's name, a headliner flag, or a position in the lineup where 1 is the headliner. */
export function parseRole(text: string): LineupRole | null {
  const flag = parseFlag(text);
  if (flag !== null) return flag ? 'headliner' : 'support';
  const word = normalizeText(text);
  if (SUPPORT_PATTERN.test(word) && !word.includes('head')) return 'support';
  return HEADLINER_PATTERN.test(word) ? 'headliner' : null;
}
