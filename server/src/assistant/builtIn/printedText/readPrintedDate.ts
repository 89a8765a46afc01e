import {groupBy, maxBy, uniq} from 'es-toolkit';
import {isConcertDateInRange} from '@stublight/domain/concerts/concertSchedule';
import {addLocalDays} from '@stublight/domain/time/localDates';
import type {Reading} from '../concerts/buildConcertFacts';
import {
  buildDayRange,
  FULL_YEAR,
  getWeekday,
  resolveAnnualPeriod,
} from '../dates/dateRanges';
import {findDates} from '../dates/findDates';
import {periodWithYearRule} from '../dates/periodRules';
import {wordPattern} from '../text/words';
import {
  findPrintedDates,
  parseWeekdayName,
  type PrintedDate,
} from './findPrintedDates';
import {
  findLineBelow,
  isLegible,
  isRecognized,
  type PrintedLine,
} from './printedLines';
import {DATE_LABEL, endsWithTransaction} from './ticketVocabulary';

export interface DateReading extends Reading<string> {
  line: PrintedLine;
}

/** Text that can hold a date, and the line where it stands. */
interface Passage {
  text: string;
  line: PrintedLine;
}

interface DateCandidate {
  localDate: string;
  line: PrintedLine;
  score: number;
  isCertain: boolean;
}

/** Leaves out a code without a year. */
const MIN_SCORE = -1;
/** Another date that scores within this of the best makes it a guess. */
const MIN_SCORE_LEAD = 0.9;
/** The date nearest to this long after an order is the first one after it. */
const DAYS_IN_HALF_A_YEAR = 182;

const YEAR_PATTERN = wordPattern`(?<!the |[$#.:/-])${FULL_YEAR}(?![.:/-]\d)`;
const DATE_LABEL_PATTERN = wordPattern`^${DATE_LABEL}`;

/** A date can span the boxes of a row, or stand on stacked lines: "FRIDAY", "14 JUNE", "2019". */
function listPassages(lines: PrintedLine[]): Passage[] {
  const rows = Object.values(groupBy(lines, ({rowIndex}) => rowIndex));
  const rowPassages = rows.flatMap(row => {
    const line = maxBy(row, ({width}) => width);
    return line && row.length > 1
      ? {line, text: row.map(({text}) => text).join(' ')}
      : [];
  });
  const linePassages = lines.flatMap(line => {
    const texts = [line.text, ...line.alternatives];
    const second = line.text.length <= 16 && findLineBelow(line, lines);
    if (second) {
      const third = findLineBelow(second, lines);
      const isWeekday = parseWeekdayName(line.text) !== undefined;
      if (isWeekday || /^[\p{L}.]+$|^\d{4}$|^\p{L}+ \d{4}$/u.test(second.text))
        texts.push(
          [line.text, second.text, /^\d{4}$/.exec(third?.text ?? '')].join(' '),
        );
    }
    return texts.map(text => ({line, text}));
  });
  return [...linePassages, ...rowPassages];
}

/** Returns the year that the page states outside its dates, as in a tour's name. */
function findStatedYear(lines: PrintedLine[]): number | undefined {
  const years = lines
    .filter(line => isLegible(line) && findPrintedDates(line.text).length === 0)
    .filter(
      ({text}) => !/copyright|rights|\(c\)|\best\b|since|^\d+ \w/i.test(text),
    )
    .flatMap(({text}) => YEAR_PATTERN.exec(text)?.[0] ?? []);
  return uniq(years).length === 1 ? Number(years[0]) : undefined;
}

/** Without a printed year, takes the page's year or the nearest one in which the weekday fits. */
function resolveLocalDate(
  {day, month, year, weekday}: PrintedDate,
  statedYear: number | undefined,
  today: string,
): string | undefined {
  const localDate = resolveAnnualPeriod(
    fullYear => buildDayRange(fullYear, month, day),
    {year, weekday},
    {today, tense: 'none', statedYear},
  )?.fromDate;
  return localDate && isConcertDateInRange(localDate, today)
    ? localDate
    : undefined;
}

