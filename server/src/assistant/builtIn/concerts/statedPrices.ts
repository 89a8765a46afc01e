import {toMajorUnits} from '@stublight/domain/money/minorUnits';
import {parsePrice} from '@stublight/domain/money/parsePrice';
import type {ConcertFacts} from '../../AssistantProvider';
import {wordPattern} from '../text/words';

const CURRENCY_CODE = 'gbp|usd|eur|cad|aud|nzd|jpy|chf|sek|nok|dkk';
const AMOUNT = String.raw`\d+(?:[.,]\d+)*`;
export const PRICE_PATTERN = wordPattern`(?:(?:us|ca?|au?|nz|r)?[$]|[£€¥]|${CURRENCY_CODE}) ?${AMOUNT}(?: ?(?:${CURRENCY_CODE}))?|${AMOUNT} ?(?:[£€](?! ?\d)|${CURRENCY_CODE}|quid|pounds|euros?|dollars|bucks|yen)`;
const DOLLARS_BY_COUNTRY: Record<string, string> = {
  Canada: 'CAD',
  Australia: 'AUD',
  'New Zealand': 'NZD',
};

/** Parses a match of `PRICE_PATTERN`. `country` decides which dollar "$" is. */
export function parseStatedPrice(
  text: string,
  country: string | undefined,
): ConcertFacts['price'] {
  const price = parsePrice(text, DOLLARS_BY_COUNTRY[country ?? ''] ?? 'USD');
  if (price === null) return null;
  const {priceMinorUnits, currency} = price;
  return {amount: toMajorUnits(priceMinorUnits, currency), currency};
}
