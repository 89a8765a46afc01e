import {createTestUser, setUpTestApi} from '../../../../test/server/testApi';

const LONDON = 'Europe/London';
const NEW_YORK = 'America/New_York';

const api = setUpTestApi();
let user;
beforeAll(async () => {
  user = await createTestUser(api);
});

/** Returns the result for the first venue. */
async function locateFrom(timezone, ...venues) {
  const response = await user.sendRequest('POST', '/places/locate', {
    timezone,
    venues: venues.map(venue => ({
      name: 'The Dog and Duck',
      city: '',
      region: '',
      country: '',
      ...venue,
    })),
  });
  return response.json().results[0];
}

test.each([
  [LONDON, {city: 'Stamford'}, 'England'],
  [NEW_YORK, {city: 'Stamford'}, 'Connecticut'],
  [LONDON, {city: 'Birmingham'}, 'England'],
  [NEW_YORK, {city: 'Paris'}, 'Île-de-France'],
  [NEW_YORK, {city: 'London'}, 'England'],
  [LONDON, {city: 'Barcelona'}, 'Catalonia'],
  [LONDON, {city: 'York'}, 'England'],
  [LONDON, {city: 'Newcastle', country: 'Australia'}, 'New South Wales'],
  [NEW_YORK, {name: 'Newark, NJ'}, 'New Jersey'],
  ['Asia/Calcutta', {city: 'Shillong'}, 'Meghalaya'],
])('a device in %s locates %j in %s', async (timezone, venue, region) => {
  expect((await locateFrom(timezone, venue)).place).toMatchObject({region});
});

test.each([
  [{city: 'Suffolk'}, 'Suffolk'],
  [{city: 'Co. Kerry', country: 'Ireland'}, 'Kerry'],
  [{city: 'Soho, London'}, 'London'],
  [{name: 'Harlow - The Dog and Duck'}, 'Harlow'],
  [{name: 'London', city: 'UK'}, 'London'],
])('reads %j as %s', async (venue, city) => {
  expect((await locateFrom(LONDON, venue)).place).toMatchObject({city});
});

test('a county tells homonyms apart', async () => {
  const {place} = await locateFrom(LONDON, {city: 'Newport, Isle of Wight'});

  expect(place.lat).toBeCloseTo(50.7, 1);
});

test.each([
  [LONDON, {name: '100 Club', city: 'Soho'}, '100 Club'],
  [LONDON, {name: 'Donington Park'}, 'Donington Park'],
  [LONDON, {name: 'Main Stage', city: 'Donington Park'}, 'Donington Park'],
  [LONDON, {name: 'Cambridge - The Junction'}, 'Cambridge Junction'],
  [LONDON, {name: 'Dublin Olympia'}, '3Olympia Theatre'],
  [LONDON, {name: 'The Cluny 2', city: 'Newcastle'}, 'The Cluny'],
  [LONDON, {name: 'Thekla (Top Deck)', city: 'Bristol'}, 'Thekla'],
  [LONDON, {name: 'Round House', city: 'London'}, 'Roundhouse'],
  [LONDON, {name: 'Rockcity', city: 'Nottingham'}, 'Rock City'],
  [LONDON, {name: 'Coop Live', city: 'Manchester'}, 'Co-op Live'],
  [
    LONDON,
    {name: 'Night and Day Cafe', city: 'Manchester'},
    'Night & Day Café',
  ],
  [NEW_YORK, {name: 'Blue Note'}, 'Blue Note Jazz Club'],
  ['America/Chicago', {name: 'Metro'}, 'Metro'],
])('a device in %s recognises %j as %s', async (timezone, venue, name) => {
  expect((await locateFrom(timezone, venue)).place).toMatchObject({
    name,
    placeId: expect.any(String),
  });
});

test.each([
  ['a town abroad', LONDON, {city: 'Tromsø'}, 'Tromsø'],
  ['a city at home and a larger one abroad', LONDON, {city: 'Perth'}, 'Perth'],
  ['a known venue abroad', LONDON, {name: 'Melkweg'}, 'Melkweg'],
  [
    'a misspelt venue without a city',
    NEW_YORK,
    {name: 'Irving Plasa'},
    'Irving Plaza',
  ],
  [
    'a misspelt venue whose name holds its city',
    LONDON,
    {name: 'Leeds - Brudenel Social Club'},
    'Brudenell Social Club',
  ],
  [
    'a venue that lacks its last letter',
    LONDON,
    {name: 'The Leadmil', city: 'Sheffield'},
    'The Leadmill',
  ],
  ['a misspelt city', LONDON, {city: 'Glasgwo'}, 'Glasgow'],
  [
    'a known venue in a misspelt city',
    LONDON,
    {name: 'O2 Academy', city: 'Glasgwo'},
    'O2 Academy Glasgow',
  ],
  [
    'one word of a known name',
    NEW_YORK,
    {name: 'Hammerstein'},
    'Hammerstein Ballroom',
  ],
  [
    "a known venue in a district's homonym",
    LONDON,
    {name: 'Cafe OTO', city: 'Dalston'},
    'Cafe OTO',
  ],
])('only suggests %s', async (_description, timezone, venue, name) => {
  const {place, suggestions} = await locateFrom(timezone, venue);

  expect([place, suggestions[0]?.name]).toEqual([null, name]);
});

