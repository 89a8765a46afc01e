import {noop} from 'es-toolkit';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import {EMPTY_SNAPSHOT} from '@stublight/domain/widgets/diarySnapshot';
import {deviceStorage} from '../keyValueStorage';
import type {SnapshotPublisher} from '../SnapshotPublisher';
import type {AndroidWidgetRenderer} from '../SystemPresentation';

/** The class name of the widget's provider in the Android project. */
const WIDGET_NAME = 'NextConcertWidget';
const SNAPSHOT_KEY = 'diarySnapshot';

/** Also registers the headless task that redraws the widget while the app is closed. */
export function createAndroidSnapshotPublisher(
  renderSnapshot: AndroidWidgetRenderer,
): SnapshotPublisher {
  async function renderWidget({
    height,
  }: WidgetInfo): Promise<WidgetRepresentation> {
    const snapshotJson = await deviceStorage.getItem(SNAPSHOT_KEY);
    const snapshot =
      snapshotJson === null ? EMPTY_SNAPSHOT : JSON.parse(snapshotJson);
    return renderSnapshot(snapshot, height);
  }

  registerWidgetTaskHandler(async task =>
    task.renderWidget(await renderWidget(task.widgetInfo)),
  );
  return {
    async publishSnapshot(snapshot): Promise<void> {
      await deviceStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({widgetName: WIDGET_NAME, renderWidget});
    },
    // Android reports the launching link through `Linking.getInitialURL`.
    enableDeepLinks: noop,
  };
}
