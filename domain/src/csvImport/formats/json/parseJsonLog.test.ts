import {planCsv} from '../../../../../test/builders/planCsv';

const planJson = value => planCsv([JSON.stringify(value)]);
const LOW = {date: '2014-03-14', artist: 'Low', venue: 'Koko'};

test.each([
  ['a list', [LOW]],
  [
    'a list beside others',
    {tags: [{name: 'a'}, {name: 'b'}], data: {gigs: [LOW]}},
  ],
  ['objects by date', {'2014-03-14': {artist: 'Low', venue: 'Koko'}}],
  ['lists by year', {2014: [{...LOW, date: '14 March'}]}],
  [
    'lists by artist',
    [{artist: 'Low', shows: [{date: '2014-03-14', venue: 'Koko'}]}],
  ],
  ['a Unix time', [{...LOW, date: 1394755200}]],
  ['rows', [Object.keys(LOW), Object.values(LOW)]],
  ['lines', ['2014-03-14 Low at Koko']],
])('reads %s', (_name, value) => {
  expect(planJson(value).concerts).toMatchObject([
    {date: '2014-03-14', artists: ['Low'], venue: 'Koko'},
  ]);
});

test('reads a nested venue', () => {
  const city = {name: 'Duluth', state: 'Minnesota', country: {name: 'USA'}};

  const {concerts} = planJson([
    {...LOW, venue: {id: 7, name: 'NorShor', city}},
  ]);

  expect(concerts).toMatchObject([
    {venue: 'NorShor', city: 'Duluth', region: 'Minnesota', country: 'USA'},
  ]);
});

test("does not take an artist's country for the venue's", () => {
  const {concerts} = planJson([{...LOW, artist: {name: 'Low', country: 'US'}}]);

  expect(concerts).toMatchObject([{artists: ['Low'], country: ''}]);
});

test('puts the headliner of an artist list first', () => {
  const artist = [
    {name: 'Beak', billing: 'support'},
    {name: 'Low', billing: 'headline'},
  ];

  expect(planJson([{...LOW, artist}]).concerts[0].artists).toEqual([
    'Low',
    'Beak',
  ]);
});

test('reads JSON Lines', () => {
  const lines = [LOW, {...LOW, venue: 'Scala'}].map(item =>
    JSON.stringify(item),
  );

  expect(planCsv(lines).concerts).toHaveLength(2);
});

test('reads JSON inside a code fence', () => {
  expect(
    planCsv(['```json', JSON.stringify([LOW]), '```']).concerts,
  ).toHaveLength(1);
});

test('refuses truncated JSON', () => {
  expect(() => planCsv(['[{"date": "2014'])).toThrow(
    expect.objectContaining({code: 'invalid_json'}),
  );
});
