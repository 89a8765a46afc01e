import {BEST_SPEED, unzip, zip} from 'react-native-zip-archive';
import type {ZipArchiver} from '../ZipArchiver';
import {convertUriToPath} from './nativeFiles';

export function createNativeZipArchiver(): ZipArchiver {
  return {
    zipDirectory: async (directoryUri, zipUri) => {
      // Most bytes are photos, which are compressed already.
      await zip(
        convertUriToPath(directoryUri),
        convertUriToPath(zipUri),
        BEST_SPEED,
      );
    },
    unzipFile: async (zipUri, directoryUri) => {
      await unzip(convertUriToPath(zipUri), convertUriToPath(directoryUri));
    },
  };
}
