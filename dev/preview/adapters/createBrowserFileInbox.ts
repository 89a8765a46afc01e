import type {FileInbox} from '../../../src/platform/FileInbox';
import {toPickedFile} from './pickBrowserFiles';

/** Receives the files that are dropped on the page. */
export function createBrowserFileInbox(): FileInbox {
  const files: File[] = [];
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    event.preventDefault();
    files.push(...(event.dataTransfer?.files ?? []));
  });
  return {
    takeFiles: () => Promise.all(files.splice(0).map(toPickedFile)),
    subscribe: listener => {
      window.addEventListener('drop', listener);
      return () => window.removeEventListener('drop', listener);
    },
  };
}
