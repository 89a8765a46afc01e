import {planCsv} from '../../../../test/builders/planCsv';

/** Each of `cellPairs` is an artist cell and a support cell. */
function planLineups(cellPairs, options) {
  const rows = cellPairs.map(
    ([artist, support = ''], index) =>
      `${2000 + index},"${artist}","${support}",Koko`,
  );
  return planCsv(['Date,Artist,Support,Venue', ...rows], options).concerts.map(
    concert => concert.artists,
  );
}

const splitMainColumnAtCommas = {
  editMapping: mapping => mapping.columns[1].separators.push('comma'),
};

test.each([
  'Low;Beak',
  'Low / Beak',
  'Low w/ Beak',
  'Low W/Beak',
  'Low | Beak',
  'Low---Beak',
  'Low\nBeak',
  'Low; Beak; low;',
])('splits %j', cell => {
  expect(planLineups([[cell]])).toEqual([['Low', 'Beak']]);
});

test.each([
  'Hall & Oates',
  'Mike + The Mechanics',
  'AC/DC',
  'Slaughter Beach, Dog',
  'Panic! at the Disco',
  '!!!',
  '311',
])('keeps %s whole', cell => {
  expect(planLineups([[cell]])).toEqual([[cell]]);
});

test('decodes HTML entities before it splits', () => {
  expect(planLineups([['Belle &amp; Sebastian;Beak&gt;']])).toEqual([
    ['Belle & Sebastian', 'Beak>'],
  ]);
});

test.each(['Low @ Koko, London', 'Low at Koko'])(
  'drops the venue from %s',
  cell => {
    expect(planLineups([[cell]])).toEqual([['Low']]);
  },
);

test('splits a support column at commas', () => {
  expect(planLineups([['Low', 'Beak, 10,000 Maniacs, and Slint']])).toEqual([
    ['Low', 'Beak', '10,000 Maniacs', 'Slint'],
  ]);
});

test('does not split inside parentheses', () => {
  expect(planLineups([['Low', 'Beak (late, short), Slint']])).toEqual([
    ['Low', 'Beak (late, short)', 'Slint'],
  ]);
});

test('keeps a support name whole that is whole in the artist column', () => {
  const [lineup] = planLineups([
    ['Low', 'Slaughter Beach, Dog, Beak'],
    ['Slaughter Beach, Dog'],
  ]);

  expect(lineup).toEqual(['Low', 'Slaughter Beach, Dog', 'Beak']);
});

test('keeps a name whole that is in the diary', () => {
  const diary = {artistNames: ['Slaughter Beach, Dog']};

  expect(planLineups([['Low', 'slaughter beach, dog']], {diary})).toEqual([
    ['Low', 'slaughter beach, dog'],
  ]);
});

test('splits the artist column at commas on request', () => {
  expect(planLineups([['Low, Beak']], splitMainColumnAtCommas)).toEqual([
    ['Low', 'Beak'],
  ]);
});

test('keeps a name whole that is both a cell and part of a comma list', () => {
  const lineups = planLineups(
    [['Slaughter Beach, Dog'], ['Low, Slaughter Beach, Dog']],
    splitMainColumnAtCommas,
  );

  expect(lineups).toEqual([
    ['Slaughter Beach, Dog'],
    ['Low', 'Slaughter Beach, Dog'],
  ]);
});

test('splits every comma list in a column whose names recur', () => {
  expect(
    planLineups([
      ['Low, Beak'],
      ['Beak, Slint'],
      ['Duster, Tyler, The Creator'],
    ])[2],
  ).toEqual(['Duster', 'Tyler, The Creator']);
});
