// PLACEHOLDER
import type {SnapshotPublisher} from '../SnapshotPublisher';

export function createNativeSnapshotPublisher(): SnapshotPublisher {
  return {} as SnapshotPublisher;
}
