import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

const api = setUpTestApi();

async function signInOnTwoDevices() {
  const phone = await createTestUser(api);
  return {phone, tablet: await createTestUser(api, {email: phone.email})};
}

async function listDevices(user) {
  return (await user.sendRequest('GET', '/sessions')).json();
}

async function getAccountErrorCode(user) {
  return (await user.sendRequest('GET', '/account')).json().code;
}

test("lists the account's devices with the current one first", async () => {
  const {phone} = await signInOnTwoDevices();

  expect(await listDevices(phone)).toMatchObject([
    {name: 'Development script', isCurrent: true},
    {name: 'Development script', isCurrent: false},
  ]);
});

test('revokes only the current session on sign-out', async () => {
  const {phone, tablet} = await signInOnTwoDevices();

  await phone.sendRequest('DELETE', '/sessions/current');

  expect(await getAccountErrorCode(phone)).toBe('session_revoked');
  expect(await listDevices(tablet)).toHaveLength(1);
});

test('tells a device that another one revoked its session', async () => {
  const {phone, tablet} = await signInOnTwoDevices();
  const [{sessionId}] = await listDevices(tablet);

  await phone.sendRequest('DELETE', `/sessions/${sessionId}`);

  expect(await getAccountErrorCode(tablet)).toBe('session_revoked');
});

test('does not report an expired session as revoked', async () => {
  const user = await createTestUser(api);
  await api.server.pool.query(
    `update sessions set last_used_at = 'epoch' where user_id = $1`,
    [user.id],
  );

  expect(await getAccountErrorCode(user)).toBe('unauthenticated');
});

test('does not report a session that a restored backup lacks as revoked', async () => {
  const user = await createTestUser(api);
  await api.server.pool.query('delete from sessions where user_id = $1', [
    user.id,
  ]);

  expect(await getAccountErrorCode(user)).toBe('unauthenticated');
});

test('lists when a device signed in', async () => {
  const user = await createTestUser(api);
  await api.server.pool.query(
    `update sessions set created_at = '2026-03-01T19:30Z' where user_id = $1`,
    [user.id],
  );

  expect(await listDevices(user)).toMatchObject([
    {signedInAt: Date.parse('2026-03-01T19:30Z')},
  ]);
});
