import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {mapValues} from 'es-toolkit';
import {createTemporaryDatabase, dropDatabase} from '../../dev/postgres';
import {
  createPopulatedUser,
  listUserFilePaths,
  selectUserRowsByTable,
} from '../../test/server/populatedUser';
import {createTestUser, startTestApi} from '../../test/server/testApi';

const ADMIN_ENTRY_PATH = path.join(__dirname, '../dist/admin.js');

let api;

// `finish-restore` affects every account, so these tests have a database of their own.
beforeAll(async () => {
  const databaseUrl = await createTemporaryDatabase();
  api = await startTestApi({
    DATABASE_URL: databaseUrl,
    TRUSTED_PROXIES: '127.0.0.1',
  });
  return () => api.close().then(() => dropDatabase(databaseUrl));
});

async function runCommand(...commandArguments) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [ADMIN_ENTRY_PATH, ...commandArguments],
    {
      env: mapValues(api.server.config, String),
    },
  );
  return stdout.trim();
}

async function getAccount(user) {
  return (await user.sendRequest('GET', '/account')).json();
}

describe('finish-restore', () => {
  let user;

  beforeAll(async () => {
    user = await createPopulatedUser(api);
    await runCommand('finish-restore');
  });

  test('expires a session without revoking it', async () => {
    expect((await getAccount(user)).code).toBe('unauthenticated');
  });

  test('turns a share link off', async () => {
    expect((await api.server.inject(`/s/${user.shareToken}`)).statusCode).toBe(
      404,
    );
  });
});

test('grant-premium finds the address in any letter case', async () => {
  const user = await createTestUser(api);

  await runCommand('grant-premium', user.email.toUpperCase(), '30');

  expect((await getAccount(user)).premium).toBe(true);
});

test('grant-premium refuses an address without an account', async () => {
  await expect(
    runCommand('grant-premium', 'nobody@example.com', '30'),
  ).rejects.toThrow('email nobody@example.com has no account');
});

test('grant-premium prints the usage without a day count', async () => {
  await expect(runCommand('grant-premium', 'user@example.com')).rejects.toThrow(
    'Usage:',
  );
});

test('end-premium ends a grant', async () => {
  const user = await createTestUser(api, {isPremium: true});

  await runCommand('end-premium', user.email);

  expect((await getAccount(user)).premium).toBe(false);
});

test('end-premium says that a paid subscription continues', async () => {
  const user = await createPopulatedUser(api);

  expect(await runCommand('end-premium', user.email)).toMatch(
    /^Premium is on .* App Store subscription/,
  );
});

test("delete-account erases the account's rows and files", async () => {
  const user = await createPopulatedUser(api);

  expect(await runCommand('delete-account', user.email)).toBe(
    'The account is deleted.',
  );
  expect(await selectUserRowsByTable(api, user)).toEqual({});
  expect(await listUserFilePaths(api, user)).toEqual([]);
});
