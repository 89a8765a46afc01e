import {z} from 'zod';

// PostgreSQL text holds neither NUL nor an unpaired surrogate. With the `u`
// flag, the surrogate range matches only unpaired code units.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTER_PATTERN) === -1;
}

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, '');
}

/** Returns the schema for any user text that reaches a SQL parameter. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(isStorableText, 'Must not contain NUL or an unpaired surrogate');
}
