import {
  DocumentDirectoryPath,
  exists,
  readDir,
} from '@dr.pogodin/react-native-fs';
import {limitAsync} from 'es-toolkit';
import {AppState, Linking} from 'react-native';
import {v4 as createUuid} from 'uuid';
import type {FileInbox} from '../FileInbox';
import type {PickedFile} from '../PickedFile';
import {createNativeFileStorage} from './createNativeFileStorage';
import {convertUriToPath, replaceFile} from './nativeFiles';

/** iOS copies an opened document here, and `ShareActivity` does so on Android. */
const INBOX_DIRECTORY = `${DocumentDirectoryPath}/Inbox`;

async function moveFilesToCache(): Promise<PickedFile[]> {
  if (!(await exists(INBOX_DIRECTORY))) return [];
  const entries = await readDir(INBOX_DIRECTORY);
  return Promise.all(
    entries
      .filter(entry => entry.isFile())
      .map(async ({name, path, size}) => {
        // iOS's image loader needs the extension.
        const uri = createNativeFileStorage().getCacheUri(
          `${createUuid()}/${name}`,
        );
        await replaceFile(path, convertUriToPath(uri));
        return {uri, fileName: name, byteCount: size};
      }),
  );
}

export function createNativeFileInbox(): FileInbox {
  return {
    takeFiles: limitAsync(moveFilesToCache, 1),
    subscribe: listener => {
      const subscriptions = [
        AppState.addEventListener(
          'change',
          state => state === 'active' && listener(),
        ),
        // On an iPad, the app can stay active while another app hands it a file.
        Linking.addEventListener('url', listener),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
