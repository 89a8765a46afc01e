import {compact, uniq} from 'es-toolkit';

export function createFakeFileStorage() {
  /** The content of each file, by URI. */
  const files = new Map();
  let documentsUri = 'file:///documents';
  let temporaryFileCount = 0;
  let isDiskFull = false;

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`ENOENT: no file at uri ${uri}`);
    return files.get(uri);
  }

  /** `content` is text or bytes. */
  function writeFile(uri, content) {
    if (isDiskFull) throw new Error('ENOSPC (No space left on device)');
    files.set(uri, Buffer.from(content));
  }

  function listUrisBelow(directoryUri) {
    return [...files.keys()].filter(uri => uri.startsWith(`${directoryUri}/`));
  }

  return {
    getDocumentUri: relativePath => `${documentsUri}/${relativePath}`,
    getCacheUri: relativePath =>
      compact(['file:///cache', relativePath]).join('/'),
    fileExists: async uri => files.has(uri),
    getByteCount: async uri => readFile(uri).length,
    readBytes: async (uri, maxByteCount) =>
      new Uint8Array(readFile(uri).subarray(0, maxByteCount)),
    readText: async uri => readFile(uri).toString(),
    writeText: async (uri, text) => writeFile(uri, text),
    writeBase64: async (uri, base64) =>
      writeFile(uri, Buffer.from(base64, 'base64')),
    copyFile: async (sourceUri, destinationUri) =>
      writeFile(destinationUri, readFile(sourceUri)),
    listFileNames: async directoryUri =>
      uniq(
        listUrisBelow(directoryUri).map(
          uri => uri.slice(directoryUri.length + 1).split('/')[0],
        ),
      ),
    deletePath: async uri => {
      for (const fileUri of [uri, ...listUrisBelow(uri)]) files.delete(fileUri);
    },
    clearCache: async () => {
      for (const uri of ['file:///cache', 'file:///temporary'].flatMap(
        listUrisBelow,
      ))
        files.delete(uri);
    },

    readFile,
    writeFile,
    /** Returns a `PickedFile`. */
    addTemporaryFile(fileName, content) {
      temporaryFileCount += 1;
      const uri = `file:///temporary/${temporaryFileCount}`;
      writeFile(uri, content);
      return {uri, fileName, byteCount: readFile(uri).length};
    },
    fillDisk() {
      isDiskFull = true;
    },
    /** Does what iOS does to the app's container on an update. */
    moveDocumentsDirectory(newUri) {
      for (const uri of listUrisBelow(documentsUri)) {
        files.set(uri.replace(documentsUri, newUri), files.get(uri));
        files.delete(uri);
      }
      documentsUri = newUri;
    },
  };
}
