import {createTestUser, setUpTestApi} from '../../../../test/server/testApi';

const api = setUpTestApi();
let user;
beforeAll(async () => {
  user = await createTestUser(api);
});

function sendLocateRequest(venues) {
  return user.sendRequest('POST', '/places/locate', {
    venues: venues.map(venue => ({
      name: 'The Dog and Duck',
      city: '',
      region: '',
      country: '',
      ...venue,
    })),
  });
}

async function locateFirstVenue(...venues) {
  return (await sendLocateRequest(venues)).json().results[0].place;
}

test("gives an unknown venue its city's coordinates and timezone", async () => {
  expect(await locateFirstVenue({city: 'Los Angeles'})).toMatchObject({
    placeId: null,
    lat: 34.05223,
    lng: -118.24368,
    locationPrecision: 'city',
    timezone: 'America/Los_Angeles',
  });
});

test.each([
  [{city: 'Portland, ME'}, 'Maine'],
  [{city: 'portland me'}, 'Maine'],
  [{city: 'Portland', region: 'Maine', country: 'USA'}, 'Maine'],
  [{city: 'Portland, ME 04101'}, 'Maine'],
  [{city: 'London', country: 'CA'}, 'Ontario'],
  [{city: 'Berlin', region: 'DE'}, 'State of Berlin'],
  [{city: 'Perth', country: 'Scotland'}, 'Scotland'],
  [{city: 'Halifax, West Yorkshire'}, 'England'],
  [{city: 'Camden, London'}, 'England'],
  [{city: 'Amsterdam, NH, Netherlands'}, 'North Holland'],
  [{city: 'Washington, D.C.'}, 'District of Columbia'],
  [{city: 'München', country: 'Deutschland'}, 'Bavaria'],
  [{name: 'The Dog and Duck, Glasgow'}, 'Scotland'],
  [{name: 'Dog and Duck Glasgow'}, 'Scotland'],
  [{name: 'Glasgow'}, 'Scotland'],
])('locates %j in %s', async (venue, region) => {
  expect(await locateFirstVenue(venue)).toMatchObject({region});
});

test.each([
  ['an ambiguous city', {city: 'Springfield'}],
  ['an unknown city', {city: 'Qzxville'}],
  ['a city that is not in the given state', {city: 'Portland, Alaska, USA'}],
  ['a nation in the city field', {city: 'England'}],
  ['an unknown venue without a city', {}],
  ['a name that several venues share', {name: 'Fox Theatre'}],
  ['a generic name', {name: 'Town Hall'}],
  ['a pub that is named after a city', {name: 'Duke of York'}],
])('leaves %s unlocated', async (_description, venue) => {
  expect(await locateFirstVenue(venue)).toBeNull();
});

test.each([
  [{city: 'London'}, 'England'],
  [{city: 'Boston'}, 'Massachusetts'],
])('reads Cambridge beside %j as the one in %s', async (otherVenue, region) => {
  expect(await locateFirstVenue({city: 'Cambridge'}, otherVenue)).toMatchObject(
    {region},
  );
});

test.each([
  ['Portland', 'Boston'],
  ['Perth', 'Glasgow'],
  ['Springfield', 'New York'],
])('does not guess which %s a diary from %s means', async (city, otherCity) => {
  expect(await locateFirstVenue({city}, {city: otherCity})).toBeNull();
});

test.each([
  [{name: 'State Theater', city: 'Portland'}, 'State Theatre', 'Maine'],
  [{name: 'Brudenell', city: 'Leeds'}, 'Brudenell Social Club', 'England'],
  [{name: 'O2 Academy', city: 'Leeds'}, 'O2 Academy Leeds', 'England'],
  [{name: 'TD Garden'}, 'TD Garden', 'Massachusetts'],
  [
    {name: 'Red Rocks', city: 'Morrison, CO'},
    'Red Rocks Amphitheatre',
    'Colorado',
  ],
])('recognises %j as %s', async (venue, name, region) => {
  expect(await locateFirstVenue(venue)).toMatchObject({name, region});
});

test('does not move a venue to its homonym in another city', async () => {
  expect(
    await locateFirstVenue({name: 'Roundhouse', city: 'Sydney'}),
  ).toMatchObject({
    placeId: null,
    countryCode: 'AU',
  });
});

test('keeps the typed city and its region for a venue just outside it', async () => {
  expect(await locateFirstVenue({name: 'MetLife', city: 'NYC'})).toMatchObject({
    name: 'MetLife Stadium',
    region: 'New York',
  });
});

test('completes given coordinates with their city and timezone', async () => {
  const coordinates = {lat: 35.6933, lng: 139.7499};

  expect(await locateFirstVenue({coordinates})).toMatchObject({
    ...coordinates,
    city: 'Tokyo',
    country: 'Japan',
    timezone: 'Asia/Tokyo',
  });
});

test.each([
  ['UK', 'United Kingdom'],
  ['England', 'United Kingdom'],
  ['U.S.A.', 'United States'],
  ['Holland', 'Netherlands'],
  ['DE', 'Germany'],
  ['Narnia', null],
  ['', null],
])('names the country "%s" %s', async (country, expectedName) => {
  const response = await sendLocateRequest([{country}]);

  expect(response.json().results[0].country).toBe(expectedName);
});

test('refuses a batch over the size limit', async () => {
  const response = await sendLocateRequest(Array(201).fill({}));

  expect(response.statusCode).toBe(400);
});
