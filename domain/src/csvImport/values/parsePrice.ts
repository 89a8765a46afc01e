import {compact} from 'es-toolkit';
import {MAX_PRICE_MINOR_UNITS} from '../../limits';
import {parseMinorUnits} from '../../money';
import {countValues} from './countValues';

export const COMMON_CURRENCIES =
  'ARS AUD BRL CAD CHF CLP CNY COP CZK DKK EUR GBP HKD HUF IDR ILS INR ISK JPY KRW MXN MYR NOK NZD PHP PLN RON SEK SGD THB TRY TWD UAH USD ZAR'.split(
    ' ',
  );

/** A sign means the column's currency if that is listed for it, and otherwise the first. */
const CURRENCIES_BY_SIGN = new Map(
  Object.entries({
    $: [
      'USD',
      'CAD',
      'AUD',
      'NZD',
      'MXN',
      'SGD',
      'HKD',
      'ARS',
      'CLP',
      'COP',
      'TWD',
    ],
    US$: ['USD'],
    C$: ['CAD'],
    CA$: ['CAD'],
    A$: ['AUD'],
    AU$: ['AUD'],
    NZ$: ['NZD'],
    R$: ['BRL'],
    '£': ['GBP'],
    '€': ['EUR'],
    EURO: ['EUR'],
    EUROS: ['EUR'],
    DM: ['DEM'],
    '¥': ['JPY', 'CNY'],
    円: ['JPY'],
    '₩': ['KRW'],
    '₹': ['INR'],
    KR: ['SEK', 'NOK', 'DKK', 'ISK'],
    ZŁ: ['PLN'],
    KČ: ['CZK'],
  }),
);

const FREE_PATTERN =
  /^(free|comp|guest ?list|gratis|gratuit|gratuito|kostenlos|frei|umsonst)$/i;
// The amount can end in ",-", as in "25,- €".
const PRICE_PATTERN =
  /^([^\d\s]*)\s*(\d(?:[\d.,'\s]*\d)?)(?:[.,][-–]+)?\s*([^\d\s.]*)\.?$/;

function resolveCurrency(sign: string, columnCurrency: string): string | null {
  const code = sign.toUpperCase();
  if (code === columnCurrency || COMMON_CURRENCIES.includes(code)) return code;
  const currencies = CURRENCIES_BY_SIGN.get(code) ?? [];
  return currencies.includes(columnCurrency)
    ? columnCurrency
    : (currencies[0] ?? null);
}

/** Parses a cell of a currency column: a sign or any three-letter code. */
export function parseCurrency(
  text: string,
  columnCurrency: string,
): string | null {
  return /^[a-z]{3}$/i.test(text)
    ? text.toUpperCase()
    : resolveCurrency(text, columnCurrency);
}

/** A sign or code in `text` overrides `columnCurrency`. */
export function parsePrice(
  text: string,
  columnCurrency: string,
): {priceMinorUnits: number; currency: string} | null {
  if (FREE_PATTERN.test(text))
    return {priceMinorUnits: 0, currency: columnCurrency};
  const [, prefix, amount, suffix] = PRICE_PATTERN.exec(text) ?? [];
  if (amount === undefined) return null;
  // In "$40 CAD", the suffix says which dollar the prefix means.
  const suffixCurrency = suffix
    ? resolveCurrency(suffix, columnCurrency)
    : columnCurrency;
  const currency =
    prefix && suffixCurrency
      ? resolveCurrency(prefix, suffixCurrency)
      : suffixCurrency;
  if (currency === null) return null;
  const priceMinorUnits = parseMinorUnits(amount, currency);
  if (priceMinorUnits === null || priceMinorUnits > MAX_PRICE_MINOR_UNITS)
    return null;
  return {priceMinorUnits, currency};
}

/** Returns the currency that the header names, or else the one that most values name. */
export function detectCurrency(
  header: string,
  values: string[],
  defaultCurrency: string,
): string {
  const signs = countValues(
    compact(values.map(value => value.replace(/[\d.,'\s-]/g, ''))),
  ).map(([sign]) => sign);
  const currencies = [...header.split(/[\s()[\]_]+/), ...signs].map(sign =>
    resolveCurrency(sign, defaultCurrency),
  );
  return compact(currencies)[0] ?? defaultCurrency;
}
