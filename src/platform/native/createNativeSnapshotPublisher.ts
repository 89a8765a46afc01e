import type {SnapshotPublisher} from '../SnapshotPublisher';
import type {AndroidWidgetRenderer} from '../SystemPresentation';
import {createAndroidSnapshotPublisher} from './createAndroidSnapshotPublisher';
import NativeSnapshotPublisher from './specs/NativeSnapshotPublisher';

export function createNativeSnapshotPublisher(
  renderAndroidWidget: AndroidWidgetRenderer,
): SnapshotPublisher {
  const iosModule = NativeSnapshotPublisher;
  if (!iosModule) return createAndroidSnapshotPublisher(renderAndroidWidget);
  return {
    publishSnapshot: snapshot =>
      iosModule.publishSnapshot(JSON.stringify(snapshot)),
    enableDeepLinks: () => iosModule.enableDeepLinks(),
  };
}
