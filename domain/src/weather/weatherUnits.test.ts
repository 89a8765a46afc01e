import {convertDistance, convertTemperature} from './weatherUnits';

test.each([
  [20.4, 'metric', 20],
  [20, 'imperial', 68],
  [-40, 'imperial', -40],
  [-0.2, 'metric', 0],
])('converts %d °C in %s units to %d', (celsius, units, expected) => {
  expect(convertTemperature(celsius, units)).toBe(expected);
});

test('converts a wind speed to miles per hour', () => {
  expect(convertDistance(100, 'imperial')).toBe(62);
});
