import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {inject} from 'vitest';
import {startFakeInbox} from '../../dev/fakes/inbox/startFakeInbox';
import {signInByEmail} from '../../dev/signInByEmail';
import {sendApiRequest} from '../../src/http/sendApiRequest';
import {findFreePort} from './findFreePort';
import {createUniqueEmail} from './testApi';

/** `globalSetup.ts` builds it. */
export const SERVER_ENTRY_PATH = path.join(
  __dirname,
  '../../server/dist/main.js',
);

const LOG_TIMEOUT_MS = 120_000;
const PEAK_MEMORY_REPORTER_URL =
  'data:text/javascript,process.on("message", () => process.send(process.resourceUsage().maxRSS))';

/** Runs the production entry point in a child process, with a fake inbox, on the test run's database. */
export async function startCompiledServer(environmentOverrides = {}) {
  const inbox = await startFakeInbox(0);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const filesDirectory = await mkdtemp(
    path.join(os.tmpdir(), 'stublight-files-'),
  );
  const environment = {
    ...inbox.environment,
    PORT: port,
    PUBLIC_URL: url,
    DATABASE_URL: inject('databaseUrl'),
    FILES_DIRECTORY: filesDirectory,
    SECRET_KEY: 'production-test-secret-key-0123456789',
    OPERATOR_NAME: 'Example Operator',
    OPERATOR_EMAIL: 'support@stublight.test',
    TRUSTED_PROXIES: 'none',
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: 100_000,
    ...environmentOverrides,
  };
  let child;
  let exitEvent;
  let logText;

  function waitForLog(expectedText) {
    return vi.waitUntil(() => logText.includes(expectedText) && logText, {
      timeout: LOG_TIMEOUT_MS,
    });
  }

  /** After `stopProcess`, starts again with the same port and files. */
  async function startProcess() {
    child = spawn(
      process.execPath,
      ['--import', PEAK_MEMORY_REPORTER_URL, SERVER_ENTRY_PATH],
      {stdio: ['ignore', 'pipe', 'inherit', 'ipc'], env: environment},
    );
    exitEvent = once(child, 'exit');
    logText = '';
    child.stdout.on('data', chunk => (logText += chunk));
    await waitForLog('Server listening');
  }

  /** Resolves with the exit code. */
  async function stopProcess(signal) {
    child.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  await startProcess();
  return {
    url,
    filesDirectory,
    waitForLog,
    startProcess,
    stopProcess,
    signIn: (email = createUniqueEmail()) =>
      signInByEmail({url, fakeUrls: {inbox: inbox.url}}, email),
    sendRequest: (token, method, requestPath, body) =>
      sendApiRequest({apiUrl: url, token}, {method, path: requestPath, body}),
    /** The highest resident memory so far, which includes native allocations. */
    async getPeakMemoryMegabytes() {
      child.send('report');
      const [kilobytes] = await once(child, 'message');
      return kilobytes / 1024;
    },
    async close() {
      await stopProcess('SIGKILL');
      await inbox.close();
      await rm(filesDirectory, {recursive: true});
    },
  };
}
