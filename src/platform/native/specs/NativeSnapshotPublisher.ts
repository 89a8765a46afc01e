import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Stores the snapshot in the App Group, and refreshes the widgets, the watch and Siri's phrases. */
  publishSnapshot(snapshotJson: string): Promise<void>;
  enableDeepLinks(): void;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeSnapshotPublisher');
