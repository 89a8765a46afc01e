import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {selectConcert} from '../../database/queries/concertQueries';
import {buildCalendarEvent} from './buildCalendarEvent';

async function buildEvent(overrides) {
  const database = await createMemoryDatabase();
  const [concertId] = await addConcerts(database, overrides);
  return buildCalendarEvent(
    await selectConcert(database, concertId, Date.now()),
  );
}

afterEach(() => vi.unstubAllEnvs());

test("runs from the venue's start time to its end time", async () => {
  const event = await buildEvent({
    date: '2025-07-05',
    startTime: '21:00',
    endTime: '02:00',
  });

  expect(event).toMatchObject({
    startAt: Date.parse('2025-07-05T20:00Z'),
    endAt: Date.parse('2025-07-06T01:00Z'),
    isAllDay: false,
  });
});

test("puts a concert without a start time on its date in the device's timezone", async () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');

  expect(await buildEvent({date: '2025-12-31'})).toMatchObject({
    startAt: Date.parse('2025-12-31T12:00+13:00'),
    isAllDay: true,
  });
});

test('leaves out the notes', async () => {
  const event = await buildEvent({notes: 'Surprise'});

  expect(JSON.stringify(event)).not.toContain('Surprise');
});
