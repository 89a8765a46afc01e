import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../theme/ThemeContext';

interface VerticalFadeProps {
  color: string;
  stops: [offset: number, opacity: number][];
}

function VerticalFade({color, stops}: VerticalFadeProps): ReactElement {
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
            {stops.map(([offset, opacity]) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

interface ScrimProps {
  /** The fraction of the height at which the fade begins. */
  start?: number;
  maxOpacity?: number;
}

/** Fades the lower part of its parent into the theme's background. */
export function Scrim({
  start = 0.25,
  maxOpacity = 1,
}: ScrimProps): ReactElement {
  const {colors} = useTheme();
  return (
    <VerticalFade
      color={colors.background}
      stops={[
        [start, 0],
        [start + (1 - start) * 0.55, maxOpacity * 0.78],
        [1, maxOpacity],
      ]}
    />
  );
}

/** Keeps a light status bar readable over bright artwork at the top of the screen. */
export function StatusBarScrim(): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.statusBar, {height: insets.top * 2}]}>
      <VerticalFade
        color={colors.artworkShadow}
        stops={[
          [0, 0.7],
          [0.4, 0.45],
          [1, 0],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statusBar: {position: 'absolute', top: 0, left: 0, right: 0},
});
