import {compact} from 'es-toolkit';
import {removeUnstorableCharacters} from '../text/storableText';

const LIST_START_PATTERN = /^set ?list:?$/i;
const LIST_END_PATTERN =
  /^(i was there|edits (&|and) comments|songs on albums)$/i;
/** A rule, or the text that setlist sites put around the songs. */
const PAGE_TEXT_PATTERN =
  /^([-=_*–—\s]*|(edit|share) setlist.*|show all edit options|song played from tape|.+ set ?list( at .+|:)?|(notes?|tour|soundcheck):.*|https?:\S+)$/i;

const TIME = String.raw`\d{1,2}(?::\d\d){1,2}`;
const TIME_LINE_PATTERN = new RegExp(`^[([]?${TIME}[)\\]]?$`);
const TIME_AFFIX_PATTERN = new RegExp(
  String.raw`^[([]?${TIME}[)\]]?[\s–—-]+(?=\S)|(?<!^\d{1,3}[.)]?)\s(?:[–—-] )?[([]?${TIME}[)\]]?$`,
);
/** In a list of this length, a single time is a title, such as "5:15". */
const MIN_LINE_COUNT_FOR_TIME_TITLE = 6;

function selectListLines(lines: string[]): string[] {
  const startIndex = lines.findIndex(line => LIST_START_PATTERN.test(line)) + 1;
  const endIndex = lines.findIndex(
    (line, index) => index > startIndex && LIST_END_PATTERN.test(line),
  );
  return lines
    .slice(startIndex, endIndex === -1 ? undefined : endIndex)
    .filter(line => !PAGE_TEXT_PATTERN.test(line));
}

/** Joins each track number on a line of its own to the title below it. */
function joinTrackNumbers(lines: string[]): string[] {
  const numbers = lines.map(line => Number(/^(\d{1,3})\.?$/.exec(line)?.[1]));
  const firstNumber = numbers.find(number => number > 0);
  if (firstNumber === undefined || !numbers.includes(firstNumber + 1))
    return lines;

  const joinedLines: string[] = [];
  let nextNumber = firstNumber;
  let prefix = '';
  lines.forEach((line, index) => {
    const number = numbers[index];
    if (prefix === '' && (number === nextNumber || number === 1)) {
      prefix = `${number}. `;
      nextNumber = number + 1;
    } else {
      joinedLines.push(prefix + line);
      prefix = '';
    }
  });
  return joinedLines;
}

/** Removes track lengths and a video's timestamps. One alone can belong to a title: "John 3:16". */
function removeTimes(lines: string[]): string[] {
  const countMatches = (pattern: RegExp): number =>
    lines.filter(line => pattern.test(line)).length;
  const hasTimeLines =
    countMatches(TIME_LINE_PATTERN) > 1 ||
    lines.length < MIN_LINE_COUNT_FOR_TIME_TITLE;
  const hasTimeAffixes = countMatches(TIME_AFFIX_PATTERN) > 1;
  return lines
    .filter(line => !hasTimeLines || !TIME_LINE_PATTERN.test(line))
    .map(line =>
      hasTimeAffixes ? line.replace(TIME_AFFIX_PATTERN, '').trim() : line,
    );
}

/** Returns the lines of a pasted setlist without what a web page or a player adds to them. */
export function readSetlistLines(text: string): string[] {
  const lines = removeUnstorableCharacters(text)
    .split(/[\r\n]+/)
    .map(line => line.replace(/\s+/g, ' ').trim());
  return removeTimes(joinTrackNumbers(selectListLines(compact(lines))));
}
