import {decodeJwt} from 'jose';
import {
  createLinkPath,
  linkMusicAccount,
} from '../../../test/fakes/musicAccounts';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';
import {decryptToken} from '../secrets';
import {findMusicLink} from './musicLinks';

const api = setUpTestApi();
let user;

beforeEach(async () => {
  user = await createTestUser(api);
});

async function isLinked() {
  return (await user.sendRequest('GET', '/account')).json().musicLinked;
}

function submitUserToken(url, userToken = 'subscriber.1') {
  return api.server.inject({method: 'POST', url, payload: {userToken}});
}

test.each(['subscriber', 'nonSubscriber', 'unauthorized'])(
  'links a %s account',
  async accountKind => {
    await linkMusicAccount(api, user, accountKind);

    expect(await isLinked()).toBe(true);
  },
);

test('stores the user token encrypted', async () => {
  const userToken = await linkMusicAccount(api, user);

  const {encryptedUserToken} = await findMusicLink(api.server.pool, user.id);

  expect(encryptedUserToken).not.toContain(userToken);
  expect(
    await decryptToken(encryptedUserToken, api.server.config.SECRET_KEY),
  ).toBe(userToken);
});

test('accepts a state value once, even from concurrent requests', async () => {
  const path = await createLinkPath(api, user);

  const responses = await Promise.all([
    submitUserToken(path),
    submitUserToken(path),
  ]);

  expect(responses.map(response => response.statusCode).sort()).toEqual([
    204, 410,
  ]);
});

test('refuses an expired state value', async () => {
  const path = await createLinkPath(api, user);
  await api.server.pool.query(
    'update music_link_states set expires_at = now() where user_id = $1',
    [user.id],
  );

  expect((await submitUserToken(path)).statusCode).toBe(410);
});

test('does not link a user token that the provider rejects with 403', async () => {
  const response = await submitUserToken(
    await createLinkPath(api, user),
    'unknown',
  );

  expect(response.statusCode).toBe(409);
  expect(await isLinked()).toBe(false);
});

test('gives the page a developer token that is limited to its origin', async () => {
  const {body} = await api.server.inject(await createLinkPath(api, user));

  const claims = decodeJwt(/data-developer-token="(.+?)"/.exec(body)[1]);

  expect(claims.origin).toEqual([api.url]);
});

test('serves no developer token for an unknown state value', async () => {
  const {body} = await api.server.inject('/music/link/unknown');

  expect(body).toContain('This link has expired');
  expect(body).not.toContain('developer-token');
});

test('unlinks the account', async () => {
  await linkMusicAccount(api, user);

  await user.sendRequest('DELETE', '/music/link');

  expect(await isLinked()).toBe(false);
});
