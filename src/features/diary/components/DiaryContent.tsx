import type {ReactElement} from 'react';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {CardListSkeleton} from '../../../components/lists/CardList';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {FirstSyncGuard} from '../../../sync/FirstSyncGuard';
import {selectDiaryYears} from '../queries/selectDiaryYears';
import {YearList, type YearListProps} from './YearList';

interface DiaryContentProps extends Omit<YearListProps, 'years'> {
  filter: ConcertFilter;
  emptyState: ReactElement;
}

export function DiaryContent({
  filter,
  emptyState,
  ...listProps
}: DiaryContentProps): ReactElement {
  const years = useTimeDependentQuery(selectDiaryYears, filter);
  if (years === undefined) return <CardListSkeleton />;
  if (years.length === 0)
    return (
      <FirstSyncGuard skeleton={<CardListSkeleton />}>
        {emptyState}
      </FirstSyncGuard>
    );
  return <YearList key={listProps.view} years={years} {...listProps} />;
}
