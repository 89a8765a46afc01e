import {addDays} from 'date-fns';
import {range} from 'es-toolkit';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {LEEDS_VENUE} from '../../../test/builders/buildConcertInput';
import {selectConcert} from '../../database/queries/concertQueries';
import {locatePendingVenues} from './locatePendingVenues';
import {setVenueLocation} from './setVenueLocation';

const LEEDS = {...LEEDS_VENUE, name: 'Leeds', region: 'England', placeId: null};
const KNOWN_VENUE = {...LEEDS, placeId: 'brudenell', lat: 53.81, lng: -1.57};
const EXACT_LOCATION = {lat: 53.81, lng: -1.57, locationPrecision: 'exact'};

let database;
beforeEach(async () => {
  database = await createMemoryDatabase();
});

/** Returns a function that reads the new venue. */
async function addVenue(overrides) {
  const [concertId] = await addConcerts(database, {
    venue: {name: 'The Shed', city: 'Leeds', ...overrides},
  });
  return async () =>
    (await selectConcert(database, concertId, Date.now())).venue;
}

function createFakeRequest(place, suggestions = []) {
  return vi.fn(async venues => ({
    results: venues.map(() => ({
      place,
      suggestions,
      country: 'United Kingdom',
    })),
  }));
}

function runLocator(sendRequest, nowMs = Date.now()) {
  return locatePendingVenues(
    database,
    sendRequest,
    nowMs,
    new AbortController().signal,
  );
}

test('stores the location and keeps the name', async () => {
  const readVenue = await addVenue({country: 'UK'});

  await runLocator(createFakeRequest(LEEDS));

  expect(await readVenue()).toMatchObject({...LEEDS, name: 'The Shed'});
});

test('gives a venue with coordinates a timezone without moving it', async () => {
  const readVenue = await addVenue(EXACT_LOCATION);

  await runLocator(createFakeRequest(LEEDS));

  expect(await readVenue()).toMatchObject({
    ...EXACT_LOCATION,
    timezone: 'Europe/London',
  });
});

test('asks once about an unlocatable venue', async () => {
  await addVenue({country: 'UK'});
  const sendRequest = createFakeRequest(null);

  await runLocator(sendRequest);
  await runLocator(sendRequest);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('asks again after a month', async () => {
  const readVenue = await addVenue();
  await runLocator(createFakeRequest(null));

  await runLocator(createFakeRequest(LEEDS), addDays(Date.now(), 31).getTime());

  expect((await readVenue()).locationPrecision).toBe('city');
});

test('keeps a pin that the user set during the request', async () => {
  const readVenue = await addVenue();

  await runLocator(async venues => {
    await setVenueLocation(
      database,
      (await readVenue()).id,
      EXACT_LOCATION,
      Date.now(),
    );
    return createFakeRequest(LEEDS)(venues);
  });

  expect(await readVenue()).toMatchObject(EXACT_LOCATION);
});

test('moves a venue from its city centre to its own coordinates', async () => {
  const readVenue = await addVenue(LEEDS_VENUE);

  await runLocator(createFakeRequest(KNOWN_VENUE));

  expect(await readVenue()).toMatchObject({lat: 53.81, lng: -1.57});
});

test('asks once about a venue that it has located', async () => {
  await addVenue();
  const sendRequest = createFakeRequest(LEEDS);

  await runLocator(sendRequest);
  await runLocator(sendRequest);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('leaves a venue at the city centre that the user chose', async () => {
  const readVenue = await addVenue();
  await setVenueLocation(database, (await readVenue()).id, LEEDS, Date.now());

  await runLocator(createFakeRequest(KNOWN_VENUE));

  expect((await readVenue()).lat).toBe(LEEDS.lat);
});

test("sends each venue's concert count", async () => {
  await addVenue();
  await addVenue();
  const sendRequest = createFakeRequest(LEEDS);

  await runLocator(sendRequest);

  expect(sendRequest.mock.lastCall[0]).toMatchObject([{concertCount: 2}]);
});

test('splits many venues into even batches', async () => {
  await addConcerts(
    database,
    ...range(202).map(index => ({venue: {name: `Club ${index}`}})),
  );
  const sendRequest = createFakeRequest(LEEDS);

  await runLocator(sendRequest);

  expect(sendRequest.mock.calls.map(([venues]) => venues.length)).toEqual([
    101, 101,
  ]);
});

test('sends the located venues as the diary', async () => {
  await addVenue(LEEDS_VENUE);
  await addVenue({name: 'The Barn', city: 'Wroot'});
  const sendRequest = createFakeRequest(null);

  await runLocator(sendRequest);

  expect(sendRequest.mock.lastCall[1]).toMatchObject({
    cities: [{city: 'Leeds', country: 'United Kingdom', concertCount: 1}],
    unlocatedConcertCount: 1,
  });
});

test('asks again about the rest until a round locates nothing', async () => {
  await addVenue();
  await addVenue({name: 'The Barn'});
  const sendRequest = vi.fn(async venues => ({
    results: venues.map(({name}) => ({
      place: name === 'The Shed' ? LEEDS : null,
      suggestions: [],
    })),
  }));

  await runLocator(sendRequest);

  expect(sendRequest.mock.calls.map(([venues]) => venues.length)).toEqual([
    2, 1,
  ]);
});

test('does not ask again about a venue that the user pinned during a request', async () => {
  await addVenue();
  const readVenue = await addVenue({name: 'The Barn'});
  const sentNames = [];

  await runLocator(async venues => {
    sentNames.push(...venues.map(venue => venue.name));
    await setVenueLocation(database, (await readVenue()).id, LEEDS, Date.now());
    return {
      results: venues.map(({name}) => ({
        place: name === 'The Shed' ? LEEDS : null,
        suggestions: [],
      })),
    };
  });

  expect(sentNames.sort()).toEqual(['The Barn', 'The Shed']);
});
