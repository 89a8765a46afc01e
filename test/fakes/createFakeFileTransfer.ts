import {createFetchFileTransfer} from '../../dev/createFetchFileTransfer';

/** Transfers the files of a fake `fileStorage` through the global `fetch`. */
export function createFakeFileTransfer(fileStorage) {
  return createFetchFileTransfer({
    readBlob: async uri => new Blob([fileStorage.readFile(uri)]),
    writeBlob: async (uri, blob) =>
      fileStorage.writeFile(uri, await blob.arrayBuffer()),
  });
}
