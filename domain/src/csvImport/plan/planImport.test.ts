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

test('lists a companion once if the rows differ in an accent', () => {
  expect(
    planSameDate('Artist,With', ['Low,Zoë', 'Beak,Zoe']).concerts[0].companions,
  ).toEqual(['Zoë']);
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

test('reads roles from notes, and keeps the rest of a note', () => {
  const {concerts} = planSameDate('Artist,Notes', [
    'Beak,"Support, very late"',
    'Low,',
  ]);

  expect(concerts).toMatchObject([
    {artists: ['Low', 'Beak'], notes: 'very late'},
  ]);
});

test("joins a headliner's own row to the rows that name it in a column", () => {
  expect(planSameDate('Band,Headliner', ['Beak,Low', 'Low,Low'])).toMatchObject(
    {
      concerts: [{artists: ['Low', 'Beak']}],
      skippedRows: [],
    },
  );
});

test("joins an artist's second set at a festival", () => {
  expect(
    planSameDate('Artist,Festival,Price', ['Low,Quay,', 'Low,Quay,40']),
  ).toMatchObject({
    concerts: [{priceMinorUnits: 4000}],
    skippedRows: [],
  });
});

test.each([
  ['own times and prices', ['Low,6pm,10', 'Beak,9pm,30'], [['Low'], ['Beak']]],
  ['one price all evening', ['Low,9pm,20', 'Beak,8pm,20'], [['Low', 'Beak']]],
  ['one price hours apart', ['Low,1pm,20', 'Beak,9pm,20'], [['Low'], ['Beak']]],
  ['set times', ['Low,9pm,20', 'Beak,8pm,'], [['Low', 'Beak']]],
  [
    'a set before the second ticket',
    ['Low,1pm,10', 'Beak,9pm,30', 'Slint,8pm,'],
    [['Low'], ['Beak', 'Slint']],
  ],
  ['an early and a late show', ['Low,6pm,', 'Low,9pm,'], [['Low'], ['Low']]],
])('groups rows with %s', (_name, rows, expected) => {
  expect(getLineups(planSameDate('Artist,Time,Price', rows))).toEqual(expected);
});

test.each([
  ['Rating', ['Low,5', 'Beak,3'], {field: 'rating', value: '3'}],
  ['Price', ['Low,20', 'Beak,15'], {field: 'price', value: '15.00 GBP'}],
  ['Time', ['Low,9pm', 'Beak,8pm'], {field: 'startTime', value: '20:00'}],
])('warns of the %s that grouping drops', (header, rows, expected) => {
  expect(planSameDate(`Artist,${header}`, rows).warnings).toEqual([
    {rowNumber: 3, code: 'dropped_value', ...expected},
  ]);
});

test('finds no duplicate in another city', () => {
  expect(
    planSameDate('Artist,City', ['Low,Leeds', 'Low,York']).skippedRows,
  ).toEqual([]);
});

test('skips a month-only row whose exact day follows', () => {
  const plan = planCsv([
    'Date,Artist,Venue',
    'March 2019,Low,Koko',
    '2019-03-14,Low,Koko',
  ]);

  expect(plan.skippedRows).toEqual([{rowNumber: 2, reason: 'duplicate'}]);
});

test('warns that a mapping without headers is a guess', () => {
  expect(planCsv(['2019-03-14,Low,Koko']).warnings).toEqual([
    {rowNumber: 1, code: 'guessed_mapping'},
  ]);
});
