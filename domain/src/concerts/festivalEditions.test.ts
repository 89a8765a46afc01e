import {toNameKey} from '../text/nameKey';
import {parsePartialDate} from './concertSchedule';
import {formatEditionTitle, groupIntoEditions} from './festivalEditions';

/** Each day is `[name, date]`. Returns the dates of each edition. */
function groupDates(...days) {
  const festivalDays = days.map(([festivalName, date]) => ({
    ...parsePartialDate(date),
    id: date,
    festivalName,
    festivalKey: toNameKey(festivalName),
  }));
  return groupIntoEditions(festivalDays).map(edition => edition.concertIds);
}

test.each([
  ['consecutive days', '2023-06-09', '2023-06-10'],
  ['a Friday and its Sunday', '2023-06-09', '2023-06-11'],
  ['two weekends', '2023-04-16', '2023-04-21'],
  ['days around the new year', '2022-12-31', '2023-01-01'],
  ['a month and a day in it', '2023-06', '2023-06-24'],
])('joins %s', (_, firstDate, secondDate) => {
  expect(groupDates(['Download', firstDate], ['Download', secondDate])).toEqual(
    [[firstDate, secondDate]],
  );
});

test.each([
  ['two years', '2022-06-10', '2023-06-10'],
  ['a spring and an autumn edition', '2023-04-01', '2023-10-01'],
  ['a day and the following year', '2022-12-30', '2023'],
])('separates %s', (_, firstDate, secondDate) => {
  expect(groupDates(['Download', firstDate], ['Download', secondDate])).toEqual(
    [[firstDate], [secondDate]],
  );
});

test('joins two spellings of one name', () => {
  expect(
    groupDates(['Truck-Fest', '2023-07-21'], ['truckfest', '2023-07-22']),
  ).toHaveLength(1);
});

test('joins days that another festival lies between', () => {
  expect(
    groupDates(
      ['Reading', '2023-08-25'],
      ['Leeds', '2023-08-26'],
      ['Reading', '2023-08-27'],
    ),
  ).toEqual([['2023-08-25', '2023-08-27'], ['2023-08-26']]);
});

test.each(['Download', 'Download 2023'])(
  'titles "%s" with its year once',
  name => {
    expect(formatEditionTitle({name, year: 2023})).toBe('Download 2023');
  },
);
