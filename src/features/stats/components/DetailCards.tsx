import type {ReactElement} from 'react';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {RADII} from '../../../theme/metrics';
import {selectStatsDetails} from '../queries/selectStatsDetails';
import type {StatsOverview} from '../queries/selectStatsOverview';
import {listOverviewRankings} from '../rankingItems';
import {FirstSeenCard} from './FirstSeenCard';
import {Milestones} from './Milestones';
import {MonthChart, WeekdayChart} from './PeriodCharts';
import {RankingCard} from './RankingCard';
import {SpendingCard} from './SpendingCard';
import {NewArtistChart, YearChart} from './YearCharts';

/** Runs its own query, which therefore does not delay the first screenful. */
export function DetailCards({
  overview,
}: {
  overview: StatsOverview;
}): ReactElement {
  const {year, yearCounts} = overview;
  const details = useTimeDependentQuery(selectStatsDetails, year);
  if (details?.year !== year) {
    return (
      <Skeleton>
        <SkeletonBlock height={180} borderRadius={RADII.card} />
      </Skeleton>
    );
  }
  return (
    <>
      {year === null && (
        <>
          <YearChart yearCounts={yearCounts} />
          <NewArtistChart
            yearCounts={yearCounts}
            newArtistCounts={details.newArtistCounts}
          />
          <MonthChart overview={overview} />
        </>
      )}
      <WeekdayChart year={year} weekdayCounts={details.weekdayCounts} />
      {[...listOverviewRankings(overview), ...details.rankings].map(
        ({kind, items}) => (
          <RankingCard key={kind} kind={kind} year={year} items={items} />
        ),
      )}
      <FirstSeenCard year={year} artists={details.firstSeenArtists} />
      <SpendingCard year={year} spending={details.spending} />
      <Milestones milestones={details.milestones} />
    </>
  );
}
