// PLACEHOLDER
import type {FileTransfer} from '../FileTransfer';

export function createNativeFileTransfer(): FileTransfer {
  return {} as FileTransfer;
}
