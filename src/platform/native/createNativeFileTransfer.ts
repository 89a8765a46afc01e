import {downloadFile} from '@dr.pogodin/react-native-fs';
import {millisecondsInDay} from 'date-fns/constants';
import {mapKeys} from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import type {FileRequest, FileResponse, FileTransfer} from '../FileTransfer';
import {
  convertUriToPath,
  replaceFile,
  runWithTemporaryPath,
} from './nativeFiles';

/** The longest time without data, so a slow connection can still finish a large file. */
const IDLE_TIMEOUT_MS = 60_000;

/** The case of a header's name differs by platform and HTTP version. */
function toFileResponse(
  status: number,
  headers: Record<string, string> = {},
): FileResponse {
  const lowerCaseHeaders = mapKeys(headers, (_, name) => name.toLowerCase());
  return {status, retryAfter: lowerCaseHeaders['retry-after'] ?? null};
}

function downloadToPath(
  {url, headers}: FileRequest,
  path: string,
): Promise<FileResponse> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // iOS applies it to the total time of every download, by default one hour.
      backgroundTimeout: millisecondsInDay,
      // When iOS could resume an interrupted download, `promise` never settles.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(
      ({statusCode, headers}) => resolve(toFileResponse(statusCode, headers)),
      reject,
    );
  });
}

export function createNativeFileTransfer(): FileTransfer {
  return {
    uploadFile: async ({method, url, headers, fileUri, signal}) => {
      if (signal?.aborted) throw new Error('signal is aborted');
      const upload = BlobUtil.config({timeout: IDLE_TIMEOUT_MS}).fetch(
        method,
        url,
        headers,
        BlobUtil.wrap(convertUriToPath(fileUri)),
      );
      signal?.addEventListener('abort', () => upload.cancel());
      const response = await upload;
      const info = response.info();
      return {
        ...toFileResponse(info.status, info.headers),
        bodyText: await response.text(),
      };
    },
    downloadFile: request =>
      runWithTemporaryPath(async temporaryPath => {
        const response = await downloadToPath(request, temporaryPath);
        if (response.status === 200)
          await replaceFile(temporaryPath, convertUriToPath(request.fileUri));
        return response;
      }),
  };
}
