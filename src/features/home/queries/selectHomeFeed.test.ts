import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {selectHomeFeed} from './selectHomeFeed';

// Noon on the device, so that the date is 2025-06-01 in every timezone.
const NOON_MS = new Date(2025, 5, 1, 12).getTime();

async function selectFeed(nowMs, ...inputOverrides) {
  const database = await createMemoryDatabase();
  await addConcerts(database, ...inputOverrides);
  return selectHomeFeed(database, nowMs);
}

const getDates = concerts => concerts.map(concert => concert.localDate);

test('lists upcoming concerts in date order after the featured one', async () => {
  const feed = await selectFeed(
    NOON_MS,
    {date: '2025-09-01'},
    {date: '2025-07-01'},
    {date: '2025-08-01'},
  );

  expect(getDates([feed.featured, ...feed.upcoming])).toEqual([
    '2025-07-01',
    '2025-08-01',
    '2025-09-01',
  ]);
});

test('features a concert that is under way before the next one', async () => {
  const feed = await selectFeed(
    Date.parse('2025-06-01T21:00+01:00'),
    {date: '2025-06-01', startTime: '20:00'},
    {date: '2025-07-01'},
  );

  expect(feed.featured.localDate).toBe('2025-06-01');
});

test('puts only attended concerts of earlier years in On This Day', async () => {
  const feed = await selectFeed(
    NOON_MS,
    {date: '2017-06-01'},
    {date: '2018-06-01', status: 'missed'},
    {date: '2025-06-01', startTime: '00:05'},
  );

  expect(getDates(feed.onThisDay)).toEqual(['2017-06-01']);
});

test('keeps a month-only concert out of On This Day', async () => {
  expect((await selectFeed(NOON_MS, {date: '2017-06'})).onThisDay).toEqual([]);
});

test('lists a cancelled future concert when the diary holds nothing else', async () => {
  const feed = await selectFeed(NOON_MS, {
    date: '2025-09-01',
    status: 'cancelled',
  });

  expect(getDates(feed.recent)).toEqual(['2025-09-01']);
});
