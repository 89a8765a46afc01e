import {ARTIST_FIELDS, type ImportField} from '../mapping/importFields';
import {countValues} from '../values/countValues';

/** Not the comma of "10,000 Maniacs", "Hank Williams, Jr." or "Cure, The". */
export const COMMA_PATTERN = /,(?!\d{3}\b|\s*[JjSs][Rr]\b|\s*[Tt]he$)|、/;

const SEPARATOR_PATTERNS = {
  semicolon: /;/,
  // After a comma or a colon, it only wraps the text.
  lineBreak: /(?<![,:] ?)\n/,
  withSlash: /(?:^|\s)[Ww]\/(?![Oo]\b)/,
  slash: /\s\/+\s/,
  pipe: /\|+/,
  bullet: /•|\s·\s/,
  dashes: /-{3,}|\s--\s/,
  // "With" in capitals, or before a word in lower case, is usually part of a name.
  withWord:
    /,?\s(?:with(?: special guests?| support from)?(?! [a-z]+ )|w\.|feat\.?|featuring|ft\.|supported by)\s/,
  comma: COMMA_PATTERN,
  dash: /\s[-–—]\s/,
  plus: /\s\+\s(?![Tt]he [Mm](?:achine|echanics))/,
  conjunction: /[&+/]|\s(?:[Aa]nd|und|et|en|[ey])\s/,
};

export type Separator = keyof typeof SEPARATOR_PATTERNS;

const SEPARATORS = Object.keys(SEPARATOR_PATTERNS) as Separator[];
const LIST_FIELDS: ImportField[] = [...ARTIST_FIELDS, 'companions'];

/** A sign that names also have separates them if this share of a column's values has it. */
const MIN_FREQUENCY = 0.2;

/** The pattern captures the separator, so `split` keeps it between the parts. */
export function buildSeparatorPattern(separators: Separator[]): RegExp | null {
  if (separators.length === 0) return null;
  const sources = separators.map(
    separator => SEPARATOR_PATTERNS[separator].source,
  );
  return new RegExp(`(${sources.join('|')})`);
}

export function isSupportSeparator(text: string): boolean {
  const {withSlash, withWord} = SEPARATOR_PATTERNS;
  return withSlash.test(text) || withWord.test(text);
}

/** Returns the separators that occur in `values`. "&" and a bare "/" are not offered for artists. */
export function findSeparators(
  values: string[],
  field: ImportField,
): Separator[] {
  if (!LIST_FIELDS.includes(field)) return [];
  const excludedSeparator = field === 'companions' ? 'plus' : 'conjunction';
  // One search of all the values is much quicker than a search of each.
  const text = values.join(' \0 ');
  return SEPARATORS.filter(
    separator =>
      separator !== excludedSeparator &&
      SEPARATOR_PATTERNS[separator].test(text),
  );
}

/** True if most values with a comma have three parts, or a part that another value has too. */
function areCommaLists(values: string[]): boolean {
  const partLists = values.map(value =>
    value.split(COMMA_PATTERN).map(part => part.trim().toLowerCase()),
  );
  const partCounts = new Map(countValues(partLists.flat()));
  const candidates = partLists.filter(parts => parts.length > 1);
  const lists = candidates.filter(
    parts => parts.length > 2 || parts.some(part => partCounts.get(part) !== 1),
  );
  return lists.length >= candidates.length / 2;
}

/** `values` are distinct. */
export function suggestSeparators(
  values: string[],
  field: ImportField,
): Separator[] {
  const countUses = (separator: Separator): number =>
    values.filter(value => SEPARATOR_PATTERNS[separator].test(value)).length;
  const isFrequent = (separator: Separator): boolean =>
    countUses(separator) >= values.length * MIN_FREQUENCY;
  const isMainColumn = field === 'artist' || field === 'headliner';
  const separators = findSeparators(values, field);
  const hasCommaLists =
    separators.includes('comma') &&
    (!isMainColumn || (isFrequent('comma') && areCommaLists(values)));

  return separators.filter(separator => {
    switch (separator) {
      case 'dash':
        return false;
      case 'withWord':
        return isMainColumn;
      case 'comma':
        return hasCommaLists;
      case 'plus':
        return isFrequent('plus') && countUses('plus') > 1;
      // Where another separator is the rule, a rare " / " is part of a name.
      case 'slash':
        return (
          countUses('slash') >= countUses(hasCommaLists ? 'comma' : 'semicolon')
        );
      default:
        return true;
    }
  });
}
