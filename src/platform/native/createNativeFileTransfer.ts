import {downloadFile} from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import type {FileTransfer} from '../FileTransfer';
import {
  convertUriToPath,
  replaceFile,
  runWithTemporaryPath,
} from './nativeFiles';

/** The longest time without data, so a slow connection can still finish a large file. */
const IDLE_TIMEOUT_MS = 60_000;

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
    downloadFile: ({url, headers, fileUri}) =>
      runWithTemporaryPath(async temporaryPath => {
        const {statusCode} = await downloadFile({
          fromUrl: url,
          toFile: temporaryPath,
          headers,
          cacheable: false,
          connectionTimeout: IDLE_TIMEOUT_MS,
          readTimeout: IDLE_TIMEOUT_MS,
        }).promise;
        if (statusCode === 200)
          await replaceFile(temporaryPath, convertUriToPath(fileUri));
        return statusCode;
      }),
  };
}
