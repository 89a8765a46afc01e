import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {planUserEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectConcert} from '../../database/queries/concertQueries';
import {alignConcertTimezones} from './alignConcertTimezones';

let database;
let concert;

async function addConcert(overrides) {
  const [concertId] = await addConcerts(database, overrides);
  return selectConcert(database, concertId, Date.now());
}

async function editVenueAndAlign(fields) {
  await writeChanges(database, Date.now(), () => [
    planUserEdit('venues', concert.venue.id, fields),
  ]);
  await alignConcertTimezones(database, Date.now());
  return selectConcert(database, concert.id, Date.now());
}

beforeEach(async () => {
  database = await createMemoryDatabase();
  concert = await addConcert({date: '2024-11-23', startTime: '23:30'});
});

test("keeps the date and wall-clock time in the venue's new timezone", async () => {
  expect(
    await editVenueAndAlign({timezone: 'America/Los_Angeles'}),
  ).toMatchObject({
    localDate: '2024-11-23',
    startAt: Date.parse('2024-11-23T23:30-08:00'),
    timezone: 'America/Los_Angeles',
  });
});

test('follows a merge to the canonical venue', async () => {
  const {venue} = await addConcert({
    venue: {name: 'Budokan', timezone: 'Asia/Tokyo'},
  });

  expect((await editVenueAndAlign({mergedIntoId: venue.id})).timezone).toBe(
    'Asia/Tokyo',
  );
});

test('writes nothing while the venue has no timezone', async () => {
  expect((await editVenueAndAlign({timezone: null})).fieldTimestamps).toEqual(
    concert.fieldTimestamps,
  );
});

test('writes once when it runs twice', async () => {
  await editVenueAndAlign({timezone: 'Asia/Tokyo'});

  expect((await editVenueAndAlign({})).fieldTimestamps.startAt).toBe(1);
});
