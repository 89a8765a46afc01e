import {buildConcertSchedule} from '../concerts/concertSchedule';
import {toWallClock} from '../time/timezones';
import {listAvailableReminders, listConcertReminders} from './concertReminders';

const CONCERT = {id: 'a', startAt: Date.parse('2030-06-15T19:00Z')};

function buildSettings(defaultHours, addedOffsets = []) {
  return {defaultHours, offsetsByConcertId: {a: addedOffsets}};
}

test('lists the default and the added reminders, earliest first', () => {
  expect(listConcertReminders(CONCERT, buildSettings(3, [1440]))).toEqual([
    {
      offsetMinutes: 1440,
      fireAt: Date.parse('2030-06-14T19:00Z'),
      isDefault: false,
    },
    {
      offsetMinutes: 180,
      fireAt: Date.parse('2030-06-15T16:00Z'),
      isDefault: true,
    },
  ]);
});

test('lists an added reminder that equals the default once', () => {
  expect(listConcertReminders(CONCERT, buildSettings(24, [1440]))).toHaveLength(
    1,
  );
});

test('lists no default reminder when defaultHours is null', () => {
  expect(listConcertReminders(CONCERT, buildSettings(null))).toEqual([]);
});

test.each([
  ['2030-03-31', {localDate: '2030-03-30', localTime: '19:00'}],
  ['2030-10-27', {localDate: '2030-10-26', localTime: '21:00'}],
])(
  'fires 24 elapsed hours before 20:00 across the daylight-saving change of %s',
  (date, expected) => {
    const {startAt} = buildConcertSchedule(
      {date, startTime: '20:00', endTime: null},
      'Europe/London',
    );

    const [reminder] = listConcertReminders(
      {id: 'a', startAt},
      buildSettings(24),
    );

    expect(toWallClock(reminder.fireAt, 'Europe/London')).toEqual(expected);
  },
);

test('offers only the unused offsets that are still ahead', () => {
  const nowMs = Date.parse('2030-06-14T12:00Z');

  const options = listAvailableReminders(
    CONCERT,
    buildSettings(24, [180]),
    nowMs,
  );

  expect(options.map(option => option.offsetMinutes)).toEqual([60, 360, 720]);
});
