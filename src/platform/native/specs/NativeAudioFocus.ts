import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Stops other apps' audio. Resolves with false if the system refuses, as during a call. */
  requestFocus(): Promise<boolean>;
  /** A call or another app has taken the audio, or the headphones were disconnected. */
  readonly onFocusLost: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioFocus');
