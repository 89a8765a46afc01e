import {writeFile, readdir} from 'node:fs/promises';
import {applyUserEdit} from '@stublight/domain/records/stampRecords';
import {buildPhotoFile} from '../../../test/builders/buildFiles';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {
  listTemporaryFileNames,
  pushAttachment,
  uploadFile,
} from '../../../test/server/testFiles';
import {runInTransaction} from '../database/runInTransaction';
import {purgeExpiredData} from './purgeExpiredData';

const api = setUpTestApi();
let user;
let concert;
let attachment;
let filePath;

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

function runPurge() {
  return purgeExpiredData(api.server.pool, api.server.config.FILES_DIRECTORY);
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

test('does nothing while another replica holds the lock', async () => {
  await pushDeletion('concerts', concert, 31);

  await runInTransaction(api.server.pool, async client => {
    await client.query(
      "select pg_advisory_xact_lock(hashtext('purgeExpiredData'))",
    );
    await runPurge();
  });

  expect(await pullPurgedConcertIds()).toEqual([]);
});
