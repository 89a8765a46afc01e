import {movePin} from './venueLocation';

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
