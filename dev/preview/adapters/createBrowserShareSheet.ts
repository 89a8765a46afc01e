import type {ShareSheet} from '../../../src/platform/ShareSheet';
import {readBlob} from './browserFiles';
import {downloadBlob} from './downloadBlob';

/** Downloads the file, and keeps the message in `localStorage.lastSharedMessage`. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    shareContent: async ({message = '', file}) => {
      localStorage.setItem('lastSharedMessage', message);
      downloadBlob(
        new Blob([file ? await readBlob(file.uri) : message], {
          type: file?.mime ?? 'text/plain',
        }),
        file?.fileName ?? 'message.txt',
      );
    },
  };
}
