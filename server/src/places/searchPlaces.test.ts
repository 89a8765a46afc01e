import {buildVenue} from '../../../test/builders/buildRecords';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {findBestPlace} from './searchPlaces';

const api = setUpTestApi();
let defaultUser;
beforeAll(async () => {
  defaultUser = await createTestUser(api);
});

function sendSearch(kind, text, user = defaultUser) {
  return user.sendRequest(
    'GET',
    `/places/search?${new URLSearchParams({kind, text})}`,
  );
}

async function getPlaces(kind, text, user) {
  return (await sendSearch(kind, text, user)).json().places;
}

test('returns the location and timezone of a venue', async () => {
  expect(await getPlaces('venue', 'brudenell')).toEqual([
    {
      placeId: expect.any(String),
      name: 'Brudenell Social Club',
      city: 'Leeds',
      region: 'England',
      country: 'United Kingdom',
      countryCode: 'GB',
      lat: 53.8119,
      lng: -1.5697,
      timezone: 'Europe/London',
      locationPrecision: 'city',
    },
  ]);
});

test.each([
  ['a prefix', 'barrowl', 'Barrowland Ballroom'],
  ['a word and the city', 'o2 leeds', 'O2 Academy Leeds'],
  ['a zero for the letter O', '02 academy brixton', 'O2 Academy Brixton'],
  ['a name without accents', 'elysee montmartre', 'Élysée Montmartre'],
  ['a missing letter', 'brudnell', 'Brudenell Social Club'],
  ['swapped letters', 'madison square graden', 'Madison Square Garden'],
  ['a former name', 'hammersmith odeon', 'Eventim Apollo'],
  ['other spacing', 'round house', 'Roundhouse'],
  ["the city's English name", 'palladium cologne', 'Palladium'],
  ['a neighbouring city', 'troubadour los angeles', 'Troubadour'],
  ['a Japanese name', '日本武道館', 'Nippon Budokan'],
])('finds a venue by %s', async (_description, text, expectedName) => {
  const [venue] = await getPlaces('venue', text);

  expect(venue.name).toBe(expectedName);
});

test("ranks a venue in the user's visited city above its homonym", async () => {
  const user = await createTestUser(api);
  await user.pushRecords({
    venues: [
      buildVenue({
        city: 'Glasgow',
        lat: 55.87,
        lng: -4.26,
        locationPrecision: 'city',
      }),
    ],
  });

  const venues = await getPlaces('venue', 'the garage', user);

  expect(venues.slice(0, 2).map(venue => venue.city)).toEqual([
    'Glasgow',
    'London',
  ]);
});

test.each([
  ['Koln', 'Köln', 'North Rhine-Westphalia'],
  ['Cologne', 'Köln', 'North Rhine-Westphalia'],
  ['manch', 'Manchester', 'England'],
  ['Manchster', 'Manchester', 'England'],
  ['Saint Louis', 'St. Louis', 'Missouri'],
  ['NYC', 'New York City', 'New York'],
  ['Portland, ME', 'Portland', 'Maine'],
  ['Portland, Mai', 'Portland', 'Maine'],
  ['london ontario', 'London', 'Ontario'],
])('finds the city "%s"', async (text, name, region) => {
  const [city] = await getPlaces('city', text);

  expect(city).toMatchObject({name, region});
});

test('finds Kingston upon Thames first for a user in London', async () => {
  const user = await createTestUser(api);
  await user.pushRecords({
    venues: [
      buildVenue({
        country: 'United Kingdom',
        lat: 51.54,
        lng: -0.15,
        locationPrecision: 'city',
      }),
    ],
  });

  const [city] = await getPlaces('city', 'Kingston', user);

  expect(city.name).toBe('Kingston upon Thames');
});

test.each(['', '  ', 'the', '%', "'&|!:*\\", 'qzxqzxqzx'])(
  'finds nothing for "%s"',
  async text => {
    expect(await getPlaces('venue', text)).toEqual([]);
  },
);

test('refuses text over the length limit', async () => {
  const response = await sendSearch('any', 'a'.repeat(201));

  expect(response.statusCode).toBe(400);
});

test('puts the best match first in a search of both kinds', async () => {
  const [place] = await getPlaces('any', 'Paradiso');

  expect(place.city).toBe('Amsterdam');
});

test('prefers a city to the venues that bear its name', async () => {
  expect(await findBestPlace(api.server.pool, 'Leeds', [])).toMatchObject({
    name: 'Leeds',
    placeId: null,
  });
});

test('has no best match for an ambiguous city', async () => {
  expect(await findBestPlace(api.server.pool, 'Springfield', [])).toBeNull();
});
