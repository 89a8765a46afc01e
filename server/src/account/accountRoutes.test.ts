import {difference} from 'es-toolkit';
import {
  createPopulatedUser,
  listTableNames,
  listUserFilePaths,
  selectUserRowsByTable,
} from '../../../test/server/populatedUser';
import {
  createTestUser,
  setUpTestApi,
  startTestApi,
} from '../../../test/server/testApi';

const api = setUpTestApi();

async function deleteAccount(user) {
  return (await user.sendRequest('DELETE', '/account')).json();
}

async function listAppleAuthorizations() {
  return (await fetch(`${api.fakeUrls.identity}/authorized-emails`)).json();
}

// A new table fails this test until `createPopulatedUser` fills it or it is listed here.
test('a populated user is in every table that can name a user', async () => {
  const user = await createPopulatedUser(api);
  const userTableNames = Object.keys(await selectUserRowsByTable(api, user));

  expect(difference(await listTableNames(api), userTableNames)).toEqual([
    'migrations',
    'revoked_sessions',
    'sign_in_codes',
  ]);
});

test('deletion leaves no row that names the user', async () => {
  const user = await createPopulatedUser(api);

  await deleteAccount(user);

  expect(await selectUserRowsByTable(api, user)).toEqual({});
});

test('deletion leaves no file', async () => {
  const user = await createPopulatedUser(api);
  expect(await listUserFilePaths(api, user)).toHaveLength(1);

  await deleteAccount(user);

  expect(await listUserFilePaths(api, user)).toEqual([]);
});

test('deletion ends a share', async () => {
  const user = await createPopulatedUser(api);
  expect((await api.server.inject(`/s/${user.shareToken}`)).statusCode).toBe(
    200,
  );

  await deleteAccount(user);

  expect((await api.server.inject(`/s/${user.shareToken}`)).statusCode).toBe(
    404,
  );
});

test("deletion revokes Apple's token", async () => {
  const user = await createPopulatedUser(api);
  expect(await listAppleAuthorizations()).toContain(user.email);

  expect(await deleteAccount(user)).toEqual({hasUnrevokedAppleToken: false});

  expect(await listAppleAuthorizations()).not.toContain(user.email);
});

test('deletion completes and says so when Apple refuses the revocation', async () => {
  const user = await createPopulatedUser(api);
  const misconfiguredApi = await startTestApi({
    APPLE_SIGN_IN_TEAM_ID: 'WRONG',
    LOG_LEVEL: 'silent',
  });
  onTestFinished(misconfiguredApi.close);

  const result = await deleteAccount(
    await createTestUser(misconfiguredApi, {email: user.email}),
  );

  expect(result).toEqual({hasUnrevokedAppleToken: true});
  expect(await selectUserRowsByTable(api, user)).toEqual({});
});

test('deletion reaches a device whose session had expired', async () => {
  const tablet = await createTestUser(api);
  await api.server.pool.query(
    `update sessions set last_used_at = 'epoch' where user_id = $1`,
    [tablet.id],
  );

  await deleteAccount(await createTestUser(api, {email: tablet.email}));

  expect((await tablet.sendRequest('GET', '/account')).json()).toMatchObject({
    code: 'session_revoked',
    subcode: 'account_deleted',
  });
});
