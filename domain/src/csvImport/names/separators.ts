import type {ImportField} from '../mapping/importFields';

const SEPARATOR_PATTERNS = {
  semicolon: /;/,
  lineBreak: /\n/,
  withSlash: /(?:^|\s)w\/(?!o\b)/i,
  slash: /\s\/+\s/,
  pipe: /\|+/,
  bullet: /•|\s·\s/,
  dashes: /-{3,}|\s--\s/,
  // Not the comma of "10,000 Maniacs" or "Hank Williams, Jr."
  comma: /,(?!\d{3}\b|\s*[js]r\b)|、/i,
  dash: /\s[-–—]\s/,
  withWord: /\s(?:with|feat\.?|ft\.)\s/i,
  conjunction: /[&+/]|\s(?:and|und|et|y)\s/i,
};

export type Separator = keyof typeof SEPARATOR_PATTERNS;

const SEPARATORS = Object.keys(SEPARATOR_PATTERNS) as Separator[];
const LIST_FIELDS: ImportField[] = [
  'artist',
  'support',
  'unseen',
  'companions',
];

/** The pattern captures the separator, so `split` keeps it between the parts. */
export function buildSeparatorPattern(separators: Separator[]): RegExp | null {
  if (separators.length === 0) return null;
  const sources = separators.map(
    separator => SEPARATOR_PATTERNS[separator].source,
  );
  return new RegExp(`(${sources.join('|')})`, 'i');
}

/** Returns the separators that occur in `values`. "&", "+" and a bare "/" never separate artists. */
export function findSeparators(
  values: string[],
  field: ImportField,
): Separator[] {
  if (!LIST_FIELDS.includes(field)) return [];
  return SEPARATORS.filter(
    separator =>
      (separator !== 'conjunction' || field === 'companions') &&
      values.some(value => SEPARATOR_PATTERNS[separator].test(value)),
  );
}

export function suggestSeparators(
  values: string[],
  field: ImportField,
): Separator[] {
  const countUses = (separator: Separator): number =>
    values.filter(value => SEPARATOR_PATTERNS[separator].test(value)).length;

  return findSeparators(values, field).filter(separator => {
    if (separator === 'dash' || separator === 'withWord') return false;
    if (separator === 'comma') return field !== 'artist';
    // Where ";" is the rule, a rare " / " is part of a name.
    if (separator === 'slash')
      return countUses('slash') >= countUses('semicolon');
    return true;
  });
}
