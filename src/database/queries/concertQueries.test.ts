import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {planUserEdit} from '../mutations/recordChanges';
import {writeChanges} from '../mutations/writeChanges';
import {selectConcerts} from './concertQueries';

const NOW_MS = Date.parse('2025-01-01T00:00Z');
let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
  await addConcerts(
    database,
    {artists: ['Pulp'], date: '1995', status: 'missed'},
    {
      artists: ['Mogwai'],
      date: '2008-04',
      rating: 3,
      notes: '100% loud',
      companions: ['Samira'],
    },
    {
      artists: ['Björk'],
      date: '2024-11-23',
      rating: 5,
      favourite: true,
      companions: ['Sam'],
      venue: {name: 'Palladium', city: 'Köln', country: 'Germany'},
    },
    {artists: ['Bicep'], date: '2025-06-01', rating: 4},
  );
});

async function selectHeadliners(filter) {
  const concerts = await selectConcerts(
    database,
    {filter, order: 'oldest'},
    NOW_MS,
  );
  return concerts.map(concert => concert.headliner);
}

const selectNames = async filter =>
  (await selectHeadliners(filter)).map(artist => artist.name);

function mergeArtists(...pairs) {
  return writeChanges(database, NOW_MS, () =>
    pairs.map(([source, target]) =>
      planUserEdit('artists', source.id, {mergedIntoId: target.id}),
    ),
  );
}

test.each([
  [{statuses: ['attended']}, ['Mogwai', 'Björk']],
  [{statuses: ['upcoming', 'missed']}, ['Pulp', 'Bicep']],
  [{minRating: 4}, ['Björk']],
  [{maxRating: 4}, ['Mogwai']],
  [{favourite: true}, ['Björk']],
  [{companion: 'sam'}, ['Björk']],
  [{country: 'germany'}, ['Björk']],
  [{fromDate: '2008-04-01', toDate: '2008-04-30'}, ['Mogwai']],
  [{fromDate: '2008-04-01', toDate: '2008-04-15'}, []],
  [{month: 1}, []],
  [{weekday: 0}, ['Bicep']],
  [{ids: ["') or 1 --"]}, []],
])('filter %j selects %j', async (filter, expected) => {
  expect(await selectNames(filter)).toEqual(expected);
});

test('follows a chain of merges', async () => {
  const [pulp, mogwai, bjork] = await selectHeadliners({});

  await mergeArtists([pulp, mogwai], [mogwai, bjork]);

  expect(await selectNames({artistIds: [bjork.id]})).toEqual([
    'Björk',
    'Björk',
    'Björk',
  ]);
});

test('resolves a cycle of merges to the lowest id', async () => {
  const [pulp, mogwai] = await selectHeadliners({});
  const [lowestId] = [pulp.id, mogwai.id].sort();

  await mergeArtists([pulp, mogwai], [mogwai, pulp]);

  expect(await selectHeadliners({toDate: '2010-01-01'})).toMatchObject([
    {id: lowestId},
    {id: lowestId},
  ]);
});
