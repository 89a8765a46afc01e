import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {CHART_HEIGHT, CountChart, type CountBar} from './CountChart';
import {TitledCard} from './TitledCard';

const MIN_SCROLLING_BAR_WIDTH = 29;

interface ChartCardProps {
  title: string;
  bars: CountBar[];
  footnote?: string;
  /** Keeps many bars wide, and starts at the last one. */
  isScrollable?: boolean;
}

export function ChartCard({
  title,
  bars,
  footnote,
  isScrollable = false,
}: ChartCardProps): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'charts'});
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const maxCount = Math.max(...bars.map(bar => bar.count));
  const tallestBars = bars.filter(bar => bar.count === maxCount);
  const busiestName =
    tallestBars.length === 1 ? tallestBars[0]?.name : undefined;
  const width = Math.max(
    viewportWidth,
    isScrollable ? bars.length * MIN_SCROLLING_BAR_WIDTH : 0,
  );

  function scrollToLastBar(): void {
    scrollRef.current?.scrollToEnd({animated: false});
  }

  return (
    <TitledCard
      title={title}
      caption={busiestName && t('busiest', {name: busiestName})}>
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={isScrollable}
        showsHorizontalScrollIndicator={false}
        onLayout={event => {
          setViewportWidth(event.nativeEvent.layout.width);
          scrollToLastBar();
        }}
        onContentSizeChange={scrollToLastBar}
        style={styles.viewport}>
        {viewportWidth > 0 && (
          <CountChart
            title={title}
            bars={bars}
            busiestName={busiestName}
            width={width}
          />
        )}
      </ScrollView>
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
