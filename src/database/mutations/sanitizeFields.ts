import {mapValues, memoize, pickBy} from 'es-toolkit';
import {z} from 'zod';
import {recordSchemas} from '@stublight/domain/records/recordSchemas';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {
  isStorableText,
  removeUnstorableCharacters,
} from '@stublight/domain/text/storableText';
import {unwrapSchema} from '../columns';

/** Ids, dates and enums have schema classes of their own. */
function canHoldFreeText(fieldSchema: z.core.SomeType): boolean {
  const schema = unwrapSchema(fieldSchema);
  return schema instanceof z.ZodString || schema instanceof z.ZodArray;
}

const getTextFields = memoize((table: TableName): string[] =>
  Object.keys(pickBy(recordSchemas[table].shape, canHoldFreeText)),
);

function isStorableValue(value: unknown): boolean {
  if (typeof value === 'string') return isStorableText(value);
  return !Array.isArray(value) || value.every(isStorableValue);
}

function sanitizeValue(value: unknown): unknown {
  if (typeof value === 'string') return removeUnstorableCharacters(value);
  return Array.isArray(value) ? value.map(sanitizeValue) : value;
}

/** Removes the characters that the server would reject. */
export function sanitizeFields(
  table: TableName,
  fields: Record<string, unknown>,
): Record<string, unknown> {
  return getTextFields(table).every(field => isStorableValue(fields[field]))
    ? fields
    : mapValues(fields, sanitizeValue);
}
