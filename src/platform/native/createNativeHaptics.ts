import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../Haptics';

export function createNativeHaptics(): Haptics {
  return {
    playSelection: () => trigger('impactLight'),
    playSuccess: () => trigger('notificationSuccess'),
  };
}
