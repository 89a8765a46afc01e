import {buildLocatedFields, movePin} from './venueLocation';

const COLOGNE = {
  city: 'Köln',
  region: 'North Rhine-Westphalia',
  country: 'Germany',
  lat: 50.93,
  lng: 6.95,
  locationPrecision: 'city',
  timezone: 'Europe/Berlin',
  placeId: null,
};

test('a pin moved within its city keeps the city and timezone', () => {
  expect(movePin(COLOGNE, {lat: 50.97, lng: 7.01})).toEqual({
    ...COLOGNE,
    lat: 50.97,
    lng: 7.01,
    locationPrecision: 'exact',
  });
});

test('a pin moved abroad loses the city and timezone', () => {
  expect(movePin(COLOGNE, {lat: 51.5, lng: -0.1})).toMatchObject({
    city: '',
    country: '',
    timezone: null,
  });
});

test.each([
  ['', 'Köln'],
  ['koln', 'Köln'],
  ['Köln, DE', 'Köln'],
  ['Cologne', 'Cologne'],
  ['Cologne, Germany', 'Cologne'],
])('locating turns the city "%s" into "%s"', (city, expectedCity) => {
  const venue = {city, locationPrecision: 'none'};

  expect(buildLocatedFields(venue, {place: COLOGNE}).city).toBe(expectedCity);
});

test('an unlocatable venue still gets the English name of its country', () => {
  expect(
    buildLocatedFields(
      {country: 'USA'},
      {place: null, country: 'United States'},
    ),
  ).toEqual({
    country: 'United States',
  });
});
