// PLACEHOLDER
import type {FileTransfer} from '../../../src/platform/FileTransfer';

export function createBrowserFileTransfer(): FileTransfer {
  return {} as FileTransfer;
}
