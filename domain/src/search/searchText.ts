import type {Concert} from '../records/recordTypes';
import {foldPunctuation} from '../text/nameKey';
import {normalizeText} from '../text/normalizeText';

/** What follows punctuation inside a word, such as "/dc" in "ac/dc". */
const INNER_PART_PATTERN = /\b[&+,./:\u2010-\u2015-]\w+/g;

/** Returns the folded words of `values`, each between spaces. "AC/DC" gives " acdc dc ". */
export function toSearchText(...values: (string | null)[]): string {
  const text = normalizeText(values.filter(Boolean).join(' '));
  const innerParts = text.match(INNER_PART_PATTERN);
  const words = innerParts
    ? `${text} ${innerParts.map(part => part.slice(1)).join(' ')}`
    : text;
  return ` ${foldPunctuation(words) || words} `;
}

const KNOWN_DATE_LENGTHS = {year: 5, month: 8, day: 10, time: 10};

/** Returns the known parts of the date between spaces, such as " 2019-03- " for a month. */
export function toSearchDate({
  localDate,
  datePrecision,
}: Pick<Concert, 'localDate' | 'datePrecision'>): string {
  return ` ${localDate.slice(0, KNOWN_DATE_LENGTHS[datePrecision])} `;
}
