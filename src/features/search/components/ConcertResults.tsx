import {useCallback, useState, type ReactElement} from 'react';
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
import {i18n} from '../../../i18n/i18n';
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

function getGroupLabel(
  {concert: {localDate, rating}}: ConcertMatch,
  order: ConcertOrder,
): string {
  if (order !== 'rating') return String(getLocalYear(localDate));
  return rating > 0
    ? i18n.t('stars', {count: rating})
    : i18n.t('unrated', {ns: 'search'});
}

/** Concerts under a separator for each year, or for each rating when sorted by rating. */
export function ConcertResults({
  filter,
  text,
  initialOrder,
  selection,
  emptyState,
}: ConcertResultsProps): ReactElement {
  const {t} = useTranslation('search');
  const [order, setOrder] = useState(initialOrder);

  const renderHeader = useCallback(
    (count: number) => (
      <ResultsHeader
        countText={t('count.concerts', {count})}
        orders={ORDERS}
        order={order}
        onOrderChange={setOrder}
      />
    ),
    [t, order],
  );
  const renderMatch = useCallback(
    (match: ConcertMatch, previousMatch: ConcertMatch | undefined) => {
      const label = getGroupLabel(match, order);
      const isFirstOfGroup =
        !previousMatch || getGroupLabel(previousMatch, order) !== label;
      return (
        <ConcertMatchRow
          {...match}
          {...getSelectionProps(selection, match.concert)}
          groupLabel={isFirstOfGroup ? label : undefined}
        />
      );
    },
    [order, selection],
  );

  return (
    <PagedList
      isCompact
      selectPage={selectConcertMatchPage}
      query={{filter, text, order}}
      emptyState={emptyState}
      renderHeader={renderHeader}
      renderItem={renderMatch}
    />
  );
}
