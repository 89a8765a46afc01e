import {fromBase64} from '@exodus/bytes/base64.js';
import {uniq} from 'es-toolkit';
import type {FileStorage} from '../../../src/platform/FileStorage';
import {getFileUri, openFileCache, readBlob, writeBlob} from './browserFiles';

async function listUrisBelow(directoryUri: string): Promise<string[]> {
  const cache = await openFileCache();
  const requests = await cache.keys();
  return requests
    .map(request => request.url)
    .filter(uri => uri.startsWith(`${directoryUri}/`));
}

async function deletePath(uri: string): Promise<void> {
  const cache = await openFileCache();
  const fileUris = [uri, ...(await listUrisBelow(uri))];
  await Promise.all(fileUris.map(fileUri => cache.delete(fileUri)));
}

export function createBrowserFileStorage(): FileStorage {
  return {
    getDocumentUri: relativePath => getFileUri(`documents/${relativePath}`),
    getCacheUri: relativePath => getFileUri(`cache/${relativePath}`),
    fileExists: async uri => {
      const cache = await openFileCache();
      return (await cache.match(uri)) !== undefined;
    },
    getByteCount: async uri => (await readBlob(uri)).size,
    readBytes: async (uri, maxByteCount) => {
      const blob = await readBlob(uri);
      return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
    },
    readText: async uri => (await readBlob(uri)).text(),
    writeText: (uri, text) => writeBlob(uri, new Blob([text])),
    writeBase64: (uri, base64) =>
      writeBlob(uri, new Blob([fromBase64(base64)])),
    copyFile: async (sourceUri, destinationUri) =>
      writeBlob(destinationUri, await readBlob(sourceUri)),
    listFileNames: async directoryUri => {
      const uris = await listUrisBelow(directoryUri);
      const encodedNames = uris.map(uri =>
        uri.slice(directoryUri.length + 1).replace(/\/.*/, ''),
      );
      return uniq(encodedNames).map(decodeURIComponent);
    },
    deletePath,
    clearCache: () => deletePath(getFileUri('cache')),
  };
}
