import {findDates} from './findDates';

function findPeriods(text, tense = 'past') {
  // 11 June 2025 is a Wednesday.
  return findDates(text, {today: '2025-06-11', tense, isMonthFirst: false});
}

test.each([
  ['14th of March 2019', 'past', '2019-03-14'],
  ['March 14, 2019', 'past', '2019-03-14'],
  ['14MAR19', 'past', '2019-03-14'],
  ['3/14/19', 'past', '2019-03-14'],
  ['2019-03-14', 'past', '2019-03-14'],
  ['the twenty-first of May last year', 'past', '2024-05-21'],
  ['on 4 October', 'past', '2024-10-04'],
  ['on 4 October', 'future', '2025-10-04'],
  ['Friday 14 June', 'none', '2024-06-14'],
  ['Saturday 14 June', 'none', '2025-06-14'],
  ['last night', 'past', '2025-06-10'],
  ['the day before yesterday', 'past', '2025-06-09'],
  ['on Saturday', 'past', '2025-06-07'],
  ['on Saturday', 'future', '2025-06-14'],
  ['last Wednesday', 'past', '2025-06-04'],
  ["New Year's Eve 2019", 'past', '2019-12-31'],
  ['the night before Halloween 2019', 'past', '2019-10-30'],
  ['ten years ago today', 'past', '2015-06-11'],
  ['a week on Saturday', 'future', '2025-06-21'],
  ['two weeks tomorrow', 'future', '2025-06-26'],
  ['for the night on 4 May 2019', 'past', '2019-05-04'],
])('reads "%s" with tense %s as the day %s', (text, tense, expectedDate) => {
  expect(findPeriods(text, tense)).toMatchObject([
    {fromDate: expectedDate, toDate: expectedDate},
  ]);
});

test.each([
  ['last March', '2025-03-01', '2025-03-31'],
  ['last June', '2024-06-01', '2024-06-30'],
  ['last September', '2024-09-01', '2024-09-30'],
  ["summer of '09", '2009-06-01', '2009-08-31'],
  ['two years ago', '2023-01-01', '2023-12-31'],
  ['the past 6 months', '2024-12-11', '2025-06-11'],
  ['Christmas 2019', '2019-12-01', '2019-12-31'],
  ['the 90s', '1990-01-01', '1999-12-31'],
])('reads "%s" as the period from %s to %s', (text, fromDate, toDate) => {
  expect(findPeriods(text)).toMatchObject([{fromDate, toDate}]);
});

test.each([
  'The 1975',
  'Taking Back Sunday',
  'Imelda May',
  'Sun Ra',
  'blink-182',
  'on a Friday night',
  'ten bands in two days',
])('finds no date in "%s"', text => {
  expect(findPeriods(text)).toEqual([]);
});

test.each(['03/04/2019', 'Monday 14 March 2019'])(
  'marks "%s" as uncertain',
  text => {
    expect(findPeriods(text)).toMatchObject([{isUncertain: true}]);
  },
);
