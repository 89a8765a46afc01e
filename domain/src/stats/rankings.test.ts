import {rankCities} from './rankings';

const countCities = (...locations) =>
  rankCities(
    locations.map(([city, region, country]) => ({
      city,
      region,
      country,
      concertCount: 1,
    })),
  ).length;

test('keeps cities of one name in two countries apart', () => {
  expect(
    countCities(['London', '', 'Canada'], ['London', '', 'United Kingdom']),
  ).toBe(2);
});

test('keeps cities of one name in two regions apart', () => {
  expect(
    countCities(
      ['Portland', 'Maine', 'United States'],
      ['Portland', 'Oregon', 'United States'],
    ),
  ).toBe(2);
});

test('counts an unlocated venue toward the located city', () => {
  expect(
    countCities(['Leeds', 'England', 'United Kingdom'], ['leeds', '', '']),
  ).toBe(1);
});

test('counts two names for one city centre as one city', () => {
  const location = {
    region: '',
    country: 'Germany',
    lat: 50.9,
    lng: 6.9,
    locationPrecision: 'city',
    concertCount: 1,
  };

  expect(
    rankCities([
      {...location, city: 'Köln'},
      {...location, city: 'Cologne'},
    ]),
  ).toMatchObject([{name: 'Köln', concertCount: 2}]);
});

test('counts venues with their own pins by their canonical city', () => {
  const venues = ['Camden', 'London'].map((city, index) => ({
    city,
    canonicalCity: 'London',
    region: '',
    country: '',
    lat: index,
    lng: 0,
    locationPrecision: 'city',
    concertCount: 1,
  }));

  expect(rankCities(venues)).toMatchObject([{name: 'London', concertCount: 2}]);
});
