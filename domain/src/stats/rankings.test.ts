import {rankCities} from './rankings';

test('keeps cities of one name in two countries apart', () => {
  const venues = [
    {city: 'London', country: 'Canada', concertCount: 1},
    {city: 'London', country: 'United Kingdom', concertCount: 2},
  ];

  expect(rankCities(venues).map(city => city.concertCount)).toEqual([2, 1]);
});

test('counts a venue without a country toward the located city', () => {
  const venues = [
    {city: 'Leeds', country: 'United Kingdom', concertCount: 2},
    {city: 'Leeds', country: '', concertCount: 1},
  ];

  expect(rankCities(venues)).toMatchObject([
    {name: 'Leeds', country: 'United Kingdom', concertCount: 3},
  ]);
});
