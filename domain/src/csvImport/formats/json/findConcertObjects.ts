import {isPlainObject, maxBy, memoize, omitBy} from 'es-toolkit';
import {isDateText} from '../../dates/parseDate';
import type {ImportField} from '../../mapping/importFields';
import {matchHeader} from '../../mapping/matchHeader';
import type {JsonObject, ObjectFlattener} from './flattenObject';

const MAX_DEPTH = 32;
const SAMPLE_OBJECT_COUNT = 5;

/** A concert has a key for one field of each list. */
const CONCERT_FIELD_LISTS: (ImportField | null)[][] = [
  ['date', 'year'],
  ['artist', 'venue', 'location'],
];

/** Returns what a key such as "2019" or "2019-03-14" says of the objects under it. */
function getKeyValues(key: string): JsonObject {
  if (/^(19|20)\d\d$/.test(key)) return {year: key};
  return /\D/.test(key) && isDateText(key) ? {date: key} : {};
}

/** Returns the objects in an array, or in an object that keys them by id or date. */
function getItems(value: unknown): JsonObject[] {
  if (Array.isArray(value)) return value.flat().filter(isPlainObject);
  if (!isPlainObject(value)) return [];
  const entries = Object.entries(value);
  const isIndex = entries.every(
    ([key, item]) => isPlainObject(item) && /[\d-]/.test(key),
  );
  return isIndex
    ? entries.map(([key, item]) => ({...getKeyValues(key), ...item}))
    : [];
}

/** Returns the outermost lists of objects in `value`. */
function findLists(value: unknown, depth: number): JsonObject[][] {
  const items = getItems(value);
  if (items.length > 0) return [items];
  if (!isPlainObject(value) || depth >= MAX_DEPTH) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    findLists(child, depth + 1).map(list => {
      const keyValues = getKeyValues(key);
      return list.map(item => ({...keyValues, ...item}));
    }),
  );
}

/**
 * Returns the objects of every list of concerts in `root`, or else of its longest
 * list. In `[{artist, shows: [{date, venue}]}]`, each concert inherits `artist`.
 */
export function findConcertObjects(
  root: unknown,
  flattenObject: ObjectFlattener,
): JsonObject[] {
  const matchKey = memoize(matchHeader);

  function isConcert(object: JsonObject): boolean {
    const headers = [...flattenObject(object).keys()];
    return CONCERT_FIELD_LISTS.every(fields =>
      headers.some(header => fields.includes(matchKey(header))),
    );
  }

  function findNestedConcerts(item: JsonObject, depth: number): JsonObject[] {
    const concerts = depth < MAX_DEPTH ? findConcerts(item, depth + 1) : [];
    return concerts.map(concert => ({
      ...omitBy(item, value => getItems(value).length > 0),
      ...concert,
    }));
  }

  function findConcerts(value: unknown, depth: number): JsonObject[] {
    return findLists(value, depth).flatMap(list => {
      const isConcertList = list.slice(0, SAMPLE_OBJECT_COUNT).some(isConcert);
      return list.flatMap(item => {
        const nestedConcerts = findNestedConcerts(item, depth);
        return nestedConcerts.length === 0 && isConcertList
          ? [item]
          : nestedConcerts;
      });
    });
  }

  const concerts = findConcerts(root, 0);
  if (concerts.length > 0) return concerts;
  return maxBy(findLists(root, 0), list => list.length) ?? [];
}
