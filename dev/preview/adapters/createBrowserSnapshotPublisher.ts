// PLACEHOLDER
import type {SnapshotPublisher} from '../../../src/platform/SnapshotPublisher';

export function createBrowserSnapshotPublisher(): SnapshotPublisher {
  return {} as SnapshotPublisher;
}