test.each([
  [{name: 'Roundhuose', city: 'London'}],
  [{name: 'London Roundhuose'}],
])('offers the correction of %j, then its city, as guesses', async venue => {
  const {place, suggestions, isConfident} = await locateFrom(LONDON, venue);

  expect({
    place,
    names: suggestions.slice(0, 2).map(({name}) => name),
    isConfident,
  }).toEqual({
    place: null,
    names: ['Roundhouse', 'London'],
    isConfident: false,
  });
});

describe('a suggestion', () => {
  const HOME_VENUES = {
    [LONDON]: ['London', 'Leicester', 'Exeter'],
    [NEW_YORK]: ['New York, NY', 'Boston, MA'],
  };
  const locateFromHome = (timezone, venue) =>
    locateFrom(timezone, venue, ...HOME_VENUES[timezone].map(city => ({city})));

  test.each([
    [LONDON, {city: 'Hunton'}, 'Huyton'],
    [LONDON, {name: 'Kenton The Plough'}, 'Kenton'],
    [LONDON, {name: 'Melkweg'}, 'Melkweg'],
    [NEW_YORK, {name: 'Jones Beacj'}, 'Jones Beach Theater'],
    [NEW_YORK, {name: 'Hill Country BBQ'}, 'Hill'],
    [NEW_YORK, {name: 'Lincoln Financial'}, 'Lincoln'],
    [NEW_YORK, {name: 'Thunder Ridge'}, 'Ridge'],
    [NEW_YORK, {name: 'Chelsea Piers'}, 'Chelsea'],
    [NEW_YORK, {name: 'Melrose Ballroom'}, 'Melrose'],
    [NEW_YORK, {name: 'Irvington Town Hall'}, 'Irvington'],
    [NEW_YORK, {name: 'Town Hall'}, 'The Town Hall'],
    [NEW_YORK, {name: 'Wells Fargo Arena'}, 'Desert Financial Arena'],
    [NEW_YORK, {city: 'Oakdale', region: 'NY'}, 'Oakdale'],
  ])('in %s for %j is only a guess: %s', async (timezone, venue, name) => {
    const {suggestions, isConfident} = await locateFromHome(timezone, venue);

    expect([suggestions[0]?.name, isConfident]).toEqual([name, false]);
  });

  test.each([
    [LONDON, {name: 'Loughborough University'}, 'Loughborough'],
    [LONDON, {city: 'Tromsø'}, 'Tromsø'],
    [NEW_YORK, {name: 'Fenway'}, 'Fenway Park'],
    [NEW_YORK, {name: 'Paramount Asbury'}, 'Paramount Theatre'],
  ])('in %s for %j is confident: %s', async (timezone, venue, name) => {
    expect(await locateFromHome(timezone, venue)).toMatchObject({
      suggestions: [{name}],
      isConfident: true,
    });
  });
});

test.each([
  ['the name of a city abroad', LONDON, {name: 'Valencia'}],
  ['a name that only starts with a city', NEW_YORK, {name: 'Lincoln Tavern'}],
  [
    'a village that has a town abroad as its homonym',
    LONDON,
    {city: 'Springfield'},
  ],
  ['a common name', LONDON, {name: 'Students Union'}],
  ['a city abroad before an unknown area', LONDON, {city: 'Melbourne, Derbys'}],
])('does not locate %s', async (_description, timezone, venue) => {
  expect((await locateFrom(timezone, venue)).place).toBeNull();
});

test("does not take a neighbouring city's venue of the same name", async () => {
  const {place} = await locateFrom(LONDON, {
    name: 'The Crescent',
    city: 'Leeds',
  });

  expect(place).toMatchObject({placeId: null, city: 'Leeds'});
});

test.each([
  [2, 'Tromsø'],
  [1, undefined],
])(
  'with %i of 10 concerts in Norway, a Norwegian town is %s',
  async (concertCount, expectedCity) => {
    const {place} = await locateFrom(
      LONDON,
      {city: 'Tromsø'},
      {city: 'Oslo', concertCount},
      {city: 'Leeds', concertCount: 9 - concertCount},
    );

    expect(place?.city).toBe(expectedCity);
  },
);

test('takes the homonym at home that the diary already has', async () => {
  const {place} = await locateFrom(
    LONDON,
    {city: 'Newcastle'},
    {name: 'The Cluny', city: 'Newcastle'},
  );

  expect(place.city).toBe('Newcastle upon Tyne');
});

test("a trip abroad does not unsettle a city in the diary's main country", async () => {
  const {place} = await locateFrom(
    LONDON,
    {city: 'Manchester'},
    {city: 'Leeds'},
    {city: 'Chicago'},
  );

  expect(place.countryCode).toBe('GB');
});

test("does not put a British diary's town in the device's country", async () => {
  const {place} = await locateFrom(
    NEW_YORK,
    {city: 'Stamford'},
    {city: 'Leeds', concertCount: 9},
  );

  expect(place).toBeNull();
});

test('ignores an unknown timezone', async () => {
  expect((await locateFrom('Mars/Olympus', {city: 'Leeds'})).place.city).toBe(
    'Leeds',
  );
});
