import {MONTH_WORDS} from '../../dates/tokenizeDate';

/** `MONTH_WORDS` have no accents. */
const MONTH = `(?:${MONTH_WORDS.join('|')}|märz|jänner|févr?|février|août|déc|décembre|março)\\b\\.?`;
const WEEKDAY = String.raw`(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\.?,? )`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th|er|\.)?`;
const RANGE_SIGN = '(?:[-–/&+]| (?:[-–&]|to) )';
const DAYS = `${DAY}(?:${RANGE_SIGN}${DAY})?`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const YEAR = String.raw`(?:${FULL_YEAR}|['’]\d\d)`;
const NUMBER = String.raw`(?:\d{1,2}|\?\??|xx)`;
const NUMERIC_DATE = String.raw`(?:${FULL_YEAR}[-/.]${NUMBER}[-/.]${NUMBER}|${NUMBER}[-/.]${NUMBER}[-/.](?:${FULL_YEAR}|\d\d))`;
const TIME = String.raw`\d{1,2}(?::\d\d(?: ?[ap]m)?|(?:\.\d\d)? ?[ap]m)`;

/** A weekday counts only at the start of a part, unlike the one in "Taking Back Sunday". */
function buildDatePattern(source: string): RegExp {
  return new RegExp(
    String.raw`(?:(?<!\w )\b${WEEKDAY})?(?<![\w?])(?:${source})(?:,? (?:at )?${TIME}(?:[-–]${TIME})?)?(?![\w?])`,
    'i',
  );
}

/** In order of precedence, so that "Brian May 12 June 2019" is in June. */
const DATE_PATTERNS = [
  `${NUMERIC_DATE}(?:${RANGE_SIGN}${NUMERIC_DATE})?`,
  `(?:${DAY} ${MONTH}${RANGE_SIGN})?${DAYS} ?(?:of |de )?${MONTH},? (?:de )?${YEAR}`,
  `(?:${MONTH} ${DAY}${RANGE_SIGN})?${MONTH} ${DAYS}(?:, ?| )${YEAR}`,
  String.raw`\d{1,2}[-/]${MONTH}[-/](?:${FULL_YEAR}|\d\d)|${FULL_YEAR}[- ]${MONTH}[- ]${DAY}`,
  String.raw`${MONTH},? ${YEAR}|${FULL_YEAR}[-/.][01]\d|\d{1,2}[/.]${FULL_YEAR}`,
].map(buildDatePattern);

const SHORT_DAYS = `${DAY}(?:[-–]${DAY})?`;
const YEARLESS_DATE = String.raw`${WEEKDAY}?(?:${SHORT_DAYS}[- ](?:of |de )?${MONTH}|${MONTH} ${SHORT_DAYS}|\d{1,2}[-/.]\d{1,2}\.?)`;

/** Each could be part of a name, so it counts only at an end of the line. */
const PARTIAL_DATE_PATTERNS = [
  String.raw`(?<=^[([]?)${YEARLESS_DATE}(?!\w)`,
  String.raw`(?<=[\s(])${YEARLESS_DATE}(?=\)|\]?$| [-–—|] )`,
  String.raw`^${MONTH}(?=:| [-–—] )|(?<=\()${MONTH}(?=\))`,
  String.raw`(?<=[([,|] ?| [-–—] | in )${FULL_YEAR}(?=[)\],?]|\.?$| [-–—|] )`,
  String.raw`^${FULL_YEAR}(?=[\s:,])|(?<!\bthe)\s${FULL_YEAR}(?=$|:| [-–—] )`,
].map(source => new RegExp(source, 'i'));

/** Returns the date in a line of a list, or blank text, and the line with a tab in its position. */
export function extractDate(line: string): {date: string; remainder: string} {
  const pattern = [...DATE_PATTERNS, ...PARTIAL_DATE_PATTERNS].find(candidate =>
    candidate.test(line),
  );
  const match = pattern?.exec(line);
  if (!match) return {date: '', remainder: line};
  const prefix = line.slice(0, match.index).replace(/ on $/, '');
  const suffix = line.slice(match.index + match[0].length).replace(/^\?/, '');
  return {
    date: match[0].trim(),
    remainder: `${prefix}\t${suffix}`
      .replace(/[([]\t[)\]]/, '\t')
      .replace(/,? ?\t\)/, ')')
      .replace(/\(\t,? ?/, '(')
      .replace(/\t\.(?= |$)/, '\t'),
  };
}

const MONTH_NAME_PATTERN = new RegExp(`^${MONTH}$`, 'i');

export function isMonthName(text: string): boolean {
  return MONTH_NAME_PATTERN.test(text);
}
