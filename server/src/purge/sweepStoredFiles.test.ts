import {existsSync} from 'node:fs';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {pushAttachment} from '../../../test/server/testFiles';
import {sweepStoredFiles} from './sweepStoredFiles';

const api = setUpTestApi();
let user;
let storageKey;
let orphanPath;

function runSweep() {
  const {pool, config} = api.server;
  return sweepStoredFiles(
    pool,
    config.FILES_DIRECTORY,
    new AbortController().signal,
  );
}

async function runSweepAfterDays(dayCount) {
  await api.server.pool.query(
    'update stored_files set orphaned_at = orphaned_at - make_interval(days => $2) where user_id = $1',
    [user.id, dayCount],
  );
  await runSweep();
}

beforeEach(async () => {
  user = await createTestUser(api);
  storageKey = createRandomId();
  const userDirectory = `${api.server.config.FILES_DIRECTORY}/${user.id}`;
  orphanPath = `${userDirectory}/${storageKey}`;
  await mkdir(userDirectory);
  await writeFile(orphanPath, Buffer.alloc(435));
  await runSweep();
});

test('counts a file that it finds in the directory', async () => {
  expect((await user.getStorageUsage()).fileByteCount).toBe(435);
});

test('stops counting a file that is lost', async () => {
  await rm(orphanPath);

  await runSweep();

  expect((await user.getStorageUsage()).fileByteCount).toBe(0);
});

test('keeps a file that has had no record for 29 days', async () => {
  await runSweepAfterDays(29);

  expect(existsSync(orphanPath)).toBe(true);
});

test('deletes a file that has had no record for 31 days', async () => {
  await runSweepAfterDays(31);

  expect(existsSync(orphanPath)).toBe(false);
});

test('keeps a file whose record has returned', async () => {
  await pushAttachment(user, {storageKey});

  await runSweepAfterDays(31);

  expect(existsSync(orphanPath)).toBe(true);
});
