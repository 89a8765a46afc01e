import {fillVenueLocation} from './fillVenueLocation';

test('a copied pin brings the name that its city is ranked under', () => {
  const kept = {
    city: 'Cologne',
    locationPrecision: 'none',
    canonicalCity: null,
  };
  const other = {
    ...kept,
    lat: 50.9,
    lng: 7,
    locationPrecision: 'city',
    canonicalCity: 'Köln',
  };

  expect(fillVenueLocation(kept, other).canonicalCity).toBe('Köln');
});
