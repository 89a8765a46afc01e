import {
  buildConcertSchedule,
  changeScheduleTimezone,
  isConcertDateInRange,
  toScheduleInput,
} from './concertSchedule';

const buildSchedule = (input, timezone = 'Europe/London') =>
  buildConcertSchedule({startTime: null, endTime: null, ...input}, timezone);

test('reads the start time in the venue timezone', () => {
  const schedule = buildSchedule(
    {date: '2024-07-06', startTime: '23:30'},
    'America/Los_Angeles',
  );

  expect(schedule.startAt).toBe(Date.parse('2024-07-07T06:30Z'));
});

test('puts an end time before the start time on the next day', () => {
  const schedule = buildSchedule({
    date: '2024-12-31',
    startTime: '22:00',
    endTime: '01:30',
  });

  expect(schedule.endAt).toBe(Date.parse('2025-01-01T01:30Z'));
});

test('applies a daylight-saving change between start and end', () => {
  const {startAt, endAt} = buildSchedule({
    date: '2024-03-30',
    startTime: '23:00',
    endTime: '03:00',
  });

  expect(endAt - startAt).toBe(3 * 3_600_000);
});

test('stores a year as its first day at 20:00', () => {
  expect(buildSchedule({date: '1987'})).toMatchObject({
    localDate: '1987-01-01',
    datePrecision: 'year',
    startAt: Date.parse('1987-01-01T20:00Z'),
  });
});

test('returns no unknown part of a month-only date', () => {
  expect(toScheduleInput(buildSchedule({date: '2008-04'}))).toEqual({
    date: '2008-04',
    startTime: null,
    endTime: null,
  });
});

test('keeps the wall-clock time when the timezone changes', () => {
  const schedule = buildSchedule({date: '2024-11-23', startTime: '19:30'});

  expect(changeScheduleTimezone(schedule, 'Asia/Tokyo').startAt).toBe(
    Date.parse('2024-11-23T19:30+09:00'),
  );
});

test('throws for a date that names no instant', () => {
  expect(() => buildSchedule({date: '2024-13-45'})).toThrow(RangeError);
});

test.each([
  ['1949-12-31', false],
  ['1950-01-01', true],
  ['2032-01-08', true],
  ['2032-01-09', false],
])('isConcertDateInRange(%s) is %s on 2027-01-08', (localDate, expected) => {
  expect(isConcertDateInRange(localDate, '2027-01-08')).toBe(expected);
});
