import {range} from 'es-toolkit';
import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {Card} from '../primitives/Card';

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock`s, and tells the screen reader that content is loading. */
export function Skeleton({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(
    () =>
      opacity.set(
        withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true),
      ),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width,
  borderRadius = RADII.thumbnail,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, {height, width, borderRadius}]} />;
}

/** Rows in the shape of a `ConcertRow`, below any children. */
export function ListSkeleton({
  rowCount = 5,
  children,
}: PropsWithChildren<{rowCount?: number}>): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {children}
      {range(rowCount).map(index => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={56} height={56} />
          <View style={styles.lines}>
            <SkeletonBlock width="64%" height={14} />
            <SkeletonBlock width="40%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: {gap: 10},
  block: {backgroundColor: colors.outline, opacity: 0.6},
  row: {flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12},
  lines: {flex: 1, gap: 10},
}));
