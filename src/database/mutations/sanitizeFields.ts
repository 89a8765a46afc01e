import {mapValues} from 'es-toolkit';
import {
  isStorableText,
  removeUnstorableCharacters,
} from '@stublight/domain/text/storableText';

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
  fields: Record<string, unknown>,
): Record<string, unknown> {
  return Object.values(fields).every(isStorableValue)
    ? fields
    : mapValues(fields, sanitizeValue);
}
