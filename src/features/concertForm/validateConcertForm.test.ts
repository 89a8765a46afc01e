import {buildConcertInput} from '../../../test/builders/buildConcertInput';
import {toFormValues} from './concertFormValues';
import {validateConcertForm} from './validateConcertForm';

const NOW_MS = Date.parse('2027-01-08T12:00Z');

const validateValues = overrides =>
  validateConcertForm(
    {...toFormValues(buildConcertInput(), 'GBP'), ...overrides},
    NOW_MS,
  );

test('accepts an artist name that is typed but not yet added', () => {
  expect(validateValues({lineup: [], artistText: 'Pulp'})).toEqual({});
});

test.each([
  [{lineup: 'missingArtist'}, {lineup: [], artistText: ' '}],
  [{venue: 'missingVenue'}, {venue: {name: ' '}}],
  [{date: 'missingDate'}, {date: ''}],
  [{date: 'dateOutOfRange'}, {date: '1949'}],
  [{date: 'dateOutOfRange'}, {date: '2032-02-01'}],
  [{date: 'partialFutureDate'}, {date: '2027-06'}],
  [{endTime: 'endEqualsStart'}, {startTime: '20:00', endTime: '20:00'}],
  [{priceText: 'invalidPrice'}, {priceText: 'forty'}],
  [{priceText: 'invalidCurrency'}, {priceText: '40', currency: '£'}],
  [{notes: 'notesTooLong'}, {notes: 'x'.repeat(10_001)}],
])('reports %j', (expected, overrides) => {
  expect(validateValues(overrides)).toEqual(expected);
});

test('rejects a new currency that is not an ISO 4217 code', () => {
  expect(validateValues({priceText: '8800', currency: 'yen'})).toEqual({
    priceText: 'invalidCurrency',
  });
});

test('accepts the stored currency even if it is not an ISO 4217 code', () => {
  const values = toFormValues(
    buildConcertInput({priceMinorUnits: 100, currency: 'YEN'}),
    'GBP',
  );

  expect(validateConcertForm(values, NOW_MS, 'YEN')).toEqual({});
});
