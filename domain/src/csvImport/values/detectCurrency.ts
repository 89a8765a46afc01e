import {compact} from 'es-toolkit';
import {parseCurrency} from '../../money/parsePrice';
import {countValues} from './countValues';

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
    parseCurrency(sign, defaultCurrency),
  );
  return compact(currencies)[0] ?? defaultCurrency;
}
