// PLACEHOLDER
import type {ZipArchiver} from '../../../src/platform/ZipArchiver';

export function createBrowserZipArchiver(): ZipArchiver {
  return {} as ZipArchiver;
}
