import {compact, once} from 'es-toolkit';

const ROOT_DIRECTORY = 'device-files';

/** Resolves when public/deviceFilesWorker.js serves the cache's entries to this page. */
export const openFileCache = once(async (): Promise<Cache> => {
  const {serviceWorker} = navigator;
  if (serviceWorker.controller === null) {
    await serviceWorker.register('/deviceFilesWorker.js');
    const {active} = await serviceWorker.ready;
    await new Promise(resolve => {
      serviceWorker.addEventListener('controllerchange', resolve);
      active?.postMessage('claimClients');
    });
  }
  return caches.open(ROOT_DIRECTORY);
});

export function getFileUri(path: string): string {
  const encodedPath = compact(path.split('/'))
    .map(encodeURIComponent)
    .join('/');
  return `${location.origin}/${ROOT_DIRECTORY}/${encodedPath}`;
}

export async function readBlob(uri: string): Promise<Blob> {
  const cache = await openFileCache();
  const response = await cache.match(uri);
  if (response === undefined) throw new Error(`ENOENT: no file at uri ${uri}`);
  return response.blob();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const cache = await openFileCache();
  await cache.put(uri, new Response(blob));
}

/** Returns the URI of the new file. */
export async function writeTemporaryBlob(blob: Blob): Promise<string> {
  const uri = getFileUri(`cache/${crypto.randomUUID()}`);
  await writeBlob(uri, blob);
  return uri;
}
