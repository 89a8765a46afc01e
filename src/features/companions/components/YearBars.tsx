import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StubText} from '../../../components/concerts/StubText';
import type {PeriodCount} from '../../../database/queries/periodQueries';
import {useTheme} from '../../../theme/ThemeContext';

const MAX_BAR_HEIGHT = 54;
const MIN_BAR_HEIGHT = 2;

/** One bar for each year from the first concert to the last. */
export function YearBars({
  yearCounts,
}: {
  yearCounts: PeriodCount[];
}): ReactElement {
  const {t} = useTranslation('companions');
  const {colors} = useTheme();
  const countsByYear = new Map(
    yearCounts.map(({period, concertCount}) => [Number(period), concertCount]),
  );
  const firstYear = Math.min(...countsByYear.keys());
  const lastYear = Math.max(...countsByYear.keys());
  const maxCount = Math.max(...countsByYear.values());
  const years = range(firstYear, lastYear + 1);
  const peakYear = years.find(year => countsByYear.get(year) === maxCount);
  const label = yearCounts
    .map(({period, concertCount}) =>
      t('yearLabel', {year: period, count: concertCount}),
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.bars}>
        {years.map(year => (
          <View
            key={year}
            style={[
              styles.bar,
              {
                width: `${78 / years.length}%`,
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (MAX_BAR_HEIGHT * (countsByYear.get(year) ?? 0)) / maxCount,
                ),
                backgroundColor:
                  year === peakYear ? colors.accent : colors.text,
              },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.bars}>
        <StubText variant="stubValue" allowFontScaling={false}>
          {firstYear}
        </StubText>
        <StubText variant="stubValue" allowFontScaling={false}>
          {t('peak', {year: peakYear, count: maxCount})}
        </StubText>
        <StubText variant="stubValue" allowFontScaling={false}>
          {lastYear}
        </StubText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 6, marginTop: 6},
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: {borderRadius: 5},
});
