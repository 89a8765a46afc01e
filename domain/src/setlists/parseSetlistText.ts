import {compact} from 'es-toolkit';
import type {SetlistItem} from '../records/recordTypes';
import {splitListItems} from '../text/splitListItems';
import {readSetlistLines} from './readSetlistLines';
import {
  extractFootnotes,
  isRemark,
  joinNotes,
  splitTitleAndNote,
} from './songNotes';

export type SetlistSong = Pick<SetlistItem, 'title' | 'isEncore' | 'note'>;

const SET_NAME = String.raw`(?:set ?list|(?:main|first|second|third|acoustic) set|set ?(?:\d|one|two|three|i{1,3}))`;
const SET_HEADING_PATTERN = new RegExp(`^${SET_NAME}$|:$`, 'i');
const ENCORE_HEADING_PATTERN =
  /^[-=_*–—([\s]*((first|second|third|\d\w\w) )?encores?( ?#?\d)?[-=_*–—)\]:\s]*$|^e ?\d?:$/i;
const ENCORE_PREFIX_PATTERN = /^(?:encores?|e) ?\d?:\s*/i;
const PREFIX_PATTERN = new RegExp(
  `^${SET_NAME}:\\s*|${ENCORE_PREFIX_PATTERN.source}`,
  'i',
);
const NUMBER_PREFIX_PATTERN = /^(\d{1,3})(\s*[.):–-]\s*|\s+)(?=\S)/;
const NOTE_LINE_PATTERN = /^(\(([^()]|\([^()]*\))+\) ?)+$|^\[[^\]]+\]$/;
/** The link that setlist sites put after each song. */
const SONG_END_PATTERN = /^play video$/i;
const SEGUE_PATTERN = /->|→|>(?= |$)/;
const INLINE_SEPARATOR_PATTERN = /[,;] | ?-?>| ?→| [/|•·] /;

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

function isHeading(line: string): boolean {
  return SET_HEADING_PATTERN.test(line) || ENCORE_HEADING_PATTERN.test(line);
}

/** True for a line a set. With a line a song, a comma belongs to the title. */
function hasInlineSets(lines: string[]): boolean {
  const songLines = lines.filter(line => !isHeading(line));
  const setLines = songLines.filter(line => {
    const minTitleCount = PREFIX_PATTERN.test(line) ? 2 : 3;
    return line.split(INLINE_SEPARATOR_PATTERN).length >= minTitleCount;
  });
  const startsWithSet = setLines[0] === songLines[0];
  return startsWithSet && 3 * setLines.length >= songLines.length;
}

/** Returns the text of a bracketed line that is about the song above it, unlike the song "(Nice Dream)". */
function readNoteLine(
  lines: string[],
  index: number,
  isNumbered: boolean,
): string | undefined {
  const text = NOTE_LINE_PATTERN.exec(lines[index] ?? '')?.[0].slice(1, -1);
  if (text === undefined) return undefined;
  const isBeforeSongEnd =
    !SONG_END_PATTERN.test(lines[index - 1] ?? '') &&
    SONG_END_PATTERN.test(lines[index + 1] ?? '');
  return isNumbered || isBeforeSongEnd || isRemark(text)
    ? text.replaceAll(') (', '; ')
    : undefined;
}

/** Reads a setlist with a line for each song or for each set. The songs after "Encore" are encores. */
export function parseSetlistText(text: string): SetlistSong[] {
  const {lines, footnotes} = extractFootnotes(readSetlistLines(text));
  const isNumbered = hasNumbering(lines);
  const separatorPattern =
    !isNumbered && hasInlineSets(lines)
      ? INLINE_SEPARATOR_PATTERN
      : SEGUE_PATTERN;

  function splitSongs(line: string): string[] {
    const item = line.replace(PREFIX_PATTERN, '');
    const [content = ''] =
      isNumbered && NUMBER_PREFIX_PATTERN.test(item)
        ? [item.replace(NUMBER_PREFIX_PATTERN, '')]
        : splitListItems(item);
    return compact(content.split(separatorPattern).map(part => part.trim()));
  }

  const songs: SetlistSong[] = [];
  let isEncore = false;
  lines.forEach((line, index) => {
    isEncore ||=
      ENCORE_HEADING_PATTERN.test(line) || ENCORE_PREFIX_PATTERN.test(line);
    if (isHeading(line) || SONG_END_PATTERN.test(line)) return;
    const previousSong = songs.at(-1);
    const note = readNoteLine(lines, index, isNumbered);
    if (previousSong && note) {
      previousSong.note = joinNotes([previousSong.note, note]);
      return;
    }
    for (const songText of splitSongs(line))
      songs.push({...splitTitleAndNote(songText, footnotes), isEncore});
  });
  return songs;
}
