import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components/lists/PagedList';
import type {EntityOrder} from '../../../database/queries/entityQueries';
import {
  selectEntityMatchPage,
  type EntitySearch,
} from '../../../database/search/searchPages';
import {EntityMatchRow} from './EntityMatchRow';
import {ResultsHeader} from './ResultsHeader';

const ORDERS: EntityOrder[] = ['attendedCount', 'name'];

interface EntityResultsProps {
  query: EntitySearch;
  emptyState: ReactElement;
}

export function EntityResults({
  query,
  emptyState,
}: EntityResultsProps): ReactElement {
  const {t} = useTranslation('search');
  const [order, setOrder] = useState<EntityOrder>('attendedCount');
  const {table} = query;

  return (
    <PagedList
      selectPage={selectEntityMatchPage}
      query={{...query, order}}
      emptyState={emptyState}
      renderHeader={count => (
        <ResultsHeader
          countText={t(`count.${table}`, {count})}
          orders={ORDERS}
          order={order}
          onOrderChange={setOrder}
        />
      )}
      renderItem={match => <EntityMatchRow table={table} {...match} />}
    />
  );
}
