import {
  formatVenueAndCity,
  formatVenueLabel,
  omitRepeatedFestivalName,
} from './venueLabels';

test.each([
  [null, 'Scala', 'London', 'Scala'],
  ['Green Man', 'Glanusk Park', 'Crickhowell', 'Glanusk Park'],
  ['Green Man', 'green man', 'Crickhowell', 'Crickhowell'],
  ['Green Man', 'Green Man', '', 'Green Man'],
])(
  'labels festival %j at %j in %j as %j',
  (festivalName, name, city, expected) => {
    expect(formatVenueLabel({festivalName, venue: {name, city}})).toBe(
      expected,
    );
  },
);

test.each([
  [null, 'Scala', 'London', 'Scala, London'],
  [null, 'Scala', '', 'Scala'],
  [null, 'York Barbican', 'York', 'York Barbican'],
  [null, 'Yorkshire Arms', 'York', 'Yorkshire Arms, York'],
  ['Green Man', 'Green Man', 'Crickhowell', 'Crickhowell'],
])(
  'names the city once for festival %j at %j in %j',
  (festivalName, name, city, expected) => {
    expect(formatVenueAndCity({festivalName, venue: {name, city}})).toBe(
      expected,
    );
  },
);

test.each([
  ['Green Man', null],
  ['Glanusk Park', 'Green Man'],
])('under the venue %j, the festival name becomes %j', (name, expected) => {
  const concert = {festivalName: 'Green Man', venue: {name, city: ''}};

  expect(omitRepeatedFestivalName(concert).festivalName).toBe(expected);
});
