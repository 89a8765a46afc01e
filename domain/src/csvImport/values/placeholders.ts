import type {ImportField} from '../mapping/importFields';
import {countValues} from './countValues';

const BLANK_PATTERN = /^([-–—?.]+|#?n\/a|null|nan|\\n)$/i;
/** Each could be an artist's or a venue's name, so it is blank only in an optional column. */
const OPTIONAL_BLANK_PATTERN =
  /^(na|none|tba|tbc|tbd|unknown|keine?|aucune?|ninguno)$/i;
const NO_NAME_PATTERN =
  /^(0|no|false|solo|alone|myself|self|(just )?me|nobody|no one|no (opener|support)s?|alleine?|seule?|sola|sozinh[oa]|da sol[oa]|alleen)$/i;

const NAME_FIELDS: ImportField[] = [
  'artist',
  'venue',
  'venueWithLocation',
  'notes',
  'country',
];
const OPTIONAL_NAME_FIELDS: ImportField[] = [
  'headliner',
  'support',
  'unseen',
  'companions',
  'festival',
  'tour',
];

const MIN_PLACEHOLDER_COUNT = 2;
const MAX_FREQUENT_VALUE_COUNT = 4;
const MAX_PLACEHOLDER_LENGTH = 20;

export function isBlankPlaceholder(value: string): boolean {
  return BLANK_PATTERN.test(value);
}

/** Returns the values of a column that evidently stand for "nothing". */
export function detectBlankValues(
  values: string[],
  field: ImportField,
): string[] {
  const patterns = [BLANK_PATTERN];
  if (!NAME_FIELDS.includes(field)) patterns.push(OPTIONAL_BLANK_PATTERN);
  if (OPTIONAL_NAME_FIELDS.includes(field)) patterns.push(NO_NAME_PATTERN);
  if (field === 'notes') patterns.push(/^0$/);
  const pattern = new RegExp(patterns.map(({source}) => source).join('|'), 'i');
  return [...new Set(values.filter(value => pattern.test(value)))];
}

/** Returns the short values that recur in a column, which the user may mark as blank. */
export function findFrequentValues(values: string[]): string[] {
  return countValues(
    values.filter(value => value.length <= MAX_PLACEHOLDER_LENGTH),
  )
    .filter(([, count]) => count >= MIN_PLACEHOLDER_COUNT)
    .slice(0, MAX_FREQUENT_VALUE_COUNT)
    .map(([value]) => value);
}
