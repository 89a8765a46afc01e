import {compact, partition} from 'es-toolkit';
import {parseFestivalName} from '../../../concerts/festivalNames';
import {hasVenueWord} from '../../values/hasVenueWord';
import {assertRowLimit, buildNamedSheet, type LogSheet} from '../logSheet';
import {extractDate, isMonthName} from './extractDate';
import {
  findBodyIndex,
  findHeadingYear,
  findUrls,
  toPlainText,
} from './markdown';
import {parseListEntry, type ListEntry} from './parseListEntry';

/** What the headings above a line say of its date. */
interface Heading {
  year: string;
  date: string;
}

interface ListRow extends ListEntry, Heading {
  rowNumber: number;
  festival: string;
  isStruckOut: boolean;
  urls: string[];
}

/** A dated line, and the undated lines that are indented below it. */
interface ListItem {
  row: ListRow;
  depth: number;
  children: {row: ListRow; text: string}[];
}

/** The rest of a longer line is a note, which bounds the time that the patterns take. */
const MAX_PARSED_LENGTH = 2_000;
// The number of "14. März 2019" is a day.
const MARKER_PATTERN =
  /^\s*(?:(?:[-*+•–>]|\d{1,4}\)|\d{1,4}\.(?! \p{L}+\.? \d{4}))\s+)*(?:\[[ x]\] )?/u;
const LEADING_DAY_PATTERN = /^(\d{1,2})(?:(?:st|nd|rd|th)\b|(?=:| [-–—] ))/;

/** Returns the heading in effect after `text`, or null if `text` is no heading. */
function readHeading(text: string, previous: Heading): Heading | null {
  const title = text.replace(/^[#=\s]+|[#=:\s]+$/g, '');
  if (isMonthName(title)) return {year: previous.year, date: title};
  const {date, remainder} = extractDate(title);
  const year = findHeadingYear(text);
  if (date !== '' && !/[\p{L}\d]/u.test(remainder)) {
    return {
      year: /\d{4}/.exec(date)?.[0] ?? previous.year,
      date: date === year ? '' : date,
    };
  }
  if (year === undefined && !/^#+ /.test(text)) return null;
  const isConcert =
    parseFestivalName(title) !== null ||
    (date !== '' && date !== year && parseListEntry(remainder).venue !== '');
  // "# Exported: 2025-10-23" is about the file.
  const isMetadata = date !== year && remainder.includes(': \t');
  return isConcert
    ? null
    : {year: year && !isMetadata ? year : previous.year, date: ''};
}

function parseLine(text: string, heading: Heading): ListEntry & Heading {
  const isUnderMonth = isMonthName(heading.date.replace(/,? \d{4}$/, ''));
  const {date, remainder} = extractDate(
    isUnderMonth && extractDate(text).date === ''
      ? text.replace(LEADING_DAY_PATTERN, `$1 ${heading.date}`)
      : text,
  );
  return {...parseListEntry(remainder), date, year: heading.year};
}

/** The lines below a festival are its acts. Below a concert, they are its notes. */
function expandItem({row, children}: ListItem): ListRow[] {
  const isFestival = row.venue === '' || parseFestivalName(row.artist) !== null;
  if (!isFestival || children.length === 0) {
    const notes = [row.notes, ...children.map(child => child.text)];
    return [{...row, notes: compact(notes).join('\n')}];
  }
  return children.map(({row: {rowNumber, urls}, text}) => {
    const [artist = '', remark] = text.split(/ [-–—] (.*)/);
    return {
      ...row,
      rowNumber,
      urls,
      artist,
      festival: row.artist,
      notes: compact([row.notes, remark && `${artist}: ${remark}`]).join('\n'),
      isPositional: false,
    };
  });
}

/** Decides from the whole list what the two parts of "A - B" are. */
function resolvePositionalParts(rows: ListRow[]): ListRow[] {
  const [positionalRows, sentenceRows] = partition(
    rows.filter(row => row.venue !== ''),
    row => row.isPositional,
  );
  const countVenueWords = (part: 'artist' | 'venue'): number =>
    positionalRows.filter(row => hasVenueWord(row[part])).length;
  const isVenueFirst =
    countVenueWords('artist') > 2 * countVenueWords('venue') + 1;
  const doMostRowsUseAt = sentenceRows.length > positionalRows.length;
  return rows.map(row => {
    if (!row.isPositional) return row;
    if (isVenueFirst) return {...row, artist: row.venue, venue: row.artist};
    if (!doMostRowsUseAt || !/(^| )[a-z]{4}/.test(row.venue)) return row;
    const notes = compact([row.venue, row.location.trim(), row.notes]).join(
      ', ',
    );
    return {...row, venue: '', location: '', notes, isPositional: false};
  });
}

function parseItems(lines: string[]): {
  items: ListItem[];
  headingRowNumbers: number[];
} {
  const items: ListItem[] = [];
  const headingRowNumbers: number[] = [];
  let heading: Heading = {year: '', date: ''};
  // The artist of the lines that name none, as in a list that is grouped by artist.
  let title = '';
  let rowCount = 0;
  for (let index = findBodyIndex(lines); index < lines.length; index++) {
    const line = lines[index] ?? '';
    const depth = MARKER_PATTERN.exec(line)?.[0].length ?? 0;
    const markedText = toPlainText(line.slice(depth, MAX_PARSED_LENGTH));
    if (!/[^\s*=_`~|-]/.test(markedText)) continue;
    const text = markedText.replace(/^#+ |~~/g, '');
    const nextHeading = readHeading(markedText, heading);
    if (nextHeading) {
      heading = nextHeading;
      if (heading.date === '' && !/\d{4}/.test(text)) title = text;
      assertRowLimit(headingRowNumbers.push(index + 1));
      continue;
    }

    assertRowLimit(++rowCount);
    const entry = parseLine(text, heading);
    const row: ListRow = {
      ...entry,
      artist: entry.artist || title,
      date: entry.date || heading.date,
      notes: entry.notes + line.slice(MAX_PARSED_LENGTH),
      rowNumber: index + 1,
      festival: '',
      isStruckOut: markedText.includes('~~'),
      urls: findUrls(line),
    };
    const parent = items.at(-1);
    const isChild =
      parent !== undefined &&
      parent.row.rowNumber > (headingRowNumbers.at(-1) ?? 0) &&
      (parent.row.date !== '' || parent.depth > 0) &&
      depth > parent.depth &&
      entry.date === '';
    if (!isChild && entry.date === '' && entry.venue === '') title = text;
    if (isChild) parent.children.push({row, text});
    else items.push({row, depth, children: []});
  }
  return {items, headingRowNumbers};
}

/** Makes a row of each line of a text or Markdown list. A line that names no concert gives a row that lacks a value. */
export function parseTextList(lines: string[]): LogSheet {
  const {items, headingRowNumbers} = parseItems(lines);
  const rows = resolvePositionalParts(items.flatMap(expandItem));
  if (!rows.some(row => row.date || row.year)) return {rows: []};
  return {
    ...buildNamedSheet(
      rows.map(row => ({
        rowNumber: row.rowNumber,
        cellsByHeader: new Map([
          ['Year', row.year],
          ['Date', row.date],
          ['Artist', row.artist],
          ['Venue', row.venue],
          ['City', row.location],
          ['Festival', row.festival],
          ['Status', row.isStruckOut ? 'Struck out' : ''],
          ['Notes', row.notes],
          ['Links', row.urls.join('\n')],
        ]),
      })),
    ),
    hasGuessedHeaders: rows.some(row => row.isPositional && row.date !== ''),
    titleRowNumbers: headingRowNumbers,
  };
}
