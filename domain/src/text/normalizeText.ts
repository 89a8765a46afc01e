import {deburr} from 'es-toolkit';

// `deburr` loops in JavaScript, which is slow without a JIT, so it sees only these.
const NON_ASCII_PATTERN = /[^ -~]+/g;
// Most text has none of these, and needs only its case folded.
const FOLDABLE_PATTERN = /[^ -_a-~]| {2}/;

/** Folds case, Latin accents, apostrophe style, character width and spacing. */
export function normalizeText(text: string): string {
  if (!FOLDABLE_PATTERN.test(text)) return text.toLowerCase().trim();
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(NON_ASCII_PATTERN, deburr)
    .replace(/[‘’`´]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Ids derive from this form, so it never changes. To compare names, use `toNameKey`. */
export function normalizeName(name: string): string {
  return normalizeText(name).replace(/^the (?!the$)/, '');
}
