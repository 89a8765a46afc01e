import {MAX_PRICE_MINOR_UNITS} from '../limits';
import {isCurrencyCode} from './currencies';
import {parseMinorUnits} from './minorUnits';

export interface Price {
  priceMinorUnits: number;
  currency: string;
}

export const COMMON_CURRENCIES =
  'ARS AUD BRL CAD CHF CLP CNY COP CZK DKK EUR GBP HKD HUF IDR ILS INR ISK JPY KRW MXN MYR NOK NZD PHP PLN RON SEK SGD THB TRY TWD UAH USD ZAR'.split(
    ' ',
  );

const DOLLAR_CURRENCIES = 'USD CAD AUD NZD MXN SGD HKD ARS CLP COP TWD'.split(
  ' ',
);

/** A sign means the default currency if that is listed for it, and otherwise the first. */
const CURRENCIES_BY_SIGN = new Map(
  Object.entries({
    $: DOLLAR_CURRENCIES,
    DOLLARS: DOLLAR_CURRENCIES,
    BUCKS: DOLLAR_CURRENCIES,
    US$: ['USD'],
    C$: ['CAD'],
    CA$: ['CAD'],
    A$: ['AUD'],
    AU$: ['AUD'],
    NZ$: ['NZD'],
    R$: ['BRL'],
    '£': ['GBP'],
    POUNDS: ['GBP'],
    QUID: ['GBP'],
    '€': ['EUR'],
    EURO: ['EUR'],
    EUROS: ['EUR'],
    DM: ['DEM'],
    '¥': ['JPY', 'CNY'],
    円: ['JPY'],
    YEN: ['JPY'],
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

/** Parses a sign, a name or a code. A rare code needs capitals, since "all" and "top" are words too. */
export function parseCurrency(
  sign: string,
  defaultCurrency: string,
): string | null {
  const code = sign.toUpperCase();
  if (COMMON_CURRENCIES.includes(code) || isCurrencyCode(sign)) return code;
  const currencies = CURRENCIES_BY_SIGN.get(code) ?? [];
  return currencies.includes(defaultCurrency)
    ? defaultCurrency
    : (currencies[0] ?? null);
}

/** A sign or code in `text` overrides `defaultCurrency`. */
export function parsePrice(
  text: string,
  defaultCurrency: string,
): Price | null {
  if (FREE_PATTERN.test(text))
    return {priceMinorUnits: 0, currency: defaultCurrency};
  const [, prefix, amount, suffix] = PRICE_PATTERN.exec(text) ?? [];
  if (amount === undefined) return null;
  // In "$40 CAD", the suffix says which dollar the prefix means.
  const suffixCurrency = suffix
    ? parseCurrency(suffix, defaultCurrency)
    : defaultCurrency;
  const currency =
    prefix && suffixCurrency
      ? parseCurrency(prefix, suffixCurrency)
      : suffixCurrency;
  if (currency === null) return null;
  const priceMinorUnits = parseMinorUnits(amount, currency);
  if (priceMinorUnits === null || priceMinorUnits > MAX_PRICE_MINOR_UNITS)
    return null;
  return {priceMinorUnits, currency};
}
