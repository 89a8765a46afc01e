import type {SnapshotPublisher} from '../SnapshotPublisher';
import {createAndroidSnapshotPublisher} from './androidWidget/createAndroidSnapshotPublisher';
import NativeSnapshotPublisher from './specs/NativeSnapshotPublisher';

export function createNativeSnapshotPublisher(): SnapshotPublisher {
  const iosModule = NativeSnapshotPublisher;
  if (!iosModule) return createAndroidSnapshotPublisher();
  return {
    publishSnapshot: snapshot =>
      iosModule.publishSnapshot(JSON.stringify(snapshot)),
    enableDeepLinks: () => iosModule.enableDeepLinks(),
  };
}
