import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {planAutomaticEdit} from '../../../database/mutations/recordChanges';
import {writeChanges} from '../../../database/mutations/writeChanges';
import {selectConcert} from '../../../database/queries/concertQueries';
import {
  planLocationConfirmation,
  planPinConfirmation,
} from '../confirmLocations';
import {locatePendingVenues} from '../locatePendingVenues';
import {selectLocationSuggestions} from './selectLocationSuggestions';

const CHICAGO = {
  placeId: 'metro',
  city: 'Chicago',
  region: 'Illinois',
  country: 'United States',
  lat: 41.95,
  lng: -87.66,
  timezone: 'America/Chicago',
  locationPrecision: 'city',
};
const SUMATRA = {
  placeId: null,
  city: 'Metro',
  region: 'Lampung',
  country: 'Indonesia',
  lat: -5.11,
  lng: 105.31,
  timezone: 'Asia/Jakarta',
  locationPrecision: 'city',
};

let database;
let concertId;
beforeEach(async () => {
  database = await createMemoryDatabase();
  [concertId] = await addConcerts(database, {venue: {name: 'Metro'}});
});

async function readVenue() {
  return (await selectConcert(database, concertId, Date.now())).venue;
}

async function changeVenue(planChange) {
  const venue = await readVenue();
  await writeChanges(database, Date.now(), () => [planChange(venue)]);
}

function addGuessedPin(location) {
  return changeVenue(venue => planAutomaticEdit('venues', venue.id, location));
}

/** Returns the venues that the request held. */
async function runLocator(result) {
  const sendRequest = vi.fn(async () => ({
    results: [{place: null, suggestions: [], country: null, ...result}],
  }));
  await locatePendingVenues(
    database,
    sendRequest,
    Date.now(),
    new AbortController().signal,
  );
  return sendRequest.mock.lastCall?.[0];
}

test("offers the server's suggestions for an unlocated venue", async () => {
  await runLocator({suggestions: [CHICAGO]});

  expect(await selectLocationSuggestions(database)).toMatchObject([
    {kind: 'unlocated', venue: {name: 'Metro', lat: null}, places: [CHICAGO]},
  ]);
});

test('checks a guessed pin without the fields that the guess filled in', async () => {
  await addGuessedPin(SUMATRA);

  expect(await runLocator({})).toMatchObject([
    {name: 'Metro', city: '', region: '', country: ''},
  ]);
});

test('questions a guessed pin that the server puts elsewhere, without moving it', async () => {
  await addGuessedPin(SUMATRA);

  await runLocator({place: CHICAGO});

  expect(await selectLocationSuggestions(database)).toMatchObject([
    {kind: 'doubtfulPin', venue: {country: 'Indonesia'}, places: [CHICAGO]},
  ]);
});

test('does not question a guessed pin that the server agrees with', async () => {
  await addGuessedPin({...CHICAGO, lat: 41.85});

  await runLocator({place: CHICAGO});

  expect(await selectLocationSuggestions(database)).toEqual([]);
});

test('does not question a pin again once the user has confirmed it', async () => {
  await addGuessedPin(SUMATRA);
  await changeVenue(planPinConfirmation);

  await runLocator({place: CHICAGO});

  expect(await selectLocationSuggestions(database)).toEqual([]);
});

test("confirming another place replaces the guess's city too", async () => {
  await addGuessedPin(SUMATRA);

  await changeVenue(venue => planLocationConfirmation(venue, CHICAGO));

  expect(await readVenue()).toMatchObject(CHICAGO);
});
