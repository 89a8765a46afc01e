import type {ViewStyle} from 'react-native';
import {TONES, type Tone} from '../../theme/colors';
import {useTheme} from '../../theme/ThemeContext';

export function useToneStyle(tone: Tone): ViewStyle {
  const {colors} = useTheme();
  return {
    backgroundColor: colors[TONES[tone].fill],
    borderColor: colors[TONES[tone].border],
  };
}
