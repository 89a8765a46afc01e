import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Touchable} from '../../../components/primitives/Touchable';
import type {Spending} from '../../../database/queries/rankingQueries';
import {useFormatters} from '../../../i18n/useFormatters';
import {useOpenConcerts} from '../useOpenConcerts';
import {TitledCard} from './TitledCard';

export function SpendingCard({
  year,
  spending,
}: {
  year: number | null;
  spending: Spending[];
}): ReactElement | null {
  const {t} = useTranslation('stats', {keyPrefix: 'spending'});
  const {formatMoney} = useFormatters();
  const openConcerts = useOpenConcerts(year);
  if (spending.length === 0) return null;
  return (
    <TitledCard title={t('title')}>
      {spending.map(({currency, totalMinorUnits, concertCount}) => (
        <Touchable
          key={currency}
          onPress={() => openConcerts({currency}, t('paidIn', {currency}))}
          style={styles.row}>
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
        </Touchable>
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
    paddingVertical: 9,
  },
});
