import {useWindowDimensions} from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 330;

/** True when a small screen or large text leaves no room for text side by side. */
export function useIsNarrowLayout(minWidth = MIN_SIDE_BY_SIDE_WIDTH): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
