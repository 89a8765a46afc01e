import {useWindowDimensions} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.25;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
