import {decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT} from 'jose';
import {requestFakeCredential} from '../../../dev/fakes/identity/requestFakeCredential';
import {
  createTestUser,
  createUniqueEmail,
  setUpTestApi,
  startTestApi,
} from '../../../test/server/testApi';

const api = setUpTestApi();

function createCredential(
  provider,
  {email = createUniqueEmail(), claims} = {},
) {
  return requestFakeCredential(api.fakeUrls.identity, {
    provider,
    email,
    claims,
  });
}

async function signIn(credential, server = api.server) {
  const response = await server.inject({
    method: 'POST',
    url: '/auth/platform',
    payload: credential,
  });
  return response.json();
}

describe.each(['apple', 'google'])('%s', provider => {
  test('creates an account with the proven address', async () => {
    const email = createUniqueEmail();

    expect(
      await signIn(await createCredential(provider, {email})),
    ).toMatchObject({
      token: expect.any(String),
      account: {email, premium: false},
    });
  });

  test('joins the email account of a proven address in any letter case', async () => {
    const user = await createTestUser(api);
    const credential = await createCredential(provider, {
      email: user.email.toUpperCase(),
    });

    expect((await signIn(credential)).account.id).toBe(user.id);
  });

  test.each([false, 'false', null])(
    'does not join an email account when email_verified is %j',
    async isVerified => {
      const {email} = await createTestUser(api);
      const credential = await createCredential(provider, {
        email,
        claims: {email_verified: isVerified},
      });

      expect((await signIn(credential)).account.email).toBeNull();
    },
  );

  test('keeps the account of a subject whose address changes', async () => {
    const claims = {sub: crypto.randomUUID()};
    const {account} = await signIn(await createCredential(provider, {claims}));

    expect(
      (await signIn(await createCredential(provider, {claims}))).account,
    ).toEqual(account);
  });

  test.each([
    ['an expired token', {exp: 1_000_000}],
    ['a token without an expiry', {exp: null}],
    ["another app's token", {aud: 'com.example.other'}],
    ["another issuer's token", {iss: 'https://issuer.example'}],
  ])('rejects %s', async (_, claims) => {
    expect(
      (await signIn(await createCredential(provider, {claims}))).code,
    ).toBe('invalid_credential');
  });

  test('rejects genuine claims signed with another key', async () => {
    const credential = await createCredential(provider);
    const identityToken = await new SignJWT(decodeJwt(credential.identityToken))
      .setProtectedHeader({alg: 'RS256'})
      .sign((await generateKeyPair('RS256')).privateKey);

    expect((await signIn({...credential, identityToken})).code).toBe(
      'invalid_credential',
    );
  });

  test('rejects an unsigned token', async () => {
    const credential = await createCredential(provider);
    const identityToken = new UnsecuredJWT(
      decodeJwt(credential.identityToken),
    ).encode();

    expect((await signIn({...credential, identityToken})).code).toBe(
      'invalid_credential',
    );
  });
});

test('does not join an email account through an address that Google does not host', async () => {
  const {email} = await createTestUser(api);
  const credential = await createCredential('google', {
    email,
    claims: {hd: null},
  });

  expect((await signIn(credential)).account.email).toBeNull();
});

test('accepts a Gmail address as proven', async () => {
  const email = `${crypto.randomUUID()}@gmail.com`;
  const credential = await createCredential('google', {
    email,
    claims: {hd: null},
  });

  expect((await signIn(credential)).account.email).toBe(email);
});

test('creates one account from parallel first sign-ins', async () => {
  const credential = await createCredential('google', {claims: {hd: null}});

  const sessions = await Promise.all(
    [1, 2, 3, 4].map(() => signIn(credential)),
  );

  expect(new Set(sessions.map(session => session.account.id)).size).toBe(1);
});

test("rejects the digest in Apple's token as the nonce", async () => {
  const credential = await createCredential('apple');
  const {nonce} = decodeJwt(credential.identityToken);

  expect((await signIn({...credential, nonce})).code).toBe(
    'invalid_credential',
  );
});

test('rejects a replayed Apple credential', async () => {
  const credential = await createCredential('apple');
  await signIn(credential);

  expect((await signIn(credential)).code).toBe('invalid_credential');
});

test("rejects another subject's authorization code", async () => {
  const credential = await createCredential('apple');
  const {authorizationCode} = await createCredential('apple');

  expect((await signIn({...credential, authorizationCode})).code).toBe(
    'invalid_credential',
  );
});

test('reports missing signing keys as an outage', async () => {
  const brokenApi = await startTestApi({
    GOOGLE_JWKS_URL: `${api.fakeUrls.identity}/missing`,
    LOG_LEVEL: 'silent',
  });
  onTestFinished(brokenApi.close);

  expect(
    (await signIn(await createCredential('google'), brokenApi.server)).code,
  ).toBe('provider_failed');
});

test('refuses a provider that is not configured', async () => {
  const emailOnlyApi = await startTestApi({GOOGLE_CLIENT_IDS: undefined});
  onTestFinished(emailOnlyApi.close);

  expect(
    (await signIn(await createCredential('google'), emailOnlyApi.server)).code,
  ).toBe('not_configured');
});
