import {execSync, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {request as sendHttpRequest} from 'node:http';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import {DEMO_EMAIL} from '../../dev/demo/seedDemoAccount';
import {requestFakeCredential} from '../../dev/fakes/identity/requestFakeCredential';
import {
  buildStoreTransaction,
  STORE_APP,
} from '../../dev/fakes/store/buildStoreTransaction';
import {createTemporaryDatabase, dropDatabase} from '../../dev/postgres';
import {signInByEmail} from '../../dev/signInByEmail';
import {sendApiRequest} from '../../src/store/sendApiRequest';
import {buildConcertRecords} from '../../test/builders/buildRecords';
import {createUniqueEmail, setUpTestApi} from '../../test/server/testApi';

const PACKAGE_DIRECTORY = path.join(__dirname, '..');
const ENTRY_PATH = path.join(PACKAGE_DIRECTORY, 'dist/main.js');

// Supplies the SMTP inbox, and the dev credentials that production must refuse.
const devApi = setUpTestApi();
let databaseUrl;
let filesDirectory;
let production;

async function startProductionServer() {
  const port = await getPort({host: '127.0.0.1'});
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [ENTRY_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PORT: port,
      PUBLIC_URL: url,
      DATABASE_URL: databaseUrl,
      FILES_DIRECTORY: filesDirectory,
      SECRET_KEY: 'production-test-secret-key-0123456789',
      SMTP_URL: devApi.server.config.SMTP_URL,
      MAIL_FROM: 'hello@example.com',
      APP_STORE_APP_ID: STORE_APP.appAppleId,
    },
  });
  const exitEvent = once(child, 'exit');
  let logText = '';
  child.stdout.on('data', chunk => (logText += chunk));

  const waitForLog = expectedText =>
    vi.waitUntil(() => logText.includes(expectedText) && logText, {
      timeout: 120_000,
    });
  await waitForLog('Server listening');
  return {
    url,
    waitForLog,
    /** Resolves with the exit code. */
    async stopProcess() {
      child.kill('SIGTERM');
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}

function sendRequest(token, method, requestPath, body) {
  return sendApiRequest(
    {apiUrl: production.url, token},
    {method, path: requestPath, body},
  );
}

function signIn(email = createUniqueEmail()) {
  return signInByEmail({url: production.url, fakeUrls: devApi.fakeUrls}, email);
}

beforeAll(async () => {
  execSync('npm run build', {cwd: PACKAGE_DIRECTORY, stdio: 'pipe'});
  databaseUrl = await createTemporaryDatabase();
  filesDirectory = await mkdtemp(path.join(os.tmpdir(), 'stublight-files-'));
  production = await startProductionServer();
});

afterAll(async () => {
  await production.stopProcess();
  await dropDatabase(databaseUrl);
  await rm(filesDirectory, {recursive: true});
});

test('signs in over SMTP and syncs between two sessions', async () => {
  const phone = await signIn();
  const tablet = await signIn(phone.account.email);

  await sendRequest(phone.token, 'POST', '/sync/push', {
    records: buildConcertRecords({notes: 'Front row'}),
  });

  const {records} = await sendRequest(tablet.token, 'GET', '/sync/pull');
  expect(records.concerts).toMatchObject([{notes: 'Front row'}]);
});

test('has no demo diary or demo premium', async () => {
  const {token, account} = await signIn(DEMO_EMAIL);

  expect(account.premium).toBe(false);
  expect((await sendRequest(token, 'GET', '/sync/pull')).latestCursor).toBe(1);
});

test.each(['000000', '123456'])(
  'does not accept the fixed code %s',
  async code => {
    await expect(
      sendRequest(null, 'POST', '/auth/email/verify', {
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
      sendRequest(null, 'POST', '/auth/platform', credential),
    ).rejects.toMatchObject({code: 'not_configured'});
  },
);

test("does not trust the dev store's root", async () => {
  const {token, account} = await signIn();
  const signedTransaction = await devApi.storeSigner.signPayload(
    buildStoreTransaction(account.id),
  );

  await expect(
    sendRequest(token, 'POST', '/billing/transactions', {signedTransaction}),
  ).rejects.toMatchObject({
    code: 'invalid_transaction',
  });
});

test('logs route patterns without addresses, tokens or searches', async () => {
  const {token} = await signIn('private@example.com');

  await sendRequest(token, 'GET', '/sync/pull?query=private');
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
  const {url, waitForLog, stopProcess} = await startProductionServer();
  const request = sendHttpRequest(`${url}/auth/email/code`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(request, 'continue');

  const exitCode = stopProcess();
  await waitForLog('Shutting down');
  request.end(JSON.stringify({email: createUniqueEmail()}));

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});

test('exits without a secret key', () => {
  expect(
    spawnSync(process.execPath, [ENTRY_PATH], {env: {}, encoding: 'utf8'}),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('SECRET_KEY: Must be set'),
  });
});