function scoreDate(
  date: PrintedDate,
  localDate: string,
  {text, line}: Passage,
  country: string | undefined,
): DateCandidate {
  const {year = '', weekday, order, day, month, start, end} = date;
  const fitsWeekday = getWeekday(localDate) === weekday;
  const defaultOrder = country === 'United States' ? 'monthFirst' : 'dayFirst';
  const isOrderAmbiguous = order !== undefined && day <= 12 && day !== month;
  // A box office prints the day of the sale as a code: "23AUG".
  const isCode = /^\w+$/.test(text.slice(start, end));
  const isPlainlyStated =
    weekday === undefined &&
    isLegible(line) &&
    !isCode &&
    (year.length === 4 || order !== undefined) &&
    !(isOrderAmbiguous && (country === undefined || country === 'Canada'));
  return {
    localDate,
    line,
    score:
      0.75 * year.length +
      Number(weekday !== undefined) +
      (year === '' ? 1 : 2) * Number(fitsWeekday) +
      4 * Number(!isRecognized(line) && DATE_LABEL_PATTERN.test(text)) +
      0.3 * Number(text.includes(line.text)) -
      1.5 * Number(isCode) -
      Number(order !== undefined && year === '') -
      Number(order !== undefined && order !== defaultOrder),
    isCertain: year !== '' && (fitsWeekday || isPlainlyStated),
  };
}

/** A torn stub or a poster can show only "June 2019". */
function readPrintedMonth(
  lines: PrintedLine[],
  today: string,
): DateReading | undefined {
  const context = {today, tense: 'none'} as const;
  return lines.filter(isRecognized).flatMap(line =>
    findDates(line.text, context, [periodWithYearRule]).flatMap(period => {
      const value = period.fromDate.slice(0, 'YYYY-MM'.length);
      const isOneMonth = period.toDate.startsWith(value);
      return isOneMonth ? {value, line, isUncertain: true} : [];
    }),
  )[0];
}

/** Returns the concert's date and its line, among the dates of the sale, the order and the email. `country` orders a numeric date. */
export function readPrintedDate(
  lines: PrintedLine[],
  today: string,
  country: string | undefined,
): DateReading | undefined {
  const mentions = listPassages(lines).flatMap(passage =>
    findPrintedDates(passage.text).map(date => ({
      date,
      passage,
      isTransaction: endsWithTransaction(passage.text.slice(0, date.start)),
    })),
  );
  // A booking is read years later, so its own date anchors a date without a year.
  const issueDate = mentions
    .filter(({date, isTransaction}) => isTransaction && date.year !== undefined)
    .flatMap(({date}) => resolveLocalDate(date, undefined, today) ?? [])
    .map(localDate => addLocalDays(localDate, DAYS_IN_HALF_A_YEAR))[0];
  const statedYear = issueDate ? undefined : findStatedYear(lines);
  const transactionLines = mentions
    .filter(
      ({isTransaction, passage}) => isTransaction && isRecognized(passage.line),
    )
    .map(({passage}) => passage.line);
  const candidates = mentions.flatMap(({date, passage, isTransaction}) => {
    if (isTransaction || transactionLines.includes(passage.line)) return [];
    const anchorDate = date.year === undefined ? (issueDate ?? today) : today;
    const localDate = resolveLocalDate(date, statedYear, anchorDate);
    return localDate ? scoreDate(date, localDate, passage, country) : [];
  });
  const best = maxBy(candidates, ({score}) => score);
  if (best === undefined || best.score < MIN_SCORE)
    return readPrintedMonth(lines, today);
  const hasAlternative = candidates.some(
    ({localDate, score}) =>
      localDate !== best.localDate && best.score - score < MIN_SCORE_LEAD,
  );
  return {
    value: best.localDate,
    line: best.line,
    isUncertain: !best.isCertain || hasAlternative,
  };
}
