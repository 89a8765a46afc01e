import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import type {Spending} from '../../../database/queries/rankingQueries';
import {useFormatters} from '../../../i18n/useFormatters';
import {TitledCard} from './TitledCard';

export function SpendingCard({
  spending,
}: {
  spending: Spending[];
}): ReactElement | null {
  const {t} = useTranslation('stats', {keyPrefix: 'spending'});
  const {formatMoney} = useFormatters();
  if (spending.length === 0) return null;
  return (
    <TitledCard title={t('title')}>
      {spending.map(({currency, totalMinorUnits, concertCount}) => (
        <View key={currency} accessible style={styles.row}>
          <AppText variant="subheading">
            {formatMoney(totalMinorUnits, currency)}
          </AppText>
          <AppText variant="caption" color="textSubtle">
            {t('summary', {
              count: concertCount,
              average: formatMoney(
                Math.round(totalMinorUnits / concertCount),
                currency,
              ),
            })}
          </AppText>
        </View>
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 4,
  },
});
