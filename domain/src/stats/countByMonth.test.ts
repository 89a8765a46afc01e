import {countByMonth} from './countByMonth';

test('counts every concert of a month, with or without its day', () => {
  expect(
    countByMonth(['2023-07-09', '2024-07', '2024-07-06', '2024-07-06']),
  ).toEqual([
    {year: 2023, month: 7, concertCount: 1},
    {year: 2024, month: 7, concertCount: 3},
  ]);
});

test('counts a date that has only a year apart from the months', () => {
  expect(countByMonth(['2024', '2024-01-01'])).toEqual([
    {year: 2024, month: null, concertCount: 1},
    {year: 2024, month: 1, concertCount: 1},
  ]);
});
