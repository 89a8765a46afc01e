import {compact} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {TabHeader} from '../../components/layout/TabHeader';
import {Chip} from '../../components/primitives/Chip';
import {ChipRow} from '../../components/primitives/ChipRow';
import {IconButton} from '../../components/primitives/IconButton';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {StatsContent} from './components/StatsContent';
import {selectStats} from './queries/selectStats';

export function StatsScreen(): ReactElement {
  const {t} = useTranslation('stats');
  const navigation = useAppNavigation();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const stats = useTimeDependentQuery(selectStats, selectedYear);
  const years = compact(
    stats?.yearCounts.map(count => count.period) ?? [],
  ).reverse();
  // An edit or a deletion can remove the last concert of `selectedYear`.
  if (selectedYear !== null && !years.includes(selectedYear))
    setSelectedYear(null);
  const reviewYear = selectedYear ?? years[0];

  return (
    <>
      <TabHeader title={t('title')}>
        {reviewYear !== undefined && (
          <IconButton
            icon="export-variant"
            label={t('review.title')}
            onPress={() =>
              navigation.navigate('YearInReview', {year: reviewYear})
            }
          />
        )}
      </TabHeader>
      {reviewYear !== undefined && (
        <View style={styles.years}>
          <ChipRow>
            {[null, ...years].map(year => (
              <Chip
                key={year}
                role="radio"
                label={year === null ? t('allYears') : String(year)}
                isSelected={year === selectedYear}
                onPress={() => setSelectedYear(year)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <StatsContent stats={stats} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  years: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: 10},
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 24,
  },
});
