import {createFflateArchiver} from '../../dev/createFflateArchiver';

/** Reads and writes real zip files in the fake `fileStorage`. */
export function createFakeZipArchiver(fileStorage) {
  return createFflateArchiver(fileStorage, (uri, bytes) =>
    fileStorage.writeFile(uri, bytes),
  );
}
