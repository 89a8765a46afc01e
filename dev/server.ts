import {spawn} from 'node:child_process';
import path from 'node:path';
import {DEMO_EMAIL, seedDemoAccount} from './demo/seedDemoAccount';
import {DEV_API_PORT, METRO_PORT, PREVIEW_PORT} from './devPorts';
import {ensureDatabaseExists, getDevDatabaseUrl} from './postgres';
import {createViteConfig} from './preview/createViteConfig';
import {startDevApi} from './startDevApi';

function startMetro(): void {
  const metro = spawn(
    'react-native',
    [
      'start',
      '--host',
      '127.0.0.1',
      '--port',
      String(METRO_PORT),
      '--no-interactive',
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      shell: process.platform === 'win32',
    },
  );
  process.on('exit', () => metro.kill());
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await ensureDatabaseExists(databaseUrl);
  const api = await startDevApi({
    port: DEV_API_PORT,
    hasFixedFakePorts: true,
    databaseUrl,
    filesDirectory: path.join(__dirname, '../.data/files'),
    onMail: ({recipient, subject}) =>
      console.log(`Mail to ${recipient}: ${subject}`),
  });
  await seedDemoAccount(api);

  const {createServer} = await import('vite');
  const preview = await createServer(
    createViteConfig(api, PREVIEW_PORT, 'development'),
  );
  await preview.listen();
  startMetro();

  console.log(`
Stublight is running.
  Preview  ${preview.resolvedUrls?.local[0]}
  Inbox    ${api.fakeUrls.inbox}
  Store    ${api.fakeUrls.store}
  API      ${api.url}
  Metro    http://127.0.0.1:${METRO_PORT}
Sign in as ${DEMO_EMAIL} for a full diary, or with any other address for an empty one.
The code appears here and in the inbox.`);
}

process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
