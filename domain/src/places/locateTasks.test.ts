import {buildLocatedFields, buildPlaceFields} from './locateTasks';

test.each([
  ['', 'Köln'],
  ['koln', 'Köln'],
  ['Köln, DE', 'Köln'],
  ['Cologne', 'Cologne'],
  ['Cologne, Germany', 'Cologne'],
])('locating turns the city "%s" into "%s"', (typedCity, city) => {
  expect(buildPlaceFields(typedCity, {city: 'Köln'})).toMatchObject({
    city,
    canonicalCity: 'Köln',
  });
});

test('an unlocatable venue still gets the English name of its country', () => {
  expect(
    buildLocatedFields(
      {country: 'USA', lat: null, lng: null},
      {place: null, country: 'United States'},
    ),
  ).toEqual({country: 'United States'});
});
