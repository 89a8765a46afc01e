import {FULL_YEAR} from '../dates/dateRanges';
import type {TextSpan} from '../text/sentence';
import {splitWords} from '../text/words';
import {removeAccents} from './ticketVocabulary';

/** One way to read a date in a line of text. */
export interface PrintedDate extends TextSpan {
  day: number;
  month: number;
  /** Two or four digits. */
  year?: string;
  /** 0 for Sunday. */
  weekday?: number;
  /** Set if the day and month are both numbers, which can stand in either order. */
  order?: 'dayFirst' | 'monthFirst';
}

// English, Spanish, German and French, without accents.
const MONTH_NAMES = [
  'january januar janvier janv jan enero ene',
  'february februar febrero fevrier fevr feb fev',
  'march marzo maerz marz mars mar mrz',
  'april abril avril apr abr avr',
  'mayo may mai',
  'junio june juni juin jun',
  'juillet julio july juli juil jul',
  'august agosto aout aug ago',
  'september septiembre setiembre septembre sept sep',
  'october octubre oktober octobre oct okt',
  'november noviembre novembre nov',
  'december diciembre dezember decembre dec dic dez',
];
const WEEKDAY_NAMES = [
  'sunday domingo sonntag dimanche sun dom dim so',
  'monday lunes montag lundi mon lun mo',
  'tuesday martes dienstag mardi tues tue mar di',
  'wednesday miercoles mittwoch mercredi weds wed mie mer mi',
  'thursday jueves donnerstag jeudi thurs thur thu jue jeu do',
  'friday viernes freitag vendredi fri vie ven fr',
  'saturday sabado samstag sonnabend samedi sat sab sam sa',
];

/** What recognition makes of each letter in faded print. */
const LOOKALIKES: Record<string, string> = {
  a: 'a4h',
  b: 'b83',
  f: 'fe',
  i: 'i1lt',
  o: 'o0',
  p: 'pf',
  r: 'rf',
  s: 's5',
  t: 'ti',
  u: 'u0',
  v: 'vuw',
  w: 'whl',
};

function toNamePattern(names: string): string {
  return splitWords(names)
    .map(name =>
      name.length > 2
        ? name.replace(/./g, letter => `[${LOOKALIKES[letter] ?? letter}]`)
        : name,
    )
    .join('|');
}

function toExactPatterns(namesByIndex: string[]): RegExp[] {
  return namesByIndex.map(
    names => new RegExp(`^(?:${toNamePattern(names)})$`, 'i'),
  );
}

const MONTH_PATTERNS = toExactPatterns(MONTH_NAMES);
const WEEKDAY_PATTERNS = toExactPatterns(WEEKDAY_NAMES);

/** Bounds the work on a line of numbers. */
const MAX_READING_COUNT = 8;

const GAP = String.raw`[\s.,:;'"·•*|/-]{0,4}`;
const ANY_MONTH = `(?:${MONTH_NAMES.map(toNamePattern).join('|')})`;
const MONTH = `(?<monthName>${ANY_MONTH})`;
const WEEKDAY = `(?:(?<![a-z])(?<weekday>${WEEKDAY_NAMES.map(toNamePattern).join('|')})${GAP}(?:(?:the|den|le|night|evening|eve)${GAP})?)`;
const ORDINAL = '(?:st|nd|rd|t[he]|er|o(?= ))?';
const DAY = String.raw`(?<day>[0-3]?\d)${ORDINAL}`;
const LAST_DAY = String.raw`(?:\.? ?(?:[-–&]|y|al|au|et|bis|to) ?[0-3]?\d${ORDINAL}(?![\d:]| ?[ap]m)){0,3}`;
const NOT_A_TIME = String.raw`(?![\d+]|[:.h]\d\d(?!\d)| ?(?:[ap]\.?m|uhr|h|hrs?|horas|€)(?![a-z]))`;
const YEAR = String.raw`(?<year>${FULL_YEAR}|(?<!\d[:.])\d\d${NOT_A_TIME}(?! ${ANY_MONTH}\b))`;

const DATE_PATTERNS = [
  // 2019-03-14
  String.raw`${WEEKDAY}?(?<!\d)(?<year>${FULL_YEAR})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)`,
  // Thu Mar 14, 2019
  String.raw`(?:${WEEKDAY}|(?<![a-z]))${MONTH}${GAP}${DAY}${LAST_DAY}(?:${GAP}${YEAR}|${NOT_A_TIME})(?<!${ANY_MONTH}${GAP}${FULL_YEAR})`,
  // jueves 14 de marzo de 2019
  String.raw`(?:${WEEKDAY}|(?<![\da-z]|\d[:.]))${DAY}${LAST_DAY}${GAP}(?:(?:de|of) ?)?${MONTH}(?:${GAP}(?:del? ?)?${YEAR}|(?![a-z]))`,
  // 14.03.19
  String.raw`${WEEKDAY}?(?<!\d[.:/-]?)(?<first>\d\d?) ?(?<separator>[-/.·•|]) ?(?<second>\d\d?) ?\k<separator> ?(?<year>${FULL_YEAR}|\d\d(?![\d:]|[./-]\d))`,
  // Do 14.03
  String.raw`${WEEKDAY}(?<first>\d\d?)[/.](?<second>\d\d?)${NOT_A_TIME}(?![/.]\d)`,
  // 14/03 and 14.03.
  String.raw`(?<=^| )(?=\d\d?/\d\d?(?: |$)|\d\d\.\d\d\.(?: |$))(?<first>\d\d?)[/.](?<second>\d\d?)`,
].map(source => new RegExp(source, 'gi'));

/** Returns 0 for Sunday, and undefined if `text` is more or less than a weekday. */
export function parseWeekdayName(text = ''): number | undefined {
  const name = removeAccents(text).replace(/\W+$/, '');
  const index = WEEKDAY_PATTERNS.findIndex(pattern => pattern.test(name));
  return index === -1 ? undefined : index;
}

function toPrintedDates(match: RegExpExecArray): PrintedDate[] {
  const {weekday, year, month, monthName, day, first, second} =
    match.groups ?? {};
  const common = {
    start: match.index,
    end: match.index + match[0].length,
    weekday: parseWeekdayName(weekday),
    year,
  };
  if (first !== undefined) {
    return [
      {...common, day: Number(first), month: Number(second), order: 'dayFirst'},
      {
        ...common,
        day: Number(second),
        month: Number(first),
        order: 'monthFirst',
      },
    ];
  }
  const monthNumber =
    monthName === undefined
      ? Number(month)
      : MONTH_PATTERNS.findIndex(pattern => pattern.test(monthName)) + 1;
  return [{...common, day: Number(day), month: monthNumber}];
}

/** Returns every reading of every date in `text`. Readings can overlap. */
export function findPrintedDates(text: string): PrintedDate[] {
  if (!/\d/.test(text)) return [];
  const plainText = removeAccents(text).replace(
    /(?<=\d)O(?![CKF])|\bO(?=\d)/g,
    '0',
  );
  return DATE_PATTERNS.flatMap(pattern => [...plainText.matchAll(pattern)])
    .flatMap(toPrintedDates)
    .filter(
      ({day, month}) => day >= 1 && day <= 31 && month >= 1 && month <= 12,
    )
    .slice(0, MAX_READING_COUNT);
}
