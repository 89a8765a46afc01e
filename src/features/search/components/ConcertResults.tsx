import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  ConcertFilter,
  ConcertOrder,
} from '@stublight/domain/concerts/concertFilter';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {PagedList} from '../../../components/lists/PagedList';
import {
  selectConcertMatchPage,
  type ConcertMatch,
} from '../../../database/search/searchPages';
import {
  getSelectionProps,
  type ConcertSelection,
} from '../../bulkEdit/useConcertSelection';
import {ConcertMatchRow} from './ConcertMatchRow';
import {ResultsHeader} from './ResultsHeader';

const ORDERS: ConcertOrder[] = ['newest', 'oldest', 'rating'];

interface ConcertResultsProps {
  filter: ConcertFilter;
  text: string;
  initialOrder: ConcertOrder;
  selection: ConcertSelection;
  emptyState: ReactElement;
}

/** Concerts under a separator for each year, or for each rating when sorted by rating. */
export function ConcertResults({
  filter,
  text,
  initialOrder,
  selection,
  emptyState,
}: ConcertResultsProps): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const [order, setOrder] = useState(initialOrder);

  function getGroupLabel({concert: {localDate, rating}}: ConcertMatch): string {
    if (order !== 'rating') return String(getLocalYear(localDate));
    return rating > 0 ? t('common:stars', {count: rating}) : t('unrated');
  }

  function renderMatch(
    match: ConcertMatch,
    previousMatch: ConcertMatch | undefined,
  ): ReactElement {
    const label = getGroupLabel(match);
    const isFirstOfGroup =
      !previousMatch || getGroupLabel(previousMatch) !== label;
    return (
      <ConcertMatchRow
        {...match}
        {...getSelectionProps(selection, match.concert)}
        groupLabel={isFirstOfGroup ? label : undefined}
      />
    );
  }

  return (
    <PagedList
      isCompact
      selectPage={selectConcertMatchPage}
      query={{filter, text, order}}
      emptyState={emptyState}
      renderHeader={count => (
        <ResultsHeader
          countText={t('count.concerts', {count})}
          orders={ORDERS}
          order={order}
          onOrderChange={setOrder}
        />
      )}
      renderItem={renderMatch}
    />
  );
}
