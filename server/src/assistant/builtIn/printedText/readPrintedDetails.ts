import {capitalize, maxBy, sortBy, uniqBy} from 'es-toolkit';
import {isAmbiguousTime, parseTimes} from '@stublight/domain/time/parseTimes';
import type {ConcertFacts} from '../../AssistantProvider';
import type {ConcertDetails, Reading} from '../concerts/buildConcertFacts';
import {parseStatedPrice, PRICE_PATTERN} from '../concerts/statedPrices';
import {findMatches, getMatchSpan, maskSpan} from '../text/sentence';
import {wordPattern} from '../text/words';
import {findPrintedDates} from './findPrintedDates';
import {isLegible, isRecognized, type PrintedLine} from './printedLines';
import type {DateReading} from './readPrintedDate';
import {
  DOORS_LABEL,
  endsWithTransaction,
  PRICE_LABEL,
  removeAccents,
  SEAT_LABEL,
} from './ticketVocabulary';

const START_LABEL = '(?:show|starts?|time|beginn|hora|inicio|debut)';
const TIME_PATTERN = wordPattern`\d\d?(?:[:.] ?\d\d|:)? ?[ap]\.?m\.?|\d\d?(?:[:.]\d\d)? ?(?:uhr|horas)|\d\d?h(?:\d\d)?|\d\d?:\d\d(?! club)(?: ?h|p)?|(?<=(?:${DOORS_LABEL}|${START_LABEL}):? )\d\d?\.\d\d`;
const DOORS_PATTERN = new RegExp(
  String.raw`\b${DOORS_LABEL}(?: at| ab| a las| a)?\W*$`,
  'i',
);
const END_TIME_PATTERN =
  /(\b(curfew|till|to|ends?|ende|bis|fin)\W*|[\dm] ?[-–] ?)$/i;
