import {isString} from 'es-toolkit';
import {CsvImportError} from '../../CsvImportError';
import {parseTextList} from '../list/parseTextList';
import {
  assertRowLimit,
  buildNamedSheet,
  toCsvRows,
  type LogSheet,
} from '../logSheet';
import {findConcertObjects} from './findConcertObjects';
import {createObjectFlattener} from './flattenObject';

/** A Markdown link or a date in brackets starts with "[" too. */
export function isJsonText(text: string): boolean {
  return /^\s*(\[\s*([[{"]|\]\s*$)|\{\s*["}])/.test(text);
}

function parseJson(text: string): unknown {
  const isJsonLines = /^\{.*\}\n+\{/.test(text);
  try {
    return JSON.parse(isJsonLines ? `[${text.replace(/\n+/g, ',')}]` : text);
  } catch (error) {
    throw new CsvImportError('invalid_json', `The JSON is invalid: ${error}`);
  }
}

/** Reads objects at any depth, JSON Lines, an array of rows, or an array of a list's lines. */
export function parseJsonLog(text: string): LogSheet {
  const root = parseJson(text.trim());
  if (Array.isArray(root) && root.every(isString)) return parseTextList(root);

  const flattenObject = createObjectFlattener();
  const objects = findConcertObjects(root, flattenObject);
  if (objects.length === 0 && Array.isArray(root) && root.every(Array.isArray))
    return {
      rows: toCsvRows(
        root.map(row =>
          row.map(value => (typeof value === 'object' ? '' : String(value))),
        ),
      ),
    };
  assertRowLimit(objects.length);
  return buildNamedSheet(
    objects.map((object, index) => ({
      rowNumber: index + 1,
      cellsByHeader: flattenObject(object),
    })),
  );
}
