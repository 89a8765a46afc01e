import type {ZipArchiver} from '../../../src/platform/ZipArchiver';
import {createFflateArchiver} from '../../createFflateArchiver';
import {writeBlob} from './browserFiles';
import {createBrowserFileStorage} from './createBrowserFileStorage';

export function createBrowserZipArchiver(): ZipArchiver {
  return createFflateArchiver(createBrowserFileStorage(), (uri, bytes) =>
    writeBlob(uri, new Blob([bytes.slice()])),
  );
}
