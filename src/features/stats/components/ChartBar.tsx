import {useEffect, type ReactElement} from 'react';
import type {BarChartRenderBarProps} from 'react-native-chart-kit/v2';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {G, Rect, Text as SvgText} from 'react-native-svg';
import {MOTION_DURATION_MS} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';
import {FONTS} from '../../../theme/typography';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const MIN_HEIGHT = 4;
const MAX_RADIUS = 7;

interface ChartBarProps {
  bar: BarChartRenderBarProps<{shortName: string}>['bar'];
  isMaximum: boolean;
  isCountShown: boolean;
  isNameShown: boolean;
}

export function ChartBar({
  bar,
  isMaximum,
  isCountShown,
  isNameShown,
}: ChartBarProps): ReactElement {
  const {colors} = useTheme();
  const {x, width, baselineY, value} = bar;
  const targetHeight = Math.max(MIN_HEIGHT, bar.height);
  const height = useSharedValue(MIN_HEIGHT);
  const animatedProps = useAnimatedProps(() => ({
    y: baselineY - height.get(),
    height: height.get(),
  }));
  useEffect(
    () => height.set(withTiming(targetHeight, {duration: MOTION_DURATION_MS})),
    [height, targetHeight],
  );

  const fill = isMaximum ? colors.emphasisFill : colors.accent;
  const labelProps = {
    x: x + width / 2,
    textAnchor: 'middle',
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    fill: colors.textSubtle,
  } as const;
  return (
    <G>
      <AnimatedRect
        x={x}
        width={width}
        rx={Math.min(MAX_RADIUS, targetHeight / 2)}
        fill={value === 0 ? colors.outline : fill}
        animatedProps={animatedProps}
      />
      {isCountShown && value > 0 && (
        <SvgText {...labelProps} y={baselineY - targetHeight - 6}>
          {value}
        </SvgText>
      )}
      {isNameShown && (
        <SvgText {...labelProps} y={baselineY + 18}>
          {bar.raw?.shortName}
        </SvgText>
      )}
    </G>
  );
}
