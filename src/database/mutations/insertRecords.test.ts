import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {runCachedQuery} from '../queryCache';
import {selectRows} from '../selectRows';
import {planCreation, planInsertion, planUserEdit} from './recordChanges';
import {writeChanges} from './writeChanges';

const BULK_COUNT = 300;

const buildArtistFields = name => ({
  name,
  catalogId: null,
  imageUrl: null,
  isDismissed: false,
  mergedIntoId: null,
});

function createArtists(database, count) {
  return writeChanges(database, 1000, () =>
    range(count).map(index =>
      planCreation(
        'artists',
        `id-${index}`,
        buildArtistFields(`The Béaks ${index}`),
      ),
    ),
  );
}

const selectFirstArtist = database =>
  selectRows(database, sql`select * from artists where id = 'id-0'`);

test('a bulk insert stores the row that a single insert does', async () => {
  const bulkDatabase = await createMemoryDatabase();
  const singleDatabase = await createMemoryDatabase();

  await createArtists(bulkDatabase, BULK_COUNT);
  await createArtists(singleDatabase, 1);

  expect(await selectFirstArtist(bulkDatabase)).toEqual(
    await selectFirstArtist(singleDatabase),
  );
});

test('a bulk insert of several statements gives the last row its own values', async () => {
  const database = await createMemoryDatabase();

  await createArtists(database, BULK_COUNT);

  expect(
    await selectRows(
      database,
      sql`select name, nameKey, createdAt from artists where id = 'id-299'`,
    ),
  ).toEqual([{name: 'The Béaks 299', nameKey: 'beaks299', createdAt: 1000}]);
});

test('a bulk insert that fails at its last row stores no row', async () => {
  const database = await createMemoryDatabase();
  await createArtists(database, 1);
  const ids = range(BULK_COUNT - 1, -1, -1).map(index => `id-${index}`);

  await expect(
    writeChanges(database, 2000, () =>
      ids.map(id => planInsertion('artists', id, buildArtistFields(id))),
    ),
  ).rejects.toThrow('UNIQUE');

  expect(await selectRows(database, sql`select id from artists`)).toEqual([
    {id: 'id-0'},
  ]);
});

test('a bulk insert notifies observers', async () => {
  const database = await createMemoryDatabase();
  const observer = vi.fn();
  database.withChangesForTables(['artists']).subscribe(observer);
  observer.mockClear();

  await createArtists(database, BULK_COUNT);

  expect(observer).toHaveBeenCalledOnce();
});

test('a record from a bulk insert can be edited', async () => {
  const database = await createMemoryDatabase();
  await createArtists(database, BULK_COUNT);

  await writeChanges(database, 2000, () => [
    planUserEdit('artists', 'id-0', {name: 'Low'}),
  ]);

  expect(await selectFirstArtist(database)).toMatchObject([
    {name: 'Low', _status: 'created'},
  ]);
});

test('a bulk insert invalidates cached queries', async () => {
  const database = await createMemoryDatabase();
  await runCachedQuery(database, selectFirstArtist);

  await createArtists(database, BULK_COUNT);

  expect(await runCachedQuery(database, selectFirstArtist)).toHaveLength(1);
});
