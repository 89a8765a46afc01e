import {normalizeName} from '../text/normalizeText';

export const NAME_KEY_REPLACEMENTS: (readonly [string, string])[] = [
  ['&', 'and'],
  ['+', 'and'],
  ...[...` .,'-/:!?"()`].map(character => [character, ''] as const),
];

/**
 * Returns the key under which a name matches its casual spelling, such as
 * "fontaines dc" for "Fontaines D.C.". A name of only punctuation is its own key.
 */
export function toNameKey(name: string): string {
  const normalizedName = normalizeName(name);
  const key = NAME_KEY_REPLACEMENTS.reduce(
    (text, [character, replacement]) => text.replaceAll(character, replacement),
    normalizedName,
  );
  return key || normalizedName;
}
