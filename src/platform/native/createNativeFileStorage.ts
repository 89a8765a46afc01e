// PLACEHOLDER
import type {FileStorage} from '../FileStorage';

export function createNativeFileStorage(): FileStorage {
  return {} as FileStorage;
}
