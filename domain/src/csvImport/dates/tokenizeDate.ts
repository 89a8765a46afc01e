import {normalizeText} from '../../text/normalizeText';
import {extractTimes} from '../../time/parseTimes';

export interface DateToken {
  /** The meaning of a `number` depends on its position and on the column's date order. */
  kind: 'year' | 'month' | 'number';
  value: number;
}

export interface TokenizedDate {
  tokens: DateToken[];
  /** The tokens after the dash of a range. */
  endTokens: DateToken[];
  times: string[];
}

// English, German, French, Spanish, Portuguese, Italian and Dutch, without accents.
const MONTH_NAMES = [
  'jan january januar janner janv janvier ene enero janeiro gen gennaio januari',
  'feb february febr februar fev fevr fevrier febrero fevereiro febbraio februari',
  'mar march marz maerz mrz mars marzo marco mrt maart',
  'apr april avr avril abr abril aprile',
  'may mai mayo maio mag maggio mei',
  'jun june juni juin junio junho giu giugno',
  'jul july juli juil juill juillet julio julho lug luglio',
  'aug august aou aout ago agosto augustus',
  'sep sept september septembre septiembre setiembre set setembro settembre',
  'oct october okt oktober octobre octubre out outubro ott ottobre',
  'nov november novembre noviembre novembro',
  'dec december dez dezember decembre dic diciembre dezembro dicembre',
];
const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    names.split(' ').map(name => [name, index + 1] as const),
  ),
);
export const MONTH_WORDS = [...MONTHS_BY_NAME.keys()];

const IGNORED_WORDS = new Set(
  [
    'mon monday tue tues tuesday wed weds wednesday thu thur thurs thursday fri friday sat saturday sun sunday',
    'mo montag di dienstag mi mittwoch do donnerstag fr freitag sa samstag so sonntag',
    'lun lundi mardi mer mercredi jeu jeudi ven vendredi sam samedi dim dimanche',
    'lunes martes mie miercoles jue jueves vie viernes sab sabado dom domingo',
    'seg segunda ter terca qua quarta qui quinta sex sexta feira',
    'lunedi martedi mercoledi gio giovedi venerdi sabato domenica',
    'ma maandag dinsdag wo woensdag donderdag vr vrijdag za zaterdag zo zondag',
    'st nd rd th er of the at on am um vom le du a de del el las as il alle ore om',
    // A season or an estimate leaves the year.
    'spring summer autumn fall winter early mid late c ca circa',
    // These stand for an unknown day or month.
    'x xx dd mm',
  ].flatMap(words => words.split(' ')),
);

const RANGE_SEPARATORS = [
  / (?:-|to|until|through|thru|and|bis|und|au|et|al|y) |[&+~]/,
  /[–—]/,
  '-',
  '/',
];
const MIN_RANGE_TOKEN_COUNT = 3;

const PLAIN_DATE_PATTERN = /^(\d{1,4})([-/.])(\d{1,2})\2(\d{1,4})$/;

function toNumberToken(digits: string): DateToken {
  const value = Number(digits);
  return {kind: digits.length === 4 || value > 31 ? 'year' : 'number', value};
}

/** Returns null if `text` has a word that no date has. */
function toTokens(text: string): DateToken[] | null {
  const tokens: DateToken[] = [];
  for (const word of text.match(/'\d\d(?= |$)|\d+|[a-z]+/g) ?? []) {
    const month = MONTHS_BY_NAME.get(word);
    if (month) tokens.push({kind: 'month', value: month});
    else if (word.startsWith("'"))
      tokens.push({kind: 'year', value: Number(word.slice(1))});
    else if (/\d/.test(word)) tokens.push(toNumberToken(word));
    else if (!IGNORED_WORDS.has(word)) return null;
  }
  return tokens;
}

function tokenizeRange(text: string): Omit<TokenizedDate, 'times'> | null {
  for (const separator of RANGE_SEPARATORS) {
    const parts = text.split(separator);
    if (parts.length !== 2) continue;
    const [tokens, endTokens] = parts.map(toTokens);
    if (
      tokens?.length &&
      endTokens?.length &&
      tokens.length + endTokens.length >= MIN_RANGE_TOKEN_COUNT
    )
      return {tokens, endTokens};
  }
  return null;
}

/** Splits a date cell into its numbers, month names and times, without deciding their order. */
export function tokenizeDate(text: string): TokenizedDate | null {
  if (PLAIN_DATE_PATTERN.test(text))
    return {
      tokens: text.split(/\D/).map(toNumberToken),
      endTokens: [],
      times: [],
    };

  const {times, remainder} = extractTimes(normalizeText(text));
  const dateText = remainder
    .trim()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const tokens = toTokens(dateText);
  const canBeRange = tokens === null || tokens.length >= MIN_RANGE_TOKEN_COUNT;
  const range = canBeRange && tokenizeRange(dateText);
  if (range) return {...range, times};
  return tokens && {tokens, endTokens: [], times};
}