const SEAT_PATTERN = wordPattern`(${SEAT_LABEL}) ?[:.]? ?((?:[a-z]{1,3}-?)?\d{1,4}[a-z]?(?:-\d{1,4})?(?![.,:]\d)|(?<=[: ])([a-z])\3?)`;
const STANDING_PATTERN = wordPattern`general admission|(?:stalls )?standing|stehplatz|placement libre`;
const AMOUNT_PATTERN = /\d+[.,] ?\d\d(?!\d)/;
const SURCHARGE_PATTERN = wordPattern`\w*fees?|\w*charges?|tax|delivery|postage|levy|insurance|donat\w+|gastos|\w*gebuhr\w*|versand\w*|frais`;
/** In "£28.50 + £3 fee" and "£28.50 plus fees", the fee is another amount. */
const BEFORE_SURCHARGE_PATTERN =
  /^\D*\d.*?(?=[+(]|\b(?:plus|inc|inkl|zzgl|subject))/i;
const TOTAL_PATTERN = wordPattern`(?:sub)?total|gesamt\w*|summe|paid|charged`;
const UNIT_PRICE_PATTERN = wordPattern`${PRICE_LABEL}|each|per ticket|adv|\d ?[x×]|[x×] ?\d`;

function maskDates(text: string): string {
  return findPrintedDates(text).reduce(maskSpan, text);
}

/** Hides the dates, times, prices and seats in `text`, at unchanged offsets. */
export function maskDetails(text: string): string {
  const undatedText = maskDates(text);
  return [
    TIME_PATTERN,
    PRICE_PATTERN,
    AMOUNT_PATTERN,
    SEAT_PATTERN,
    STANDING_PATTERN,
  ]
    .flatMap(pattern => findMatches(pattern, removeAccents(undatedText)))
    .map(getMatchSpan)
    .reduce(maskSpan, undatedText);
}

function listTimes(
  line: PrintedLine,
): (Reading<string> & {isDoors: boolean; isLegible: boolean})[] {
  const text = removeAccents(maskDates(line.text));
  const matches = findMatches(TIME_PATTERN, text);
  // In "7pm doors, 8pm show", each label follows its time.
  const hasTrailingLabels =
    /^(?:\W*|.*[/|] )\d[\d:.]* ?([ap]m)? doors?\b/i.test(text);
  return matches.flatMap((match, index) => {
    const prefix = text.slice(0, match.index);
    if (endsWithTransaction(prefix) || END_TIME_PATTERN.test(prefix)) return [];
    const timeText = match[0]
      .replace(/: (?=\d)/, ':')
      .replace(/:(?= ?[ap])/i, '')
      .replace(/p$/i, 'pm')
      .replace(/horas/i, 'uhr');
    const [value] = parseTimes(timeText) ?? [];
    if (value === undefined) return [];
    return {
      value,
      isDoors: hasTrailingLabels ? index === 0 : DOORS_PATTERN.test(prefix),
      isLegible: isLegible(line),
      isUncertain: isAmbiguousTime(timeText) || !isLegible(line),
    };
  });
}

/** Prefers the price of one ticket to a total, and never takes a fee. */
function readPrice(
  lines: PrintedLine[],
  country: string | undefined,
): Reading<ConcertFacts['price']> | undefined {
  const candidates = lines.flatMap(line => {
    // The recognizer has no pound sign, and reads it as a letter.
    const text =
      isRecognized(line) && country === 'United Kingdom'
        ? line.text.replace(/\b[fEL](?=\d+\.\d\d\b)/, '£')
        : line.text;
    const match = PRICE_PATTERN.exec(text);
    const value = match && parseStatedPrice(match[0], country);
    if (!value?.amount) return [];
    const row = isRecognized(line)
      ? [line]
      : lines.filter(({rowIndex}) => rowIndex === line.rowIndex);
    const rowText = removeAccents(row.map(cell => cell.text).join(' '));
    const caption = BEFORE_SURCHARGE_PATTERN.exec(rowText)?.[0] ?? rowText;
    if (SURCHARGE_PATTERN.test(caption)) return [];
    const rank = TOTAL_PATTERN.test(caption)
      ? 0
      : 1 + Number(UNIT_PRICE_PATTERN.test(caption));
    // "2 x Standing £57.00" can be the price of one ticket or of both.
    const isLineTotal =
      /\b[2-9] ?[x×] \p{L}|[x×] ?[2-9]\b/iu.test(caption) &&
      !/each|per ticket|@| at /i.test(caption);
    return {value, rank, isUncertain: isRecognized(line) || isLineTotal};
  });
  const bestRank = Math.max(...candidates.map(({rank}) => rank));
  const topCandidates = candidates.filter(({rank}) => rank === bestRank);
  const best = maxBy(topCandidates, ({value}) => value.amount);
  return (
    best && {
      value: best.value,
      isUncertain:
        best.isUncertain ||
        bestRank === 0 ||
        topCandidates.some(({value}) => value.amount !== best.value.amount),
    }
  );
}

function readSeat(lines: PrintedLine[]): Reading<string> | undefined {
  const parts = lines.flatMap(line =>
    findMatches(SEAT_PATTERN, removeAccents(line.text)).map(
      ([, label = '', value = '']) => ({
        label: capitalize(label),
        value: value.toUpperCase(),
        line,
      }),
    ),
  );
  // "Platz 1" and "Place 4" alone are addresses.
  const firstIndex = parts.findIndex(({label}) => !/^Pla(tz|ce)$/.test(label));
  if (firstIndex !== -1) {
    const seatParts = uniqBy(parts.slice(firstIndex), ({label}) =>
      label.slice(0, 3),
    );
    return {
      value: seatParts.map(({label, value}) => `${label} ${value}`).join(', '),
      isUncertain: seatParts.some(({line}) => isRecognized(line)),
    };
  }
  const [standingArea] = lines.flatMap(
    ({text}) => STANDING_PATTERN.exec(text)?.[0] ?? [],
  );
  return standingArea === undefined
    ? undefined
    : {value: capitalize(standingArea), isUncertain: false};
}

export function readPrintedDetails(
  lines: PrintedLine[],
  date: DateReading | undefined,
  country: string | undefined,
): ConcertDetails {
  const times = sortBy(lines, [
    ({rowIndex}) => Math.abs(rowIndex - (date?.line.rowIndex ?? 0)),
  ]).flatMap(listTimes);
  const doors = times.find(({isDoors}) => isDoors);
  return {
    date,
    startTime:
      times.find(({value}) => value > (doors?.value ?? '')) ??
      (doors && {...doors, isUncertain: true}),
    doorsTime: doors?.isLegible ? doors.value : undefined,
    price: readPrice(lines, country),
    seat: readSeat(lines),
  };
}
