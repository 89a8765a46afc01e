import {findLongestGap, findLongestStreak} from './dateSpans';

test('finds the longest gap between two concerts', () => {
  expect(findLongestGap(['2020-01-01', '2020-03-10', '2021-06-17'])).toEqual({
    fromDate: '2020-03-10',
    toDate: '2021-06-17',
    dayCount: 464,
    isExact: true,
  });
});

test.each([[[]], [['2020-01-01']], [['2020', '2020-05-05']]])(
  'finds no gap in %j',
  dates => {
    expect(findLongestGap(dates)).toBeUndefined();
  },
);

test('measures a gap from the last day of a partial date', () => {
  expect(findLongestGap(['2020-02', '2020-03-10'])).toMatchObject({
    dayCount: 10,
    isExact: false,
  });
});

test('claims no gap in which a concert with only a year could lie', () => {
  expect(
    findLongestGap(['2020', '2020-01-05', '2020-12-31', '2021-01-03']),
  ).toMatchObject({fromDate: '2020-12-31', dayCount: 3});
});

test('finds the most consecutive days, across the end of a month', () => {
  expect(
    findLongestStreak([
      '2024-02-01',
      '2024-02-02',
      '2024-02-28',
      '2024-02-29',
      '2024-03-01',
    ]),
  ).toEqual({fromDate: '2024-02-28', toDate: '2024-03-01', dayCount: 3});
});

test('leaves a partial date out of a streak', () => {
  expect(findLongestStreak(['2024-02-29', '2024-03'])).toBeUndefined();
});

test('counts two concerts on one day as one day of a streak', () => {
  expect(
    findLongestStreak(['2024-06-28', '2024-06-29', '2024-06-29', '2024-06-30']),
  ).toEqual({fromDate: '2024-06-28', toDate: '2024-06-30', dayCount: 3});
});
