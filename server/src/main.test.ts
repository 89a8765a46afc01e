import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {request as sendHttpRequest} from 'node:http';
import {DEMO_EMAIL} from '../../dev/demo/seedDemoAccount';
import {requestFakeCredential} from '../../dev/fakes/identity/requestFakeCredential';
import {
  buildStoreTransaction,
  STORE_APP,
} from '../../dev/fakes/store/buildStoreTransaction';
import {createTemporaryDatabase, dropDatabase} from '../../dev/postgres';
import {buildConcertRecords} from '../../test/builders/buildRecords';
import {
  SERVER_ENTRY_PATH,
  startCompiledServer,
} from '../../test/server/compiledServer';
import {createUniqueEmail, setUpTestApi} from '../../test/server/testApi';

// Supplies the dev credentials that production must refuse.
const devApi = setUpTestApi();
let databaseUrl;
let production;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  production = await startCompiledServer({
    DATABASE_URL: databaseUrl,
    APP_STORE_APP_ID: STORE_APP.appAppleId,
  });
});

afterAll(async () => {
  await production.close();
  await dropDatabase(databaseUrl);
});

test('signs in over SMTP and syncs between two sessions', async () => {
  const phone = await production.signIn();
  const tablet = await production.signIn(phone.account.email);

  await production.sendRequest(phone.token, 'POST', '/sync/push', {
    records: buildConcertRecords({notes: 'Front row'}),
  });

  const {records} = await production.sendRequest(
    tablet.token,
    'GET',
    '/sync/pull',
  );
  expect(records.concerts).toMatchObject([{notes: 'Front row'}]);
});

test('has no demo diary or demo premium', async () => {
  const {token, account} = await production.signIn(DEMO_EMAIL);

  expect(account.premium).toBe(false);
  expect(
    (await production.sendRequest(token, 'GET', '/sync/pull')).latestCursor,
  ).toBe(1);
});

test.each(['000000', '123456'])(
  'does not accept the fixed code %s',
  async code => {
    await expect(
      production.sendRequest(null, 'POST', '/auth/email/verify', {
        email: DEMO_EMAIL,
        code,
      }),
    ).rejects.toMatchObject({
      code: 'expired_code',
    });
  },
);

test.each(['apple', 'google'])(
  "does not accept the dev issuer's %s token",
  async provider => {
    const credential = await requestFakeCredential(devApi.fakeUrls.identity, {
      provider,
      email: DEMO_EMAIL,
    });

    await expect(
      production.sendRequest(null, 'POST', '/auth/platform', credential),
    ).rejects.toMatchObject({code: 'not_configured'});
  },
);

test("does not trust the dev store's root", async () => {
  const {token, account} = await production.signIn();
  const signedTransaction = await devApi.storeSigner.signPayload(
    buildStoreTransaction(account.id),
  );

  await expect(
    production.sendRequest(token, 'POST', '/billing/transactions', {
      signedTransaction,
    }),
  ).rejects.toMatchObject({
    code: 'invalid_transaction',
  });
});

test('logs route patterns without addresses, tokens or searches', async () => {
  const {token} = await production.signIn('private@example.com');

  await production.sendRequest(token, 'GET', '/sync/pull?query=private');
  for (const urlPath of [
    '/s/private',
    '/unknown/private',
    '/%zz/private',
    '/music/link/private',
  ])
    await fetch(production.url + urlPath);

  const logText = await production.waitForLog('"route":"/music/link/:state"');
  expect(logText).not.toMatch(new RegExp(`private|${token}`));
});

test('finishes a request under way before it exits', async () => {
  const {url, waitForLog, stopProcess, close} = await startCompiledServer();
  onTestFinished(close);
  const request = sendHttpRequest(`${url}/auth/email/code`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(request, 'continue');

  const exitCode = stopProcess('SIGTERM');
  await waitForLog('Shutting down');
  request.end(JSON.stringify({email: createUniqueEmail()}));

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

test('exits without a secret key', () => {
  expect(
    spawnSync(process.execPath, [SERVER_ENTRY_PATH], {
      env: {},
      encoding: 'utf8',
    }),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('SECRET_KEY: Must be set'),
  });
});
