import {isKnownTimezone} from '@stublight/domain/time/timezones';
import {createTemporaryDatabase, dropDatabase} from '../../../../dev/postgres';
import {searchVenues} from '../searchVenues';
import {importVenues} from './importVenues';
import {loadBundledPlaces} from './loadBundledPlaces';
import {openSeededPool} from './openSeededPool';

let pool;

// An import changes shared tables, so these tests have their own database.
beforeAll(async () => {
  const databaseUrl = await createTemporaryDatabase();
  pool = await openSeededPool(databaseUrl);
  return async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  };
});

function importVenue(overrides) {
  return importVenues(pool, [
    {
      alt_names: '',
      city: 'Leeds',
      country_code: 'GB',
      lat: 53.8,
      lng: -1.55,
      ...overrides,
    },
  ]);
}

test('refines a bundled venue and keeps its placeId', async () => {
  const [{placeId}] = await searchVenues(pool, 'brudenell', []);

  await importVenue({name: 'The Brudenell Social Club'});

  expect(await searchVenues(pool, 'brudenell', [])).toMatchObject([
    {
      placeId,
      name: 'Brudenell Social Club',
      lat: 53.8,
      locationPrecision: 'exact',
    },
  ]);
});

test('does not refine a bundled venue from a homonym in another city', async () => {
  await importVenue({name: 'Roundhouse'});

  expect(await searchVenues(pool, 'roundhouse', [])).toMatchObject([
    {city: 'London', locationPrecision: 'city'},
    {city: 'Leeds', locationPrecision: 'exact'},
  ]);
});

test('takes a missing city, with its region and timezone, from the coordinates', async () => {
  await importVenue({name: 'Quokka Rooms', city: ''});

  expect(await searchVenues(pool, 'quokka', [])).toMatchObject([
    {city: 'Leeds', region: 'England', timezone: 'Europe/London'},
  ]);
});

test('lets a later file correct a venue', async () => {
  await importVenue({name: 'Wombat Hall', lat: 53.7});
  await importVenue({name: 'Wombat Hall', lat: 53.81});

  expect(await searchVenues(pool, 'wombat', [])).toMatchObject([{lat: 53.81}]);
});

test('keeps the venues of an earlier file', async () => {
  await importVenue({name: 'Numbat Club'});
  await importVenue({name: 'Bilby Club'});

  expect(await searchVenues(pool, 'numbat', [])).toHaveLength(1);
});

test('skips loading the bundled places when they are current', async () => {
  const selectRowVersion = async () =>
    (await pool.query('select xmin from place_dataset')).rows;
  const rowVersion = await selectRowVersion();

  await loadBundledPlaces(pool);

  expect(await selectRowVersion()).toEqual(rowVersion);
});

test('stores only timezones that the app knows', async () => {
  const {rows} = await pool.query('select distinct timezone from cities');

  expect(rows.filter(row => !isKnownTimezone(row.timezone))).toEqual([]);
});
