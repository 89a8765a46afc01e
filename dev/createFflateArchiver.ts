import {unzipSync, zipSync, type Zippable} from 'fflate';
import type {FileStorage} from '../src/platform/FileStorage';
import type {ZipArchiver} from '../src/platform/ZipArchiver';

/** Zips in memory, for the preview and for tests. */
export function createFflateArchiver(
  fileStorage: FileStorage,
  writeBytes: (uri: string, bytes: Uint8Array) => Promise<void> | void,
): ZipArchiver {
  async function readDirectory(directoryUri: string): Promise<Zippable> {
    const entries: Zippable = {};
    for (const name of await fileStorage.listFileNames(directoryUri)) {
      const uri = `${directoryUri}/${name}`;
      entries[name] = (await fileStorage.fileExists(uri))
        ? await fileStorage.readBytes(uri)
        : await readDirectory(uri);
    }
    return entries;
  }

  return {
    zipDirectory: async (directoryUri, zipUri) =>
      writeBytes(zipUri, zipSync(await readDirectory(directoryUri))),
    unzipFile: async (zipUri, directoryUri) => {
      const entries = unzipSync(await fileStorage.readBytes(zipUri));
      for (const [path, bytes] of Object.entries(entries)) {
        if (path.split('/').includes('..'))
          throw new Error(`Entry path "${path}" leaves the directory`);
        if (!path.endsWith('/'))
          await writeBytes(`${directoryUri}/${path}`, bytes);
      }
    },
  };
}
