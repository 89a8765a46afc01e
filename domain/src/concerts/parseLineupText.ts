import {compact, uniqBy} from 'es-toolkit';
import {createNameEvidence} from '../csvImport/names/nameEvidence';
import {createNameSplitter} from '../csvImport/names/splitNames';
import {toNameKey} from '../text/nameKey';
import {splitListItems} from '../text/splitListItems';
import {removeUnstorableCharacters} from '../text/storableText';
import {extractTimes} from '../time/parseTimes';

// A comma, "&", "+" or a bare "/" can be part of a name.
const SEPARATOR_PATTERN = /[;•·|\t]|\s\/+\s/;
/** The times that `extractTimes` leaves in running text, where they could be prices. */
const DOTTED_TIME_PATTERN = /\b([01]?\d|2[0-3])\.([0-5]\d)\b/g;
const TIME_RANGE_PATTERN = /(\d|[ap]m) ?(?:[–—-]|to|till?) ?(?=\d)/gi;
const TIME_RESIDUE_PATTERN =
  /[([][\s–—-]*[)\]]|^[\s:@,–—-]+|(?:[\s:@,–—-]|\b(?:at|from)\b)+$/g;

const WEEKDAY = String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|(?:mon|tue|wed|thu|fri|sat|sun)(?=\.?,? \w+\b.*\d|\.? \d)\.?|fri|sat)`;
const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.?`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
const DATE = String.raw`(?:${DAY} ${MONTH}|${MONTH} ${DAY}|\d\d?[./]\d\d?[./]?(?:\d{2,4})?)(?:,? \d{4})?`;
const DAY_HEADING = String.raw`(?:${WEEKDAY}(?:,? (?:${DATE}|${DAY}))?|${DATE}|day (?:\d|one|two|three|four))`;
const STAGE = String.raw`(?:[^:,()@–—-]{1,40} (?:stage|tent)|stage \w{1,5}|mainstage|(?:main|dance) arena)`;
const LABEL = String.raw`(?:doors(?: open)?|gates(?: open)?|curfew|changeover|interval|tb[acd]|(?:[+&] |and |plus )?(?:(?:many )?more(?: tb[ac]| to be announced)?|special guests?)[.!…]*|line[ -]?up|set times|timetable|headliners?|support|artists?|acts?|day|date|stage|times?|start|end)`;
const HEADING = `(?:${DAY_HEADING}|${STAGE}|${LABEL})`;
const HEADING_PATTERN = new RegExp(
  `^${HEADING}(?:[ ,:–—-]+${HEADING}){0,2}:?$`,
  'i',
);
/** "Friday: " before the names, or " - Main Stage" after one. */
const HEADING_AFFIX_PATTERN = new RegExp(
  String.raw`^${HEADING}(?::| [–—-]) +| +(?:[@–—-] +|\()(?:${STAGE}|${DAY_HEADING})\)?$`,
  'gi',
);
const WEEKDAY_ARTIST_PATTERN = /^(Wednes|Thurs)day$/i;

const splitAtCommas = createNameSplitter(
  ['comma', 'plus'],
  createNameEvidence([], []).isWholeName,
);

interface Row {
  cells: string[];
  hasTime: boolean;
}

function readRow(line: string): Row {
  const timedCells = line.split(SEPARATOR_PATTERN).map(cell => {
    const {times, remainder} = extractTimes(
      cell
        .replace(DOTTED_TIME_PATTERN, '$1:$2')
        .replace(TIME_RANGE_PATTERN, '$1-'),
    );
    const hasTime = times.length > 0;
    const text = hasTime ? remainder.replace(TIME_RESIDUE_PATTERN, '') : cell;
    return {text: text.replace(/\s+/g, ' ').trim(), hasTime};
  });
  return {
    cells: compact(timedCells.map(cell => cell.text)),
    hasTime: timedCells.some(cell => cell.hasTime),
  };
}

/** In a timetable, a row without a time above a set names a day or a stage. */
function removeTimetableHeadings(rows: Row[]): Row[] {
  const isSet = (row: Row): boolean =>
    row.hasTime && row.cells.some(cell => !HEADING_PATTERN.test(cell));
  const setCount = rows.filter(isSet).length;
  const namedRowCount = rows.filter(row =>
    row.cells.some(cell => !HEADING_PATTERN.test(cell)),
  ).length;
  if (setCount < 2 || 2 * setCount < namedRowCount) return rows;
  const lastSetIndex = rows.map(isSet).lastIndexOf(true);
  return rows.filter((row, index) => row.hasTime || index > lastSetIndex);
}

/** Returns the distinct artist names of a pasted lineup or timetable. */
export function parseLineupText(text: string): string[] {
  const rows = splitListItems(removeUnstorableCharacters(text)).map(readRow);
  const headingCount = rows
    .flatMap(row => row.cells)
    .filter(cell => HEADING_PATTERN.test(cell)).length;
  const isPlainList = headingCount === 1 && !rows.some(row => row.hasTime);

  const items = removeTimetableHeadings(rows).flatMap(({cells, hasTime}) => {
    const canBeArtist = isPlainList || (hasTime && cells.length === 1);
    return cells
      .filter(
        cell =>
          !HEADING_PATTERN.test(cell) ||
          (canBeArtist && WEEKDAY_ARTIST_PATTERN.test(cell)),
      )
      .map(cell => cell.replace(HEADING_AFFIX_PATTERN, ''));
  });
  // With a name on each line, a single comma or plus sign belongs to its name.
  const commaLists = items.map(splitAtCommas);
  const isCommaSeparated =
    commaLists.every(names => names.length > 1) ||
    commaLists.some(names => names.length > 2);
  return uniqBy(
    compact(isCommaSeparated ? commaLists.flat() : items),
    toNameKey,
  );
}
