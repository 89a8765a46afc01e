import {compact} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {TabHeader} from '../../components/layout/TabHeader';
import {Chip} from '../../components/primitives/Chip';
import {ChipRow} from '../../components/primitives/ChipRow';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {useIsPremium} from '../../store/hooks';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {SharePassportButton} from './components/SharePassportButton';
import {StatsContent} from './components/StatsContent';
import {selectStatsOverview} from './queries/selectStatsOverview';

export function StatsScreen(): ReactElement {
  const {t} = useTranslation('stats');
  const isPremium = useIsPremium();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const overview = useTimeDependentQuery(selectStatsOverview, selectedYear);
  const years = compact(
    overview?.yearCounts.map(count => count.period) ?? [],
  ).reverse();
  // An edit or a deletion can remove the last concert of `selectedYear`.
  if (selectedYear !== null && !years.includes(selectedYear))
    setSelectedYear(null);
  const hasPassport =
    years.length > 0 && (isPremium || overview?.year === null);

  return (
    <>
      <TabHeader title={t('title')}>
        {overview && hasPassport && <SharePassportButton overview={overview} />}
      </TabHeader>
      {years.length > 0 && (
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
      <ScrollView key={selectedYear} contentContainerStyle={styles.content}>
        <StatsContent overview={overview} />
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
