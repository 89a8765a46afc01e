import {compact, uniqBy} from 'es-toolkit';
import {normalizeName} from '../text/normalizeText';
import {splitListItems} from '../text/splitListItems';

// A comma, "&", "+" or a bare "/" can be part of a name.
const SEPARATOR_PATTERN = /[;•·|\t]|\s\/\s/;
const MIN_COMMA_LIST_LENGTH = 4;

/** Returns the distinct artist names of a pasted lineup. */
export function parseLineupText(text: string): string[] {
  const items = splitListItems(text).flatMap(line =>
    line.split(SEPARATOR_PATTERN),
  );
  const commaItems = text.split(',');
  const isCommaList =
    items.length === 1 && commaItems.length >= MIN_COMMA_LIST_LENGTH;
  return uniqBy(
    compact((isCommaList ? commaItems : items).map(item => item.trim())),
    normalizeName,
  );
}
