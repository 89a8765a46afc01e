import {millisecondsInDay} from 'date-fns/constants';
import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {selectRecords} from '../../database/selectRows';
import {createStore} from '../../store/createStore';
import {matchAllArtists} from './matchAllArtists';
import {matchArtistBatch, setArtistMatch} from './matchArtists';
import {selectUnmatchedArtists} from './queries/catalogMatchQueries';

const api = setUpTestApi();

afterEach(() => vi.restoreAllMocks());

async function createDevice(artists) {
  const {token} = await createTestUser(api);
  const database = await createMemoryDatabase();
  await addConcerts(database, {artists});
  const {dispatch} = createStore(
    {apiUrl: api.url, database},
    {session: {token}},
  );
  return {
    database,
    dispatch,
    runMatcher: (nowMs = Date.now()) =>
      dispatch(matchAllArtists(new AbortController().signal, nowMs)),
    getArtist: async name =>
      (await selectRecords(database, 'artists', sql`name = ${name}`))[0],
  };
}

test('stores the image of an exact match and keeps the typed name', async () => {
  const device = await createDevice(['sigur ros']);

  await device.runMatcher();

  expect((await device.getArtist('sigur ros')).imageUrl).toMatch(/900x900/);
});

test('does not look up the placeholder of an unknown lineup', async () => {
  const device = await createDevice(['Various Artists']);

  expect(await selectUnmatchedArtists(device.database)).toEqual([]);
});

test('stamps a match below any user edit', async () => {
  const device = await createDevice(['Pulp']);

  await device.runMatcher();

  expect((await device.getArtist('Pulp')).fieldTimestamps.catalogId).toBe(1);
});

test('sends 45 names in three requests', async () => {
  const device = await createDevice(range(45).map(index => `Band ${index}`));
  const fetchSpy = vi.spyOn(globalThis, 'fetch');

  await device.runMatcher();

  expect(
    fetchSpy.mock.calls.filter(([url]) =>
      String(url).endsWith('/artist-matches'),
    ),
  ).toHaveLength(3);
});

test.each([
  [29, 0],
  [31, 1],
])(
  '%i days after a miss, sends %i requests for it',
  async (dayCount, expectedRequestCount) => {
    const device = await createDevice(['Unsigned Band']);
    await device.runMatcher();
    const fetchSpy = vi.spyOn(globalThis, 'fetch');

    await device.runMatcher(Date.now() + dayCount * millisecondsInDay);

    expect(fetchSpy).toHaveBeenCalledTimes(expectedRequestCount);
  },
);

test('never restores a match that the user removed', async () => {
  const device = await createDevice(['Pulp']);
  await device.runMatcher();
  await setArtistMatch(
    device.database,
    (await device.getArtist('Pulp')).id,
    null,
    Date.now(),
  );

  await device.runMatcher();

  expect((await device.getArtist('Pulp')).catalogId).toBeNull();
});

test('keeps a match that the user chose after the batch was selected', async () => {
  const device = await createDevice(['Pulp']);
  const batch = await selectUnmatchedArtists(device.database);
  await setArtistMatch(
    device.database,
    batch[0].id,
    {catalogId: 'chosen'},
    Date.now(),
  );

  await device.dispatch(matchArtistBatch(batch));

  expect((await device.getArtist('Pulp')).catalogId).toBe('chosen');
});
