import {compact, isPlainObject, memoize, sortBy} from 'es-toolkit';
import type {ImportField} from '../../mapping/importFields';
import {matchExactHeader} from '../../mapping/matchHeader';
import {parseRole} from '../../values/parseFlag';

export type JsonObject = Record<string, unknown>;
export type ObjectFlattener = (object: JsonObject) => Map<string, string>;

const MAX_PATH_LENGTH = 6;
const NAME_KEY_PATTERN = /^((display|full)_?name|name|title|#text|\$date)$/i;
const ROLE_KEY_PATTERN = /^(role|billing|(is_?)?headliner?)$/i;
const UNIX_TIME_PATTERN = /^(\d{9,10}|\d{12,13})$/;

/** The keys inside these keep their meaning: "venue.city.country" is the country. */
const CONTAINER_FIELDS: (ImportField | null)[] = [
  'venue',
  'location',
  'city',
  'date',
  'startTime',
  'eventName',
];

function isSupportAct(item: unknown): boolean {
  return (
    isPlainObject(item) &&
    Object.entries(item).some(
      ([key, value]) =>
        ROLE_KEY_PATTERN.test(key) && parseRole(String(value)) === 'support',
    )
  );
}

function formatUnixTime(digits: string): string {
  const epochMs = Number(digits.length > 10 ? digits : `${digits}000`);
  return new Date(epochMs).toISOString();
}

/** Returns a function that gives an object's values by header. `{venue: {name, city}}` has "venue" and "city", and a list becomes its names. */
export function createObjectFlattener(): ObjectFlattener {
  const matchKey = memoize(matchExactHeader);

  function getHeader(path: string[]): string {
    const keys = path.filter(
      (key, index) => index === 0 || !NAME_KEY_PATTERN.test(key),
    );
    const lastKey = keys.at(-1) ?? '';
    return CONTAINER_FIELDS.includes(matchKey(keys[0] ?? '')) &&
      matchKey(lastKey) !== null
      ? lastKey
      : keys.join(' ');
  }

  function getItemName(item: unknown): string {
    if (Array.isArray(item)) return '';
    if (!isPlainObject(item)) return String(item ?? '');
    const keys = Object.keys(item);
    const nameKey =
      keys.find(key => NAME_KEY_PATTERN.test(key)) ??
      keys.find(key => matchKey(key) === 'artist');
    return nameKey === undefined ? '' : getItemName(item[nameKey]);
  }

  function formatCell(value: unknown, header: string): string {
    if (Array.isArray(value)) {
      const items = sortBy(value, [item => Number(isSupportAct(item))]);
      return compact(items.map(getItemName)).join('; ');
    }
    const text = String(value ?? '');
    return matchKey(header) === 'date' && UNIX_TIME_PATTERN.test(text)
      ? formatUnixTime(text)
      : text;
  }

  return object => {
    const cellsByHeader = new Map<string, string>();
    function addCells(value: unknown, path: string[]): void {
      if (!isPlainObject(value)) {
        const header = getHeader(path);
        cellsByHeader.set(
          cellsByHeader.has(header) ? path.join(' ') : header,
          formatCell(value, header),
        );
      } else if (path.length < MAX_PATH_LENGTH) {
        for (const [key, child] of Object.entries(value))
          addCells(child, [...path, key]);
      }
    }
    addCells(object, []);
    return cellsByHeader;
  };
}
