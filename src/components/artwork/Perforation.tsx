import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Line, Svg} from 'react-native-svg';
import {useTheme} from '../../theme/ThemeContext';

interface PerforationProps {
  /** Replaces the theme's outline colour. */
  lineColor?: string;
  notchSize?: number;
  /** For a parent that lays out a row. */
  isVertical?: boolean;
}

/** A dashed line between two notches in the background colour. It takes no space, and its parent clips it. */
export function Perforation({
  lineColor,
  notchSize = 24,
  isVertical,
}: PerforationProps): ReactElement {
  const {colors, isHighContrast} = useTheme();
  const inset = -notchSize / 2;
  const lineWidth = notchSize / 12;
  const notchStyle = {
    position: 'absolute',
    width: notchSize,
    height: notchSize,
    borderRadius: notchSize / 2,
    borderWidth: isHighContrast ? 1 : 0,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  } as const;
  return (
    <View aria-hidden style={styles.perforation}>
      <Svg
        {...(isVertical
          ? {width: 2, height: '100%'}
          : {width: '100%', height: 2})}
        style={styles.line}>
        <Line
          x1="1"
          y1="1"
          x2={isVertical ? '1' : '100%'}
          y2={isVertical ? '100%' : '1'}
          stroke={lineColor ?? colors.outline}
          strokeWidth={lineWidth}
          strokeDasharray={[3 * lineWidth, 2.5 * lineWidth]}
        />
      </Svg>
      <View style={[notchStyle, {top: inset, left: inset}]} />
      <View style={[notchStyle, {bottom: inset, right: inset}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  perforation: {zIndex: 1},
  line: {position: 'absolute', top: -1, left: -1},
});
