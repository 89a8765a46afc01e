import {downloadFile} from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import type {FileRequest, FileTransfer} from '../FileTransfer';
import {
  convertUriToPath,
  replaceFile,
  runWithTemporaryPath,
} from './nativeFiles';

/** The longest time without data, so a slow connection can still finish a large file. */
const IDLE_TIMEOUT_MS = 60_000;

/** Resolves with the HTTP status. */
function downloadToPath(
  {url, headers}: FileRequest,
  path: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // When iOS could resume an interrupted download, `promise` never settles.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(({statusCode}) => resolve(statusCode), reject);
  });
}

export function createNativeFileTransfer(): FileTransfer {
  return {
    uploadFile: async ({method, url, headers, fileUri}) => {
      const response = await BlobUtil.config({timeout: IDLE_TIMEOUT_MS}).fetch(
        method,
        url,
        headers,
        BlobUtil.wrap(convertUriToPath(fileUri)),
      );
      return {status: response.info().status, bodyText: await response.text()};
    },
    downloadFile: request =>
      runWithTemporaryPath(async temporaryPath => {
        const status = await downloadToPath(request, temporaryPath);
        if (status === 200)
          await replaceFile(temporaryPath, convertUriToPath(request.fileUri));
        return status;
      }),
  };
}
