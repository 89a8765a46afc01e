import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';

const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs drops the scheme of a URI, but does not decode it. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export async function deletePathIfExists(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Passes `runTask` an unused path, and deletes whatever it leaves there. */
export async function runWithTemporaryPath<Result>(
  runTask: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = `${CachesDirectoryPath}/${createUuid()}.partial`;
  try {
    return await runTask(temporaryPath);
  } finally {
    await deletePathIfExists(temporaryPath);
  }
}

/** Creates missing parent directories. iOS refuses to move onto an existing file. */
export async function replaceFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  await mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  await deletePathIfExists(destinationPath);
  await moveFile(sourcePath, destinationPath);
}
