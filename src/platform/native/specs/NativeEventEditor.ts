import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** `eventJson` is a `CalendarEvent`. Resolves with whether the editor opened. */
  openEditor(eventJson: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeEventEditor');
