import type {Display} from '../Display';
import NativeDisplay from './specs/NativeDisplay';

export function createNativeDisplay(): Display {
  return {
    setScanModeEnabled: isEnabled =>
      NativeDisplay.setScanModeEnabled(isEnabled),
  };
}
