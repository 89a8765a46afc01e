import type {FileCheck} from '../database/replication/rescuePurgedConcerts';
import {usePlatform} from '../platform/PlatformContext';
import {createFileCheck} from './attachmentPaths';

export function useFileCheck(): FileCheck {
  return createFileCheck(usePlatform().fileStorage);
}
