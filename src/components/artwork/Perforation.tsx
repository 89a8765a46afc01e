import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Line, Svg} from 'react-native-svg';
import {useTheme} from '../../theme/ThemeContext';

interface PerforationProps {
  /** Replaces the theme's outline colour. */
  lineColor?: string;
  notchSize?: number;
}

/** A dashed line between two notches in the background colour. It has no height, and its parent clips it. */
export function Perforation({
  lineColor,
  notchSize = 24,
}: PerforationProps): ReactElement {
  const {colors, isHighContrast} = useTheme();
  const lineWidth = notchSize / 12;
  const notchStyle = {
    position: 'absolute',
    top: -notchSize / 2,
    width: notchSize,
    height: notchSize,
    borderRadius: notchSize / 2,
    borderWidth: isHighContrast ? 1 : 0,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  } as const;
  return (
    <View aria-hidden style={styles.perforation}>
      <Svg width="100%" height={2} style={styles.line}>
        <Line
          x1="0"
          y1="1"
          x2="100%"
          y2="1"
          stroke={lineColor ?? colors.outline}
          strokeWidth={lineWidth}
          strokeDasharray={[3 * lineWidth, 2.5 * lineWidth]}
        />
      </Svg>
      <View style={[notchStyle, {left: -notchSize / 2}]} />
      <View style={[notchStyle, {right: -notchSize / 2}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  perforation: {zIndex: 1},
  line: {position: 'absolute', top: -1},
});
