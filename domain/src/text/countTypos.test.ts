import {countTypos} from './countTypos';

test.each([
  ['mogwai', 0],
  ['mogwi', 1],
  ['moggwai', 1],
  ['mogway', 1],
  ['mogwia', 1],
  ['omgway', 2],
  ['magpie', 3],
])('counts the typos of %s for mogwai as %i', (word, expectedCount) => {
  expect(countTypos(word, 'mogwai', 2)).toBe(expectedCount);
});
