import {deburr} from 'es-toolkit';

// `deburr` loops in JavaScript, which is slow without a JIT, so it sees only these.
const NON_ASCII_PATTERN = /[^ -~]+/g;

/** Folds case, Latin accents, apostrophe style, character width and spacing. */
export function normalizeText(text: string): string {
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
