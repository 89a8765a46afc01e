import {Appearance} from 'react-native';
import type {Display} from '../Display';
import NativeDisplay from './specs/NativeDisplay';

export function createNativeDisplay(): Display {
  return {
    setScanModeEnabled: isEnabled =>
      NativeDisplay.setScanModeEnabled(isEnabled),
    setColorScheme: colorScheme =>
      Appearance.setColorScheme(
        colorScheme === 'system' ? 'unspecified' : colorScheme,
      ),
  };
}
