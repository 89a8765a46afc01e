import type {ShareSheet} from '../../../src/platform/ShareSheet';
import {readBlob} from './browserFiles';

/** Downloads the file, and keeps the message in `localStorage.lastSharedMessage`. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    shareContent: async ({message = '', file}) => {
      localStorage.setItem('lastSharedMessage', message);
      const link = document.createElement('a');
      link.download = file?.fileName ?? 'message.txt';
      link.href = URL.createObjectURL(
        new Blob([file ? await readBlob(file.uri) : message], {
          type: file?.mime ?? 'text/plain',
        }),
      );
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
