import {deburr} from 'es-toolkit';

/** Folds case, Latin accents, apostrophe style, character width and spacing. */
export function normalizeText(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase())
    .replace(/[‘’`´]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the key under which two spellings name one artist or venue. */
export function normalizeName(name: string): string {
  return normalizeText(name).replace(/^the (?!the$)/, '');
}
