import {mkdir, readdir, writeFile} from 'node:fs/promises';
import {applyUserEdit} from '@stublight/domain/records/stampRecords';
import {createTemporaryDatabase, dropDatabase} from '../../../dev/postgres';
import {buildPhotoFile} from '../../../test/builders/buildFiles';
import {createTestUser, startTestApi} from '../../../test/server/testApi';
import {
  listTemporaryFileNames,
  pushAttachment,
  uploadFile,
} from '../../../test/server/testFiles';
import {createPool} from '../database/createPool';
import {runInTransaction} from '../database/runInTransaction';
import {purgeExpiredData} from './purgeExpiredData';

let api;
let user;
let concert;
let attachment;
let filePath;

// Every server purges its database at start, so these tests have their own.
beforeAll(async () => {
  const databaseUrl = await createTemporaryDatabase();
  api = await startTestApi({DATABASE_URL: databaseUrl});
  return async () => {
    await api.close();
    await dropDatabase(databaseUrl);
  };
});

beforeEach(async () => {
  user = await createTestUser(api);
  ({concert, attachment, filePath} = await pushAttachment(user));
  await uploadFile(user, filePath, (await buildPhotoFile()).buffer);
});

/** Pushes a deletion, and makes the server's copy `dayCount` days old. */
async function pushDeletion(table, record, dayCount, deletedAt = Date.now()) {
  await user.pushRecords({
    [table]: [applyUserEdit(table, record, {deletedAt}, Date.now())],
  });
  await setRecordAge(table, record, dayCount);
}

function setRecordAge(table, record, dayCount) {
  return api.server.pool.query(
    `update ${table} set received_at = now() - make_interval(days => $2) where id = $1`,
    [record.id, dayCount],
  );
}

function runPurge(pool = api.server.pool) {
  return purgeExpiredData(
    pool,
    api.server.config.FILES_DIRECTORY,
    new AbortController().signal,
  );
}

async function pullPurgedConcertIds() {
  return (await user.pullRecords(1)).purgedConcertIds;
}

function listUserFileNames() {
  return readdir(`${api.server.config.FILES_DIRECTORY}/${user.id}`);
}

test('purges a concert that was deleted 31 days ago', async () => {
  await pushDeletion('concerts', concert, 31);

  await runPurge();

  expect(await pullPurgedConcertIds()).toEqual([concert.id]);
});

test("deletes a purged concert's files and thumbnails", async () => {
  await user.sendRequest('GET', `${filePath}?variant=thumbnail`);
  await pushDeletion('concerts', concert, 31);

  await runPurge();

  expect(await listUserFileNames()).toEqual([]);
});

test('keeps a concert that was deleted 29 days ago, with its files', async () => {
  await pushDeletion('concerts', concert, 29);

  await runPurge();

  expect(await pullPurgedConcertIds()).toEqual([]);
  expect(await listUserFileNames()).toEqual([attachment.storageKey]);
});

test('keeps an old concert that is not deleted', async () => {
  await setRecordAge('concerts', concert, 400);

  await runPurge();

  expect(await pullPurgedConcertIds()).toEqual([]);
});

test('ignores the deletion time that a device reports', async () => {
  await pushDeletion('concerts', concert, 0, Date.parse('2001-01-01'));

  await runPurge();

  expect(await pullPurgedConcertIds()).toEqual([]);
});

test('deletes the file of an attachment that was deleted 31 days ago', async () => {
  await pushDeletion('attachments', attachment, 31);

  await runPurge();

  expect(await listUserFileNames()).toEqual([]);
});

test("a purged file no longer counts toward the account's storage", async () => {
  await pushDeletion('attachments', attachment, 31);

  await runPurge();

  expect((await user.getStorageUsage()).fileByteCount).toBe(0);
});

test('keeps a file that another attachment uses', async () => {
  await pushAttachment(user, {storageKey: attachment.storageKey});
  await pushDeletion('concerts', concert, 31);

  await runPurge();

  expect(await listUserFileNames()).toEqual([attachment.storageKey]);
});

test('deletes only stale temporary files', async () => {
  const recentFileName = `${Date.now()}-upload`;
  for (const fileName of [recentFileName, `${Date.parse('2020-01-01')}-upload`])
    await writeFile(`${api.server.config.FILES_DIRECTORY}/tmp/${fileName}`, '');

  await runPurge();

  expect(await listTemporaryFileNames(api)).toEqual([recentFileName]);
});

test('needs only one connection', async () => {
  const pool = createPool(api.server.config.DATABASE_URL, api.server.log, 1);
  onTestFinished(() => pool.end());
  await pushDeletion('concerts', concert, 31);

  await runPurge(pool);

  expect(await pullPurgedConcertIds()).toEqual([concert.id]);
});

test("continues after another user's file cannot be deleted", async () => {
  const otherUser = await createTestUser(api);
  const other = await pushAttachment(otherUser, {deletedAt: Date.now()});
  await setRecordAge('attachments', other.attachment, 31);
  onTestFinished(() => otherUser.sendRequest('DELETE', '/account'));
  await mkdir(
    `${api.server.config.FILES_DIRECTORY}/${otherUser.id}/${other.attachment.storageKey}`,
    {recursive: true},
  );
  await pushDeletion('concerts', concert, 31);

  await expect(runPurge()).rejects.toMatchObject({code: 'ERR_FS_EISDIR'});

  expect(await pullPurgedConcertIds()).toEqual([concert.id]);
});

test('skips a user whom another replica is purging', async () => {
  await pushDeletion('concerts', concert, 31);

  await runInTransaction(api.server.pool, async client => {
    await client.query(
      "select pg_advisory_xact_lock(hashtext('purgeUser'), hashtext($1))",
      [user.id],
    );
    await runPurge();
  });

  expect(await pullPurgedConcertIds()).toEqual([]);
});
