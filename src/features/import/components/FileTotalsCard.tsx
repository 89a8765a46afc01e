import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {countFileTotals} from '@stublight/domain/csvImport/plan/countFileTotals';
import type {ImportPlan} from '@stublight/domain/csvImport/plan/planImport';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';

/** Shows what the whole file holds, if the free limit leaves some of it out. */
export function FileTotalsCard({
  plan,
}: {
  plan: ImportPlan;
}): ReactElement | null {
  const {t} = useTranslation('csvImport', {keyPrefix: 'totals'});
  const totals = useMemo(() => {
    const isLimited = plan.rowResults.some(
      result => result.skipReason === 'free_limit',
    );
    return isLimited ? countFileTotals(plan) : null;
  }, [plan]);
  if (!totals) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="emphasis">
        {t('title')}
      </AppText>
      <AppText variant="subheading">
        {t('summary', {
          concerts: t('concerts', {count: totals.concertCount}),
          artists: t('artists', {count: totals.artistCount}),
          year: totals.firstYear,
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4},
});
