import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {selectTopVenues} from '../queries/rankingQueries';
import {loadVenueResolver} from './venueResolver';

const name = 'Civic Theatre';

/** Adds a concert for each location, and returns the venues that result. */
async function addVenues(...locations) {
  const database = await createMemoryDatabase();
  for (const location of locations)
    await addConcerts(database, {venue: {name, ...location}});
  return selectTopVenues(database, {}, Date.now());
}

test.each([
  ['Australia', 'UK', 2],
  ['AU', 'England', 2],
  ['United Kingdom', 'UK', 1],
  ['Scotland', 'GB', 1],
  ['Germany', 'Deutschland', 1],
  ['', 'UK', 1],
])(
  'one name and city in "%s" and "%s" is %i venues',
  async (firstCountry, secondCountry, venueCount) => {
    const venues = await addVenues(
      {city: 'Newcastle', country: firstCountry},
      {city: 'Newcastle', country: secondCountry},
    );

    expect(venues).toHaveLength(venueCount);
  },
);

test('a blank city does not join a venue in another country', async () => {
  expect(
    await addVenues({city: 'Leeds', country: 'UK'}, {country: 'Canada'}),
  ).toHaveLength(2);
});

test.each([
  ['', 'Leeds'],
  ['Leeds', ''],
])('the cities "%s" and "%s" are one venue', async (firstCity, secondCity) => {
  expect(await addVenues({city: firstCity}, {city: secondCity})).toMatchObject([
    {city: 'Leeds', concertCount: 2},
  ]);
});

test('a blank city joins neither of two cities in one import', async () => {
  const inputs = ['', 'Leeds', 'York'].map(city => ({name, city}));
  const resolveVenue = await loadVenueResolver(
    await createMemoryDatabase(),
    inputs,
  );

  const venues = inputs.map(input => resolveVenue(input).venue);

  expect(venues.map(venue => venue.city)).toEqual(['', 'Leeds', 'York']);
});
