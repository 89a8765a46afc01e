import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {selectConcert} from '../../database/queries/concertQueries';
import {buildCalendarFile} from './buildCalendarFile';

async function buildCalendarText(overrides) {
  const database = await createMemoryDatabase();
  const [concertId] = await addConcerts(database, overrides);
  return buildCalendarFile(
    await selectConcert(database, concertId, Date.now()),
  );
}

test("converts the venue's times to UTC", async () => {
  const text = await buildCalendarText({
    date: '2025-07-05',
    startTime: '21:00',
    endTime: '02:00',
  });

  expect(text).toContain('DTSTART:20250705T200000Z\r\nDTEND:20250706T010000Z');
});

test('makes an all-day event of a concert without a start time', async () => {
  const text = await buildCalendarText({date: '2025-12-31'});

  expect(text).toContain(
    'DTSTART;VALUE=DATE:20251231\r\nDTEND;VALUE=DATE:20260101',
  );
});

test('escapes the separators in a name', async () => {
  const text = await buildCalendarText({artists: ['Black Country, New Road']});

  expect(text).toContain(
    'SUMMARY:Black Country\\, New Road at Brudenell Social Club',
  );
});

test('leaves out the notes', async () => {
  expect(await buildCalendarText({notes: 'Surprise'})).not.toContain(
    'Surprise',
  );
});
