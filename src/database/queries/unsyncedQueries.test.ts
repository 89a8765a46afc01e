import {createHeadlessDevice} from '../../../dev/createHeadlessDevice';
import {addConcerts} from '../../../test/builders/addConcerts';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {pushAttachment} from '../../../test/server/testFiles';
import {countMissingFiles, countUnsyncedItems} from './unsyncedQueries';

const api = setUpTestApi();
const hasEveryFile = async () => true;
const hasNoFile = async () => false;

async function createDevice() {
  const user = await createTestUser(api);
  return {user, ...(await createHeadlessDevice(api.url, user.token))};
}

test('counts a new concert once, not its lineup entries', async () => {
  const {database} = await createDevice();
  await addConcerts(database, {artists: ['Wolf Alice', 'Florence Road']});

  expect(await countUnsyncedItems(database, hasEveryFile)).toEqual([
    {kind: 'concerts', count: 1},
    {kind: 'artists', count: 2},
    {kind: 'venues', count: 1},
  ]);
});

test('counts nothing after a sync', async () => {
  const {database, syncRecords} = await createDevice();
  await addConcerts(database, {});

  await syncRecords();

  expect(await countUnsyncedItems(database, hasEveryFile)).toEqual([]);
});

test.each(['pending', 'failed'])(
  'counts a %s upload whose record has synced',
  async uploadState => {
    const {user, database, syncRecords} = await createDevice();
    await pushAttachment(user, {uploadState});

    await syncRecords();

    expect(await countUnsyncedItems(database, hasEveryFile)).toEqual([
      {kind: 'uploads', count: 1},
    ]);
  },
);

test("counts another device's pending upload as missing, not as unsynced", async () => {
  const {user, database, syncRecords} = await createDevice();
  await pushAttachment(user, {uploadState: 'pending'});

  await syncRecords();

  expect(await countUnsyncedItems(database, hasNoFile)).toEqual([]);
  expect(await countMissingFiles(database, hasNoFile)).toBe(1);
});
