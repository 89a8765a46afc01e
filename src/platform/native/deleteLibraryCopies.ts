import {
  CachesDirectoryPath,
  exists,
  ExternalCachesDirectoryPath,
  readdir,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {compact, uniq} from 'es-toolkit';
import {deletePathIfExists} from './nativeFiles';

const COPY_NAME_PATTERNS = [
  // The image picker, the document picker and the resizer name each copy with a UUID.
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i,
  // iOS imports a picked document into "<bundle id>-Inbox".
  /-Inbox$/,
  // react-native-view-shot
  /^ReactNative($|-snapshot)/,
];

/** Deletes libraries' copies of the user's files. Open caches and crash reports lie beside them. */
export async function deleteLibraryCopies(): Promise<void> {
  const directories = uniq(
    compact([
      CachesDirectoryPath,
      ExternalCachesDirectoryPath,
      TemporaryDirectoryPath,
    ]),
  );
  for (const directory of directories) {
    if (!(await exists(directory))) continue;
    for (const name of await readdir(directory)) {
      if (COPY_NAME_PATTERNS.some(pattern => pattern.test(name)))
        await deletePathIfExists(`${directory}/${name}`);
    }
  }
}
