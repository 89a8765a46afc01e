import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import {Touchable} from '../../../components/primitives/Touchable';
import {ChartBar} from './ChartBar';

export const CHART_HEIGHT = 124;
/** The padding that `BarChart` keeps around its plot. */
const PLOT_INSET = {left: 10, right: 14, bottom: 12};

const MIN_BUTTON_WIDTH = 24;
const LABEL_CHARACTER_WIDTH = 7;

export type CountBar = {
  name: string;
  shortName: string;
  count: number;
  /** Replaces "May: 3 shows" for a screen reader. */
  label?: string;
  onPress: () => void;
};

interface CountChartProps {
  title: string;
  bars: CountBar[];
  busiestName: string | undefined;
  width: number;
  onOpenList: (() => void) | undefined;
}

/** A bar chart under one button for each bar, which is also its list for screen readers. */
export function CountChart({
  title,
  bars,
  busiestName,
  width,
  onOpenList,
}: CountChartProps): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const barWidth = width / bars.length;
  const maxCount = Math.max(1, ...bars.map(bar => bar.count));
  const maxNameLength = Math.max(...bars.map(bar => bar.shortName.length));
  const nameStep = Math.ceil(
    ((maxNameLength + 1) * LABEL_CHARACTER_WIDTH) / barWidth,
  );
  const labelledNames = bars
    .filter((_bar, index) => (bars.length - 1 - index) % nameStep === 0)
    .map(bar => bar.name);
  const hasRoomForCounts =
    barWidth > String(maxCount).length * LABEL_CHARACTER_WIDTH;

  return (
    <View style={{width, height: CHART_HEIGHT}}>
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
            max: maxCount,
            nice: false,
          }}
          formatYLabel={() => ''}
          barWidthRatio={0.86}
          showHorizontalGridLines={false}
          showXAxisLabels={false}
          showYAxisLabels={false}
          theme={{background: 'transparent', plotBackground: 'transparent'}}
          renderBar={({bar}) => (
            <ChartBar
              bar={bar}
              isMaximum={bar.xValue === busiestName}
              isCountShown={hasRoomForCounts || bar.xValue === busiestName}
              isNameShown={labelledNames.includes(String(bar.xValue))}
            />
          )}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.buttons]}>
        {onOpenList && barWidth < MIN_BUTTON_WIDTH ? (
          <Touchable
            aria-label={t('openList', {title})}
            onPress={onOpenList}
            style={styles.button}
          />
        ) : (
          bars.map(({name, count, label, onPress}) => (
            <Touchable
              key={name}
              aria-label={label ?? t('bar', {name, count})}
              disabled={count === 0}
              onPress={onPress}
              style={styles.button}
            />
          ))
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {marginLeft: -PLOT_INSET.left},
  buttons: {flexDirection: 'row'},
  button: {flex: 1},
});
