// PLACEHOLDER
import type {FileStorage} from '../../../src/platform/FileStorage';

export function createBrowserFileStorage(): FileStorage {
  return {} as FileStorage;
}
