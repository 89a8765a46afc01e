import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import {Touchable} from '../../../components/primitives/Touchable';
import {useTheme} from '../../../theme/ThemeContext';
import {ChartBar} from './ChartBar';

export const CHART_HEIGHT = 124;
/** The padding that `BarChart` keeps around its plot. */
const PLOT_INSET = {left: 10, right: 14, bottom: 12};

export type CountBar = {
  name: string;
  shortName: string;
  count: number;
  onPress: () => void;
};

interface CountChartProps {
  title: string;
  bars: CountBar[];
  busiestName: string | undefined;
  width: number;
}

/** A bar chart under one button for each bar, which is also its list for screen readers. */
export function CountChart({
  title,
  bars,
  busiestName,
  width,
}: CountChartProps): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const {colors} = useTheme();
  return (
    <View style={[styles.container, {width}]}>
      <View aria-hidden style={styles.chart}>
        <BarChart
          accessibilityLabel={title}
          data={bars}
          xKey="name"
          yKey="count"
          width={width + PLOT_INSET.left + PLOT_INSET.right}
          height={CHART_HEIGHT + PLOT_INSET.bottom}
          yDomain={{
            min: 0,
            max: Math.max(1, ...bars.map(bar => bar.count)),
            nice: false,
          }}
          formatYLabel={() => ''}
          barWidthRatio={0.86}
          showHorizontalGridLines={false}
          showXAxisLabels={false}
          showYAxisLabels={false}
          theme={{background: colors.card, plotBackground: colors.card}}
          renderBar={({bar}) => (
            <ChartBar bar={bar} isMaximum={bar.xValue === busiestName} />
          )}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.buttons]}>
        {bars.map(({name, count, onPress}) => (
          <Touchable
            key={name}
            aria-label={t('bar', {name, count})}
            disabled={count === 0}
            onPress={onPress}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  chart: {marginLeft: -PLOT_INSET.left},
  buttons: {flexDirection: 'row'},
  button: {flex: 1},
});
