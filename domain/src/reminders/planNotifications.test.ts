import {range} from 'es-toolkit';
import {planNotifications} from './planNotifications';

const NOW_MS = Date.parse('2030-01-01T12:00Z');
const DEFAULT_SETTINGS = {defaultHours: 24, offsetsByConcertId: {}};
const NO_REMINDERS = {defaultHours: null, offsetsByConcertId: {}};

/** One concert a day at 20:00 UTC from 10 January 2030. */
function buildDailyConcerts(count, datePrecision) {
  return range(count).map(index => ({
    id: `concert-${index}`,
    startAt: Date.UTC(2030, 0, 10 + index, 20),
    datePrecision,
  }));
}

test('starts the countdown 24 hours before startAt', () => {
  const concerts = buildDailyConcerts(1, 'time');

  expect(planNotifications(concerts, [], NO_REMINDERS, NOW_MS)).toMatchObject([
    {kind: 'countdown', fireAt: Date.parse('2030-01-09T20:00Z')},
  ]);
});

test('plans no countdown for an unknown start time', () => {
  const concerts = buildDailyConcerts(1, 'day');

  expect(planNotifications(concerts, [], NO_REMINDERS, NOW_MS)).toEqual([]);
});

test('plans countdowns for the next three concerts', () => {
  const plan = planNotifications(
    buildDailyConcerts(5, 'time'),
    [],
    NO_REMINDERS,
    NOW_MS,
  );

  expect(plan.map(({concert}) => concert.id)).toEqual([
    'concert-0',
    'concert-1',
    'concert-2',
  ]);
});

test('counts countdowns towards the limit of 50', () => {
  const concerts = buildDailyConcerts(80, 'time');

  expect(
    planNotifications(concerts, [], DEFAULT_SETTINGS, NOW_MS),
  ).toHaveLength(50);
});

test('keeps the nearest fireAt values, whichever concerts they belong to', () => {
  const settings = {
    defaultHours: 24,
    offsetsByConcertId: {'concert-52': [10_080]},
  };

  const plan = planNotifications(
    buildDailyConcerts(80, 'day'),
    [],
    settings,
    NOW_MS,
  );

  const concertIds = plan.map(({concert}) => concert.id);
  expect(concertIds).toContain('concert-52');
  expect(concertIds.at(-1)).toBe('concert-48');
});
