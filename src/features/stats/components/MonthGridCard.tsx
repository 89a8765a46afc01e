import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Icon} from '../../../components/primitives/Icon';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {listChartedYears} from '../periodCounts';
import type {StatsOverview} from '../queries/selectStatsOverview';
import {LEVEL_OPACITIES, MONTH_GRID_HEIGHT, MonthGrid} from './MonthGrid';

export function MonthGridCard({
  overview,
}: {
  overview: StatsOverview;
}): ReactElement | null {
  const {t} = useTranslation('stats', {keyPrefix: 'grid'});
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [width, setWidth] = useState(0);
  if (overview.monthCounts.every(({month}) => month === null)) return null;

  return (
    <Card
      aria-label={t('title')}
      onPress={() => navigation.navigate('Calendar')}
      style={styles.card}>
      <View style={styles.header}>
        <AppText variant="cardTitle">{t('title')}</AppText>
        <View aria-hidden style={styles.legend}>
          <AppText variant="caption" color="textSubtle">
            {t('fewer')}
          </AppText>
          <View style={styles.swatches}>
            {LEVEL_OPACITIES.map(opacity => (
              <View key={opacity} style={[styles.swatch, {opacity}]} />
            ))}
          </View>
          <AppText variant="caption" color="textSubtle">
            {t('more')}
          </AppText>
          <Icon name="chevron-right" color="textSubtle" />
        </View>
      </View>
      <View
        aria-hidden
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.grid}>
        {width > 0 && (
          <MonthGrid
            years={listChartedYears(overview.yearCounts)}
            monthCounts={overview.monthCounts}
            width={width}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 8, padding: 14, paddingBottom: 8},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  legend: {flexDirection: 'row', alignItems: 'center', marginRight: -6},
  swatches: {flexDirection: 'row', gap: 2, marginHorizontal: 5},
  swatch: {
    width: 10,
    height: 8,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  grid: {height: MONTH_GRID_HEIGHT},
}));
