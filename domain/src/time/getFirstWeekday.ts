const SUNDAY_FIRST_COUNTRY_CODES = [
  'BR',
  'CA',
  'IL',
  'IN',
  'JP',
  'KR',
  'MX',
  'PH',
  'TW',
  'US',
  'ZA',
];

/** Returns 0 for Sunday or 1 for Monday. */
export function getFirstWeekday(countryCode: string): 0 | 1 {
  return SUNDAY_FIRST_COUNTRY_CODES.includes(countryCode) ? 0 : 1;
}
