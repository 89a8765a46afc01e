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

test.each([
  'Pulp, Wet Leg',
  'Saturday 24 June\nMain Stage\nPulp\t21:00\t22:30\nWet Leg\t19:00\t20:00',
  'The Park\n9pm - Pulp\n7.30 to 8.15 Wet Leg',
  'SUNDAY\n21:00\nPulp\n19:00 – 20:00\nWet Leg',
  'Doors 7pm\nPulp (21:00)\nWet Leg @ 8pm\nCurfew 11pm',
  'Friday: Pulp\nDay 2:\nWet Leg - Far Out Tent\n+ many more',
  'Day | Stage | Artist\nFri | Main Stage | Pulp\nSat | Stage 2 | Wet Leg',
])('reads two artists from %j', text => {
  expect(parseLineupText(text)).toEqual(['Pulp', 'Wet Leg']);
});

test.each(['Pulp\nWednesday', 'FRIDAY\n19:00 Pulp\n20:00 Wednesday'])(
  'reads the band Wednesday from %j',
  text => {
    expect(parseLineupText(text)).toEqual(['Pulp', 'Wednesday']);
  },
);

test('keeps a well-known name whole in a comma-separated list', () => {
  expect(parseLineupText('Chic, Earth, Wind & Fire, Blink-182')).toEqual([
    'Chic',
    'Earth, Wind & Fire',
    'Blink-182',
  ]);
});
