import {parsePrice} from './parsePrice';

test.each([
  ['$40 CAD', 4000, 'CAD'],
  ['30 quid', 3000, 'GBP'],
  ['8800 yen', 8800, 'JPY'],
  ['25 DEM', 2500, 'DEM'],
  ['150 FRF', 15000, 'FRF'],
])('parses %s', (text, priceMinorUnits, currency) => {
  expect(parsePrice(text, 'USD')).toEqual({priceMinorUnits, currency});
});

test('returns null for an unknown code', () => {
  expect(parsePrice('40 XYZ', 'USD')).toBeNull();
});
