import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /**
   * `attributesJson` decodes to `CountdownAttributes`. Starts nothing when Live
   * Activities are off, or before iOS 26 when `activityStartAt` is ahead.
   */
  requestActivity(attributesJson: string): Promise<void>;
  endActivity(notificationId: string): Promise<void>;
  listNotificationIds(): Promise<string[]>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeLiveActivities');
