import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  setScanModeEnabled(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDisplay');
