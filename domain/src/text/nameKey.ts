import {normalizeName, normalizeText} from './normalizeText';

// Listed, because Babel expands `\p{P}` into a class that is slow without a JIT.
// U+2010 to U+2027 hold the hyphens, dashes, quotation marks and bullets.
const PUNCTUATION_PATTERN =
  /[!"#'()*,\-./:;?[\\\]_{}¡«\u00ad·»¿\u200b\u2010-\u2027\u2212、。・]/g;

/** Spells out "&" and "+", and removes punctuation. `normalizedText` comes from `normalizeText`. */
export function foldPunctuation(normalizedText: string): string {
  return normalizedText
    .replace(/[&+]/g, 'and')
    .replace(PUNCTUATION_PATTERN, '');
}

/**
 * Returns the key that the spellings of one name share, such as "fontainesdc"
 * for "Fontaines D.C.". A name of only punctuation is its own key.
 */
export function toNameKey(name: string): string {
  const normalizedName = normalizeName(name).replace(/, the$/, '');
  return foldPunctuation(normalizedName).replaceAll(' ', '') || normalizedName;
}

/** Returns the key of each word of `name`. A hyphen or a slash also ends a word. */
export function toNameWords(name: string): string[] {
  const normalizedName = normalizeName(name);
  const spacedName = normalizedName.replace(/[&+,/\u2010-\u2015-]/g, ' $& ');
  return foldPunctuation(spacedName).match(/\S+/g) ?? [normalizedName];
}

/** From the strictest comparison to the loosest. */
const SPELLING_FORMS = [(name: string) => name, normalizeText, normalizeName];

/** Orders records that share the key of `name`, so that the closest spelling is first. */
export function sortBySpelling<Named extends {name: string}>(
  records: Named[],
  name: string,
): Named[] {
  if (records.length < 2) return records;
  const countEqualForms = (record: Named): number =>
    SPELLING_FORMS.filter(toForm => toForm(record.name) === toForm(name))
      .length;
  return [...records].sort(
    (first, second) => countEqualForms(second) - countEqualForms(first),
  );
}

/** Returns the record that `name` spells most closely, among those that share its key. */
export function findByName<Named extends {name: string}>(
  records: Named[],
  name: string,
): Named | undefined {
  const key = toNameKey(name);
  const matches = records.filter(record => toNameKey(record.name) === key);
  return sortBySpelling(matches, name)[0];
}
