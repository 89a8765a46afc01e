import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useIsFirstSync, useIsPremium} from '../../../store/hooks';
import type {Stats} from '../queries/selectStats';
import {FirstSeenCard} from './FirstSeenCard';
import {LockedYear} from './LockedYear';
import {Milestones} from './Milestones';
import {MonthChart, WeekdayChart, YearChart} from './PeriodCharts';
import {Rankings} from './Rankings';
import {SpendingCard} from './SpendingCard';
import {StatsSkeleton} from './StatsSkeleton';
import {Totals} from './Totals';

export function StatsContent({
  stats,
}: {
  stats: Stats | undefined;
}): ReactElement {
  const {t} = useTranslation('stats');
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const isFirstSync = useIsFirstSync();

  if (stats === undefined || (stats.concertCount === 0 && isFirstSync))
    return <StatsSkeleton />;
  if (stats.concertCount === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          icon: 'plus',
          onPress: () => navigation.navigate('AddConcert'),
        }}
      />
    );
  }
  if (stats.year !== null && !isPremium)
    return <LockedYear year={stats.year} concertCount={stats.concertCount} />;
  return (
    <>
      <Totals stats={stats} />
      {stats.year === null && <YearChart stats={stats} />}
      <MonthChart stats={stats} />
      <WeekdayChart stats={stats} />
      <Rankings stats={stats} />
      <FirstSeenCard artists={stats.firstSeenArtists} />
      <SpendingCard spending={stats.spending} />
      <Milestones milestones={stats.milestones} />
    </>
  );
}
