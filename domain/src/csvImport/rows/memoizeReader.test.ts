import {memoizeReader} from './memoizeReader';
import {RowReader} from './RowReader';

const COLUMNS = {
  city: [{index: 0, blankValues: []}],
  country: [{index: 1, blankValues: []}],
  rating: [{index: 2, blankValues: []}],
};

const createReader = (...cells) => new RowReader(cells, COLUMNS);

const readLocation = reader =>
  `${reader.getText('city')}/${reader.getText('country')}`;

test('reads once for rows that differ only in other fields', () => {
  const readValue = vi.fn(readLocation);
  const readMemoized = memoizeReader(COLUMNS, ['city', 'country'], readValue);

  readMemoized(createReader('Perth', 'AU', '1'));
  readMemoized(createReader('Perth', 'AU', '2'));

  expect(readValue).toHaveBeenCalledOnce();
});

test('reads again for a row that differs in one of its fields', () => {
  const readValue = memoizeReader(COLUMNS, ['city', 'country'], readLocation);
  const readers = [createReader('Perth', 'AU'), createReader('Perth', 'UK')];

  expect(readers.map(reader => readValue(reader))).toEqual([
    'Perth/AU',
    'Perth/UK',
  ]);
});

test('reads again for another argument', () => {
  const readValue = memoizeReader(COLUMNS, [], (_reader, argument) => argument);

  expect([1, 2].map(argument => readValue(createReader(), argument))).toEqual([
    1, 2,
  ]);
});

test('hides the fields that are not in the cache key', () => {
  const readValue = memoizeReader(COLUMNS, ['city'], readLocation);

  expect(readValue(createReader('Perth', 'AU'))).toBe('Perth/');
});

test('gives a repeated row the same warnings', () => {
  const readValue = memoizeReader(COLUMNS, ['rating'], reader =>
    reader.parseOptional('rating', () => null),
  );
  const repeatedReader = createReader('', '', 'great');

  readValue(createReader('', '', 'great'));
  readValue(repeatedReader);

  expect(repeatedReader.warnings).toEqual([
    {code: 'unreadable', field: 'rating', value: 'great'},
  ]);
});
