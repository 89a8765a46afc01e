import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../primitives/AppText';

interface BreakdownBarProps {
  segments: {label: string; color: ColorName; count: number}[];
}

/** A bar that is divided in proportion to the counts, above its legend. */
export function BreakdownBar({segments}: BreakdownBarProps): ReactElement {
  const {colors} = useTheme();
  const visibleSegments = segments.filter(({count}) => count > 0);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {visibleSegments.map(({color, count}) => (
          <View
            key={color}
            style={[
              styles.dot,
              {flexGrow: count, backgroundColor: colors[color]},
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {visibleSegments.map(({label, color}) => (
          <View key={color} style={styles.legendItem}>
            <View style={[styles.dot, {backgroundColor: colors[color]}]} />
            <AppText variant="caption" color="textSubtle">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 10},
  bar: {flexDirection: 'row', gap: 3},
  dot: {width: 9, height: 9, borderRadius: RADII.round},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
