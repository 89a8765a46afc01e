import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {CHART_HEIGHT, CountChart, type CountBar} from './CountChart';
import {TitledCard} from './TitledCard';

interface ChartCardProps {
  title: string;
  bars: CountBar[];
  footnote?: string;
  /** Opens the bars as a list. It replaces their buttons when they are too narrow to press. */
  onOpenList?: () => void;
}

export function ChartCard({
  title,
  bars,
  footnote,
  onOpenList,
}: ChartCardProps): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const [width, setWidth] = useState(0);
  const maxCount = Math.max(...bars.map(bar => bar.count));
  const tallestBars = bars.filter(bar => bar.count === maxCount);
  const busiestName =
    tallestBars.length === 1 ? tallestBars[0]?.name : undefined;

  return (
    <TitledCard
      title={title}
      caption={busiestName && t('busiest', {name: busiestName})}>
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.viewport}>
        {width > 0 && (
          <CountChart
            title={title}
            bars={bars}
            busiestName={busiestName}
            width={width}
            onOpenList={onOpenList}
          />
        )}
      </View>
      {footnote ? (
        <AppText variant="caption" color="textSubtle">
          {footnote}
        </AppText>
      ) : null}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  viewport: {height: CHART_HEIGHT},
});
