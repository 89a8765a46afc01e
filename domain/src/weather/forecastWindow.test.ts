import {millisecondsInDay} from 'date-fns/constants';
import {getForecastWindow, isInForecastRange} from './forecastWindow';

const START_AT = Date.parse('2027-01-15T22:30Z');

test.each([
  ['upcoming', 10, true],
  ['upcoming', 10.01, false],
  ['cancelled', 1, false],
  ['attended', -1, false],
])(
  'for a %s concert in %d days, isInForecastRange is %s',
  (status, dayCount, expected) => {
    const nowMs = START_AT - dayCount * millisecondsInDay;

    expect(isInForecastRange({status, startAt: START_AT}, nowMs)).toBe(
      expected,
    );
  },
);

test('the window runs from two hours before the start until the end', () => {
  expect(
    getForecastWindow({startAt: START_AT, endAt: null, durationMinutes: 180}),
  ).toEqual({
    startAt: Date.parse('2027-01-15T20:30Z'),
    endAt: Date.parse('2027-01-16T01:30Z'),
  });
});

test('the window is at most 36 hours long', () => {
  const concert = {startAt: START_AT, endAt: Date.parse('2027-01-20T00:00Z')};

  expect(getForecastWindow(concert).endAt).toBe(
    Date.parse('2027-01-17T08:30Z'),
  );
});
