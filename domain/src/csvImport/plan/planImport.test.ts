import {buildCsvLines, planCsv} from '../../../../test/builders/planCsv';

/** Plans rows that share a date and a venue. */
const planSameDate = (headers, rows, options) =>
  planCsv(
    [`Date,Venue,${headers}`, ...rows.map(row => `2019-03-14,Koko,${row}`)],
    options,
  );
const getLineups = plan => plan.concerts.map(concert => concert.artists);
const setMapping = changes => ({
  editMapping: mapping => Object.assign(mapping, changes),
});

test('groups rows under the first artist', () => {
  expect(getLineups(planSameDate('Artist', ['Low', 'Beak', 'Slint']))).toEqual([
    ['Low', 'Beak', 'Slint'],
  ]);
});

test('groups rows under the last artist on request', () => {
  expect(
    getLineups(
      planSameDate(
        'Artist',
        ['Beak', 'Low'],
        setMapping({headlinerRow: 'last'}),
      ),
    ),
  ).toEqual([['Low', 'Beak']]);
});

test('lets a role column name the headliner', () => {
  expect(
    getLineups(
      planSameDate('Artist,Role', [
        'Beak,opener',
        'Low,headliner',
        'Slint,opener',
      ]),
    ),
  ).toEqual([['Low', 'Beak', 'Slint']]);
});

test('keeps rows apart when grouping is off', () => {
  expect(
    getLineups(
      planSameDate(
        'Artist',
        ['Low', 'Beak'],
        setMapping({shouldGroupRows: false}),
      ),
    ),
  ).toEqual([['Low'], ['Beak']]);
});

test('does not group rows whose day is unknown', () => {
  expect(
    getLineups(
      planCsv(['Date,Artist,Venue', '2019-03,Low,Koko', '2019-03,Beak,Koko']),
    ),
  ).toEqual([['Low'], ['Beak']]);
});

test('does not group same-name venues in different cities', () => {
  expect(
    getLineups(
      planSameDate('Artist,City', ['Low,London', 'Beak,Oslo', 'Slint,']),
    ),
  ).toEqual([['Low', 'Slint'], ['Beak']]);
});

test('adds the opener of a repeated headliner', () => {
  expect(
    planSameDate('Artist,Opener', ['Low,Beak', 'Low,Slint']),
  ).toMatchObject({
    concerts: [{artists: ['Low', 'Beak', 'Slint']}],
    skippedRows: [],
  });
});

test('does not take a row with only an opener for the headliner', () => {
  expect(getLineups(planSameDate('Artist,Opener', [',Beak', 'Low,']))).toEqual([
    ['Low', 'Beak'],
  ]);
});

test('warns when an opener replaces a missing headliner', () => {
  expect(planSameDate('Artist,Opener', [',Beak']).warnings).toEqual([
    {rowNumber: 2, code: 'missing_headliner', value: 'Beak'},
  ]);
});

test('joins the distinct notes of a group', () => {
  expect(
    planSameDate('Artist,Notes', ['Low,Quiet', 'Beak,Loud', 'Slint,Loud'])
      .concerts[0].notes,
  ).toBe('Quiet\nLoud');
});

test('unites the companions of a group', () => {
  expect(
    planSameDate('Artist,With', ['Low,Sam', 'Beak,sam; Jo']).concerts[0]
      .companions,
  ).toEqual(['Sam', 'Jo']);
});

test.each([
  ["the headliner's", ['Low,20', 'Beak,15'], 2000],
  ['the only one given', ['Low,', 'Beak,15', 'Slint,15'], 1500],
  ['unknown if the others differ', ['Low,', 'Beak,15', 'Slint,10'], null],
])('the price of a group is %s', (_name, rows, expected) => {
  expect(planSameDate('Artist,Price', rows).concerts[0].priceMinorUnits).toBe(
    expected,
  );
});

test('marks the artist of a missed row as not seen at an attended concert', () => {
  expect(
    planSameDate('Artist,Seen', ['Low,yes', 'Beak,no']).concerts,
  ).toMatchObject([{status: 'attended', unseenArtists: ['Beak']}]);
});

test('skips every row of a repeated lineup as a duplicate', () => {
  expect(
    planSameDate('Artist', ['Low', 'Beak', 'LOW', 'Beak']).skippedRows,
  ).toEqual([
    {rowNumber: 4, reason: 'duplicate'},
    {rowNumber: 5, reason: 'duplicate'},
  ]);
});

test('imports a kept duplicate with its whole lineup', () => {
  const plan = planSameDate('Artist', ['Low', 'Beak', 'Low', 'Beak'], {
    keptRowNumbers: new Set([4]),
  });

  expect(getLineups(plan)).toEqual([
    ['Low', 'Beak'],
    ['Low', 'Beak'],
  ]);
});

test('skips the rows after the 50th for a free account', () => {
  expect(planCsv(buildCsvLines(51), {isPremium: false}).skippedRows).toEqual([
    {rowNumber: 52, reason: 'free_limit'},
  ]);
});

test('completes a lineup that crosses the free limit', () => {
  const plan = planCsv([...buildCsvLines(50), '2019-03-04,Beak,Room 50'], {
    isPremium: false,
  });

  expect(getLineups(plan).at(-1)).toEqual(['Band 50', 'Beak']);
});
