import {compact} from 'es-toolkit';

function continuesText(text: string, prefix: string): boolean {
  return text.startsWith(prefix) && !/^\w/.test(text.slice(prefix.length));
}

/** Returns both texts as one. Lines that they share, as two edits of one text do, appear once. */
export function combineNotes(notes: string, otherNotes: string): string {
  if (notes.trim() === '' || continuesText(otherNotes, notes))
    return otherNotes;
  if (otherNotes.trim() === '' || continuesText(notes, otherNotes))
    return notes;

  const knownLines = new Set(
    compact(notes.split('\n').map(line => line.trim())),
  );
  const otherLines = otherNotes.split('\n');
  const addedLines = otherLines.filter(line => !knownLines.has(line.trim()));
  const addedText = addedLines.join('\n').trim();
  if (addedText === '') return notes;
  const separator = addedLines.length < otherLines.length ? '\n' : '\n\n';
  return notes.trimEnd() + separator + addedText;
}
