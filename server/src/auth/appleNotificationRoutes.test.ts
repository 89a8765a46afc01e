import {requestFakeCredential} from '../../../dev/fakes/identity/requestFakeCredential';
import {
  createTestUser,
  createUniqueEmail,
  setUpTestApi,
} from '../../../test/server/testApi';

const api = setUpTestApi();

function postJson(url, payload) {
  return api.server.inject({method: 'POST', url, payload});
}

async function signInWithApple(email = createUniqueEmail()) {
  const credential = await requestFakeCredential(api.fakeUrls.identity, {
    provider: 'apple',
    email,
  });
  const {token} = (await postJson('/auth/platform', credential)).json();
  return {email, token, credential};
}

async function sendNotification(type, email, claims) {
  const response = await fetch(`${api.fakeUrls.identity}/notifications`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({type, email, claims}),
  });
  return postJson('/auth/apple/notifications', await response.json());
}

async function getAccountErrorCode(token) {
  const response = await api.server.inject({
    url: '/account',
    headers: {authorization: `Bearer ${token}`},
  });
  return response.json().code;
}

test.each(['consent-revoked', 'account-delete', 'account-deleted'])(
  '%s expires the session without revoking it',
  async type => {
    const {email, token} = await signInWithApple();

    await sendNotification(type, email);

    expect(await getAccountErrorCode(token)).toBe('unauthenticated');
  },
);

test("keeps the account's email session", async () => {
  const {email, token} = await createTestUser(api);
  await signInWithApple(email);

  await sendNotification('consent-revoked', email);

  expect(await getAccountErrorCode(token)).toBeUndefined();
});

test('keeps a session that is newer than the notification', async () => {
  const {email, token} = await signInWithApple();

  await sendNotification('consent-revoked', email, {
    iat: Math.floor(Date.now() / 1000) - 300,
  });

  expect(await getAccountErrorCode(token)).toBeUndefined();
});

test('acknowledges a change of email forwarding and keeps the session', async () => {
  const {email, token} = await signInWithApple();

  expect((await sendNotification('email-disabled', email)).statusCode).toBe(
    200,
  );
  expect(await getAccountErrorCode(token)).toBeUndefined();
});

test("rejects another app's notification", async () => {
  const response = await sendNotification(
    'consent-revoked',
    createUniqueEmail(),
    {aud: 'com.example.other'},
  );

  expect(response.statusCode).toBe(400);
});

test('rejects an identity token as the payload', async () => {
  const {credential} = await signInWithApple();

  const response = await postJson('/auth/apple/notifications', {
    payload: credential.identityToken,
  });

  expect(response.statusCode).toBe(400);
});
