import {noop} from 'es-toolkit';
import type {SnapshotPublisher} from '../../../src/platform/SnapshotPublisher';

export function createBrowserSnapshotPublisher(): SnapshotPublisher {
  return {
    publishSnapshot: async snapshot =>
      localStorage.setItem('diarySnapshot', JSON.stringify(snapshot)),
    enableDeepLinks: noop,
  };
}
