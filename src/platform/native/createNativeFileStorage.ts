import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  read,
  readdir,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import type {FileStorage} from '../FileStorage';
import {deleteLibraryCopies} from './deleteLibraryCopies';
import {
  convertPathToUri,
  convertUriToPath,
  deletePathIfExists,
  replaceFile,
  runWithTemporaryPath,
} from './nativeFiles';

const CACHE_DIRECTORY = `${CachesDirectoryPath}/stublight`;

/** A write that fails, as on a full disk, leaves the destination as it was. */
function writeAtomically(
  destinationUri: string,
  writeContent: (path: string) => Promise<void>,
): Promise<void> {
  return runWithTemporaryPath(async temporaryPath => {
    await writeContent(temporaryPath);
    await replaceFile(temporaryPath, convertUriToPath(destinationUri));
  });
}

export function createNativeFileStorage(): FileStorage {
  return {
    getDocumentUri: relativePath =>
      convertPathToUri(`${DocumentDirectoryPath}/${relativePath}`),
    getCacheUri: relativePath =>
      convertPathToUri(`${CACHE_DIRECTORY}/${relativePath}`),
    fileExists: uri => exists(convertUriToPath(uri)),
    getByteCount: async uri => (await stat(convertUriToPath(uri))).size,
    readBytes: async (uri, maxByteCount = Infinity) => {
      const path = convertUriToPath(uri);
      const {size} = await stat(path);
      // On Android `read` rejects for an empty file.
      return fromBase64(
        size <= maxByteCount
          ? await readFile(path, 'base64')
          : await read(path, maxByteCount, 0, 'base64'),
      );
    },
    readText: uri => readFile(convertUriToPath(uri), 'utf8'),
    writeText: (uri, text) =>
      writeAtomically(uri, path => writeFile(path, text, 'utf8')),
    writeBase64: (uri, base64) =>
      writeAtomically(uri, path => writeFile(path, base64, 'base64')),
    copyFile: (sourceUri, destinationUri) =>
      writeAtomically(destinationUri, path =>
        copyFile(convertUriToPath(sourceUri), path),
      ),
    listFileNames: async directoryUri => {
      const path = convertUriToPath(directoryUri);
      return (await exists(path)) ? readdir(path) : [];
    },
    deletePath: uri => deletePathIfExists(convertUriToPath(uri)),
    clearCache: async () => {
      await deletePathIfExists(CACHE_DIRECTORY);
      await deleteLibraryCopies();
    },
  };
}
