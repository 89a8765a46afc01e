import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../theme/ThemeContext';

/** Eased, since a linear fade shows its edge on flat colour. */
const FADE_STOPS = [
  {progress: 0, opacity: 0},
  {progress: 0.1, opacity: 0.04},
  {progress: 0.2, opacity: 0.17},
  {progress: 0.45, opacity: 0.7},
  {progress: 0.55, opacity: 0.83},
  {progress: 0.7, opacity: 0.93},
  {progress: 1, opacity: 1},
];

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
export function Scrim({start = 0, maxOpacity = 1}: ScrimProps): ReactElement {
  const {colors} = useTheme();
  return (
    <VerticalFade
      color={colors.background}
      stops={FADE_STOPS.map(({progress, opacity}) => [
        start + (1 - start) * progress,
        maxOpacity * opacity,
      ])}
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
          [0, 0.62],
          [0.35, 0.48],
          [0.7, 0.13],
          [0.85, 0.03],
          [1, 0],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statusBar: {position: 'absolute', top: 0, left: 0, right: 0},
});
