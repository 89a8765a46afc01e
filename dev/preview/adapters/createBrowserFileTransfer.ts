import type {FileTransfer} from '../../../src/platform/FileTransfer';
import {createFetchFileTransfer} from '../../createFetchFileTransfer';
import {readBlob, writeBlob} from './browserFiles';

export function createBrowserFileTransfer(): FileTransfer {
  return createFetchFileTransfer({readBlob, writeBlob});
}
