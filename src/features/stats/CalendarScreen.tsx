import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {CardList, CardListSkeleton} from '../../components/lists/CardList';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {CalendarYearCard} from './components/CalendarYearCard';
import {StatsEmptyState} from './components/StatsEmptyState';
import {selectCalendarYears} from './queries/selectCalendarYears';

/** The month grid and the year charts as a list, with room to press each month. */
export function CalendarScreen(): ReactElement {
  const {t} = useTranslation('stats');
  const years = useTimeDependentQuery(selectCalendarYears);
  const monthCounts = years?.flatMap(year => year.monthCounts) ?? [];
  const maxCount = Math.max(
    1,
    ...monthCounts.map(count =>
      count.period === null ? 0 : count.concertCount,
    ),
  );
  return (
    <Screen title={t('grid.title')}>
      {years ? (
        <CardList
          data={years}
          keyExtractor={({year}) => String(year)}
          ListEmptyComponent={<StatsEmptyState />}
          renderItem={({item}) => (
            <CalendarYearCard {...item} maxCount={maxCount} />
          )}
        />
      ) : (
        <CardListSkeleton />
      )}
    </Screen>
  );
}
