import {formatDecimalAmount, parseMinorUnits} from './minorUnits';

test.each([
  ['42', 'GBP', 4200],
  ['42.5', 'GBP', 4250],
  ['19,99', 'EUR', 1999],
  ['1,200', 'USD', 120000],
  ['1.200,50', 'EUR', 120050],
  ['8,800', 'JPY', 8800],
  ['15 000', 'HUF', 15000],
  ['25', 'DEM', 2500],
  ['1.250', 'KWD', 1250],
])('parses %s %s as %i minor units', (text, currency, expected) => {
  expect(parseMinorUnits(text, currency)).toBe(expected);
});

test.each(['', 'free', '-5', '1.2.3', '12,3456'])(
  'returns null for the amount "%s"',
  text => {
    expect(parseMinorUnits(text, 'GBP')).toBeNull();
  },
);

test('formats a currency without fraction digits as an integer', () => {
  expect(formatDecimalAmount(8800, 'JPY')).toBe('8800');
});
