import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  ConcertFilter,
  ConcertOrder,
} from '@stublight/domain/concerts/concertFilter';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {PagedList} from '../../../components/lists/PagedList';
import {Separator} from '../../../components/primitives/Separator';
import {selectConcertPage} from '../../../database/queries/pageQueries';
import {ResultsHeader} from './ResultsHeader';

const ORDERS: ConcertOrder[] = ['newest', 'oldest', 'rating'];

interface ConcertResultsProps {
  filter: ConcertFilter;
  initialOrder: ConcertOrder;
  emptyState: ReactElement;
}

/** Concerts under a separator for each year, or for each rating when sorted by rating. */
export function ConcertResults({
  filter,
  initialOrder,
  emptyState,
}: ConcertResultsProps): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const [order, setOrder] = useState(initialOrder);

  function getGroupLabel({localDate, rating}: ResolvedConcert): string {
    if (order !== 'rating') return String(getLocalYear(localDate));
    return rating > 0 ? t('common:stars', {count: rating}) : t('unrated');
  }

  function renderConcert(
    concert: ResolvedConcert,
    previousConcert: ResolvedConcert | undefined,
  ): ReactElement {
    const label = getGroupLabel(concert);
    const isFirstOfGroup =
      !previousConcert || getGroupLabel(previousConcert) !== label;
    return (
      <View style={styles.item}>
        {isFirstOfGroup && <Separator label={label} />}
        <ConcertRow concert={concert} />
      </View>
    );
  }

  return (
    <PagedList
      selectPage={selectConcertPage}
      query={{filter, order}}
      emptyState={emptyState}
      renderHeader={count => (
        <ResultsHeader
          countText={t('count.concerts', {count})}
          orders={ORDERS}
          order={order}
          onOrderChange={setOrder}
        />
      )}
      renderItem={renderConcert}
    />
  );
}

const styles = StyleSheet.create({
  item: {gap: 10},
});
