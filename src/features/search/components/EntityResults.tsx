import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EntityRow} from '../../../components/entities/EntityRow';
import {PagedList} from '../../../components/lists/PagedList';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {
  selectEntityPage,
  type EntityOrder,
  type EntityQuery,
} from '../../../database/queries/entityQueries';
import {ResultsHeader} from './ResultsHeader';

const ORDERS: EntityOrder[] = ['attendedCount', 'name'];

interface EntityResultsProps {
  query: EntityQuery;
  emptyState: ReactElement;
}

export function EntityResults({
  query,
  emptyState,
}: EntityResultsProps): ReactElement {
  const {t} = useTranslation('search');
  const navigation = useAppNavigation();
  const [order, setOrder] = useState<EntityOrder>('attendedCount');
  const {table} = query;

  function openEntity(id: string): void {
    if (table === 'artists') navigation.push('Artist', {artistId: id});
    else navigation.push('Venue', {venueId: id});
  }

  return (
    <PagedList
      selectPage={selectEntityPage}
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
      renderItem={entity => (
        <EntityRow
          table={table}
          entity={entity}
          onPress={() => openEntity(entity.id)}
        />
      )}
    />
  );
}
