import type {ReactElement} from 'react';
import {useIsPremium} from '../../../store/hooks';
import type {StatsOverview} from '../queries/selectStatsOverview';
import {useOpenConcerts} from '../useOpenConcerts';
import {DetailCards} from './DetailCards';
import {LockedYear} from './LockedYear';
import {MonthGridCard} from './MonthGridCard';
import {Passport} from './Passport';
import {MonthChart} from './PeriodCharts';
import {Records} from './Records';
import {StatsEmptyState} from './StatsEmptyState';
import {StatsSkeleton} from './StatsSkeleton';
import {Totals} from './Totals';
import {YearReviewCard} from './YearReviewCard';

export function StatsContent({
  overview,
}: {
  overview: StatsOverview | undefined;
}): ReactElement {
  const isPremium = useIsPremium();
  const openConcerts = useOpenConcerts(overview?.year ?? null);

  if (overview === undefined) return <StatsSkeleton />;
  const {year, concertCount, yearCounts} = overview;
  if (concertCount === 0) return <StatsEmptyState />;
  if (year !== null && !isPremium)
    return <LockedYear year={year} concertCount={concertCount} />;

  return (
    <>
      <Passport overview={overview} onOpen={openConcerts} />
      <Totals overview={overview} />
      {year === null ? (
        <MonthGridCard overview={overview} />
      ) : (
        <MonthChart overview={overview} />
      )}
      <Records overview={overview} />
      <YearReviewCard selectedYear={year} yearCounts={yearCounts} />
      <DetailCards overview={overview} />
    </>
  );
}
