import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {createTemporaryDatabase, dropDatabase} from '../../../dev/postgres';
import {createViteConfig} from '../../../dev/preview/createViteConfig';
import {startDevApi} from '../../../dev/startDevApi';
import {findFreePort} from '../../server/findFreePort';

/** Starts the API on a new database, and serves a production build of the preview. */
export default async function startStack() {
  const databaseUrl = await createTemporaryDatabase();
  const filesDirectory = await mkdtemp(
    path.join(os.tmpdir(), 'stublight-files-'),
  );
  const api = await startDevApi({
    port: await findFreePort(),
    databaseUrl,
    filesDirectory,
  });

  const vite = await import('vite');
  const previewPort = await findFreePort();
  const viteConfig = createViteConfig(api, previewPort, 'production');
  await vite.build(viteConfig);
  const preview = await vite.preview(viteConfig);

  process.env.E2E_STACK = JSON.stringify({
    url: api.url,
    fakeUrls: api.fakeUrls,
    databaseUrl,
    filesDirectory,
    previewUrl: `http://127.0.0.1:${previewPort}`,
  });

  return async () => {
    await preview.close();
    await api.close();
    await dropDatabase(databaseUrl);
    await rm(filesDirectory, {recursive: true});
  };
}
