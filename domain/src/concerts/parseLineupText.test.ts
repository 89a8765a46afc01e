import {parseLineupText} from './parseLineupText';

test.each([
  ['1. Pulp\r\n2. Wet Leg\r\n\r\n', ['Pulp', 'Wet Leg']],
  ['Pulp • Wet Leg | AC/DC / Bicep', ['Pulp', 'Wet Leg', 'AC/DC', 'Bicep']],
  [
    'Tyler, The Creator\nEarth, Wind & Fire',
    ['Tyler, The Creator', 'Earth, Wind & Fire'],
  ],
  ['Pulp, Wet Leg, Bicep, Mogwai', ['Pulp', 'Wet Leg', 'Bicep', 'Mogwai']],
  ['The National\nnational', ['The National']],
  ['50 Cent\n10,000 Maniacs', ['50 Cent', '10,000 Maniacs']],
])('parses %j', (text, expected) => {
  expect(parseLineupText(text)).toEqual(expected);
});
