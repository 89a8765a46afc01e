import {getHomePins, listMapAreas} from './mapAreas';

function buildPin(city, country, lat, lng, concertCount) {
  const venue = {id: city, city, region: '', country, lat, lng, concertCount};
  return {lat, lng, concertCount, venues: [venue]};
}

const NEW_YORK = buildPin('New York', 'United States', 40.7, -74, 4);
const LEEDS = buildPin('Leeds', 'United Kingdom', 53.8, -1.5, 3);
const LONDON = buildPin('London', 'United Kingdom', 51.5, -0.1, 2);
const PINS = [NEW_YORK, LEEDS, LONDON];

test('home is the region with the most concerts, wherever the top venue is', () => {
  expect(getHomePins(PINS)).toEqual([LEEDS, LONDON]);
});

test("a country's area has the pins of all its cities", () => {
  expect(listMapAreas(PINS)[3]).toMatchObject({
    name: 'United Kingdom',
    pins: [LEEDS, LONDON],
  });
});

test('lists five cities and every country', () => {
  const pins = [...'ABCDEFG'].map((letter, index) =>
    buildPin(letter, letter.toLowerCase(), index, 0, 1),
  );

  expect(
    listMapAreas(pins)
      .map(area => area.name)
      .join(''),
  ).toBe('ABCDEabcdefg');
});
