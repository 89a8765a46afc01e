import {getDoorsAt, getMorningAfterAt, isConcertDay} from './concertDay';
import {buildConcertSchedule} from './concertSchedule';

function buildTokyoConcert({
  date = '2030-01-15',
  startTime = '19:00',
  endTime = null,
  ...fields
} = {}) {
  return {
    ...buildConcertSchedule({date, startTime, endTime}, 'Asia/Tokyo'),
    durationMinutes: 180,
    status: 'upcoming',
    festivalName: null,
    doorsTime: null,
    ...fields,
  };
}

const parseTokyoTime = time => Date.parse(`2030-01-${time}+09:00`);

test.each([
  ['14T23:59', false],
  ['15T00:00', true],
  ['15T21:59', true],
  ['15T22:00', false],
])('at %s at the venue, isConcertDay is %s', (time, expected) => {
  expect(isConcertDay(buildTokyoConcert(), parseTokyoTime(time))).toBe(
    expected,
  );
});

test('the day of a 00:30 concert includes the evening before', () => {
  expect(
    isConcertDay(
      buildTokyoConcert({startTime: '00:30'}),
      parseTokyoTime('14T21:00'),
    ),
  ).toBe(true);
});

test('a festival day without an end time lasts into the evening', () => {
  const concert = buildTokyoConcert({
    startTime: '11:00',
    festivalName: 'Fuji Rock',
  });

  expect(isConcertDay(concert, parseTokyoTime('15T21:00'))).toBe(true);
});

test('a cancelled concert has no day', () => {
  expect(
    isConcertDay(
      buildTokyoConcert({status: 'cancelled'}),
      parseTokyoTime('15T12:00'),
    ),
  ).toBe(false);
});

test.each([
  [{doorsTime: '18:00'}, '15T18:00'],
  [{doorsTime: '23:00', startTime: '00:30'}, '14T23:00'],
  [{doorsTime: '22:00', startTime: null}, '15T22:00'],
])('the doors of %j open at %s', (fields, expected) => {
  expect(getDoorsAt(buildTokyoConcert(fields))).toBe(parseTokyoTime(expected));
});

test.each([
  [{startTime: '14:00'}, '16T10:00'],
  [{startTime: '23:00', endTime: '04:00'}, '16T10:00'],
  [{startTime: '00:30'}, '15T10:00'],
])('the morning after %j is %s', (fields, expected) => {
  expect(getMorningAfterAt(buildTokyoConcert(fields))).toBe(
    parseTokyoTime(expected),
  );
});
