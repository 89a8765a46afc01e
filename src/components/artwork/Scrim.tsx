import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../theme/ThemeContext';

/** Fades the lower part of its parent into the theme's background. */
export function Scrim({maxOpacity = 1}: {maxOpacity?: number}): ReactElement {
  const {colors} = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.18" stopColor={colors.background} stopOpacity={0} />
            <Stop
              offset="0.62"
              stopColor={colors.background}
              stopOpacity={maxOpacity * 0.7}
            />
            <Stop
              offset="1"
              stopColor={colors.background}
              stopOpacity={maxOpacity}
            />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
