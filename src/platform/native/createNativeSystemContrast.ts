import {AccessibilityInfo, Platform} from 'react-native';
import type {SystemContrast} from '../SystemContrast';

export function createNativeSystemContrast(): SystemContrast {
  const isIos = Platform.OS === 'ios';
  return {
    subscribe(listener): () => void {
      const currentValue = isIos
        ? AccessibilityInfo.isDarkerSystemColorsEnabled()
        : AccessibilityInfo.isHighTextContrastEnabled();
      currentValue.then(listener);
      const subscription = AccessibilityInfo.addEventListener(
        isIos ? 'darkerSystemColorsChanged' : 'highTextContrastChanged',
        listener,
      );
      return () => subscription.remove();
    },
  };
}
