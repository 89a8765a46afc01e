import type {SetlistItem} from '../records/recordTypes';
import {splitListItems} from '../text/splitListItems';
import {removeUnstorableCharacters} from '../text/storableText';

export type SetlistSong = Pick<SetlistItem, 'title' | 'isEncore' | 'note'>;

/** A blank line, a rule, a set heading, or the link text that setlist sites put after each song. */
const IGNORED_LINE_PATTERN =
  /^([-=_*–—\s]*|play video|(set ?list|main set|(first|second) set|set (\d|one|two|i{1,3})):?)$/i;
const ENCORE_HEADING_PATTERN =
  /^[-=_*–—([\s]*((first|second|third|\d\w\w) )?encores?( ?#?\d)?[-=_*–—)\]:\s]*$/i;
const ENCORE_PREFIX_PATTERN = /^(encore|e) ?\d?:\s*/i;
const NUMBER_PREFIX_PATTERN = /^(\d{1,3})(\s*[.):–-]\s*|\s+)(?=\S)/;
const NOTE_LINE_PATTERN = /^\((.+)\)$/;

/** True if the leading numbers count up, which tells "2 Creep" from "99 Problems". */
function hasNumbering(lines: string[]): boolean {
  const numbers = lines
    .filter(line => NUMBER_PREFIX_PATTERN.test(line))
    .map(line => Number.parseInt(line, 10));
  const startsAtOne = numbers[0] === 1 && numbers[1] === 2;
  return (
    startsAtOne &&
    numbers.every(
      (number, index) => number === 1 || number - 1 === numbers[index - 1],
    )
  );
}

/**
 * Reads one song a line. The songs after an "Encore" line are encores. In a
 * numbered list, an unnumbered line in parentheses is a note on the song above.
 */
export function parseSetlistText(text: string): SetlistSong[] {
  const lines = removeUnstorableCharacters(text)
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(line => !IGNORED_LINE_PATTERN.test(line));
  const isNumbered = hasNumbering(lines);

  const songs: SetlistSong[] = [];
  let isEncore = false;
  for (const line of lines) {
    if (ENCORE_HEADING_PATTERN.test(line)) {
      isEncore = true;
      continue;
    }
    const previousSong = songs.at(-1);
    const note = NOTE_LINE_PATTERN.exec(line)?.[1];
    if (isNumbered && previousSong && note) {
      previousSong.note = previousSong.note
        ? `${previousSong.note}; ${note}`
        : note;
      continue;
    }
    isEncore ||= ENCORE_PREFIX_PATTERN.test(line);
    const item = line.replace(ENCORE_PREFIX_PATTERN, '');
    const title =
      isNumbered && NUMBER_PREFIX_PATTERN.test(item)
        ? item.replace(NUMBER_PREFIX_PATTERN, '')
        : splitListItems(item)[0];
    if (title) songs.push({title, isEncore, note: null});
  }
  return songs;
}
