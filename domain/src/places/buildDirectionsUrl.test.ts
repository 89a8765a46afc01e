import {buildDirectionsUrl} from './buildDirectionsUrl';

const venue = {
  name: 'Hare & Hounds',
  city: 'Birmingham',
  region: '',
  country: 'United Kingdom',
  lat: 52.48,
  lng: -1.9,
};

test('routes to the coordinates of an exact location', () => {
  expect(
    buildDirectionsUrl({...venue, locationPrecision: 'exact'}, 'apple'),
  ).toBe('https://maps.apple.com/?daddr=52.48%2C-1.9');
});

test('routes by name when only the city is located', () => {
  const url = buildDirectionsUrl(
    {...venue, locationPrecision: 'city'},
    'google',
  );

  expect(new URL(url).searchParams.get('destination')).toBe(
    'Hare & Hounds, Birmingham, United Kingdom',
  );
});
