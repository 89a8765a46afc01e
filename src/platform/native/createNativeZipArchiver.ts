// PLACEHOLDER
import type {ZipArchiver} from '../ZipArchiver';

export function createNativeZipArchiver(): ZipArchiver {
  return {} as ZipArchiver;
}
