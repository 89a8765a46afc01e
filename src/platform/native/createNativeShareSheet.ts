import Share from 'react-native-share';
import type {ShareContent, ShareSheet} from '../ShareSheet';
import {createNativeFileStorage} from './createNativeFileStorage';

const SHARED_DIRECTORY = 'shared';
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|]/g;
/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 60;

/** Android shares only from the cache directory, and recipients see the file's name on disk. */
async function copyForSharing({
  uri,
  fileName,
}: NonNullable<ShareContent['file']>): Promise<string> {
  const fileStorage = createNativeFileStorage();
  const safeFileName = [...fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-')]
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('');
  const copyUri = fileStorage.getCacheUri(
    `${SHARED_DIRECTORY}/${safeFileName}`,
  );
  await fileStorage.deletePath(fileStorage.getCacheUri(SHARED_DIRECTORY));
  await fileStorage.copyFile(uri, copyUri);
  return copyUri;
}

export function createNativeShareSheet(): ShareSheet {
  return {
    shareContent: async ({message, file}) => {
      await Share.open({
        ...(message !== undefined && {message}),
        ...(file && {url: await copyForSharing(file), type: file.mime}),
        failOnCancel: false,
      });
    },
  };
}
