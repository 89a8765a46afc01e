import {range} from 'es-toolkit';
import {applyUserEdit} from '@stublight/domain/records/stampRecords';
import {
  buildConcertRecords,
  combineRecords,
} from '../../../test/builders/buildRecords';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {createSessionResolver} from '../auth/sessions';
import {createPool} from '../database/createPool';
import {createPageSource} from './createPageSource';

const api = setUpTestApi();

let pool;
let pullPage;
let user;
let artists;
let firstPage;

// The diary fills two pages, and the second is prefetched.
beforeEach(async () => {
  pool = createPool(api.server.config.DATABASE_URL, api.server.log);
  const getPage = createPageSource(pool);
  const resolveSession = createSessionResolver(api.server.pool);
  pullPage = async ({token}, since, maxBytes = 8_000) => {
    const session = await resolveSession(token);
    return JSON.parse((await getPage(session, since, maxBytes)).json);
  };
  user = await createTestUser(api);
  ({artists} = combineRecords(range(30).map(() => buildConcertRecords())));
  await user.pushRecords({artists});
  firstPage = await pullPage(user, 0);
  await vi.waitUntil(
    () => pool.waitingCount === 0 && pool.idleCount === pool.totalCount,
    {timeout: 10_000},
  );
  return () => pool.end();
});

test('serves the next page without a connection', async () => {
  const onAcquire = vi.fn();
  pool.on('acquire', onAcquire);

  await pullPage(user, firstPage.cursor);

  expect(onAcquire).not.toHaveBeenCalled();
});

test('includes an edit that followed the prefetch', async () => {
  await user.pushRecords({
    artists: [
      applyUserEdit('artists', artists[0], {name: 'Renamed'}, Date.now()),
    ],
  });

  const {records} = await pullPage(user, firstPage.cursor);

  expect(records.artists.map(artist => artist.name)).toContain('Renamed');
});

test('repeats a page for the same cursor', async () => {
  expect((await pullPage(user, 0)).records).toEqual(firstPage.records);
});

test('applies a maxBytes below that of the prefetch', async () => {
  const {records} = await pullPage(user, firstPage.cursor, 500);

  expect(records.artists).toHaveLength(1);
});

test("does not serve another account's page", async () => {
  const otherUser = await createTestUser(api);
  await otherUser.pushRecords({
    artists: artists.map(artist => ({...artist, name: 'Other'})),
  });

  const {records} = await pullPage(otherUser, firstPage.cursor);

  expect(records.artists[0].name).toBe('Other');
});

test('reads the page again after a failed prefetch', async () => {
  const client = await pool.connect();
  vi.spyOn(pool, 'connect')
    .mockResolvedValueOnce(client)
    .mockRejectedValueOnce(new Error('Connection refused'));
  await pullPage(user, 0);

  const {records} = await pullPage(user, firstPage.cursor);

  expect(records.artists).toHaveLength(10);
});
