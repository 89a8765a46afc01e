import {getFractionDigitCount} from './currencies';

export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * 10 ** getFractionDigitCount(currency));
}

export function toMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** getFractionDigitCount(currency);
}

const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([.,' ])\d{3}(\2\d{3})*)$/;

/**
 * Parses "42", "42.50", "42,50", "1,200" or "1.200,50" into minor units, or
 * returns null. The last separator is decimal unless exactly three digits
 * follow it in a currency with fewer than three fraction digits.
 */
export function parseMinorUnits(text: string, currency: string): number | null {
  const amountText = text.trim().replace(/\s/g, ' ');
  const fractionPattern =
    getFractionDigitCount(currency) === 3 ? /[.,](\d{0,3})$/ : /[.,](\d{0,2})$/;
  const fractionText = fractionPattern.exec(amountText)?.[1] ?? '';
  const integerText = amountText.replace(fractionPattern, '');
  if (!INTEGER_PATTERN.test(integerText)) return null;
  return toMinorUnits(
    Number(`${integerText.replace(/\D/g, '')}.${fractionText}`),
    currency,
  );
}

/** Returns plain decimal text that `parseMinorUnits` reads back unchanged. */
export function formatDecimalAmount(
  minorUnits: number,
  currency: string,
): string {
  return toMajorUnits(minorUnits, currency).toFixed(
    getFractionDigitCount(currency),
  );
}
