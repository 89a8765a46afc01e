import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components/lists/PagedList';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {
  selectProfilePage,
  type ProfileOrder,
  type ProfileQuery,
} from '../../../database/queries/profileQueries';
import {ProfileRow} from '../../profiles/ProfileRow';
import {ResultsHeader} from './ResultsHeader';

const ORDERS: ProfileOrder[] = ['attendedCount', 'name'];

interface ProfileResultsProps {
  query: ProfileQuery;
  emptyState: ReactElement;
}

export function ProfileResults({
  query,
  emptyState,
}: ProfileResultsProps): ReactElement {
  const {t} = useTranslation('search');
  const navigation = useAppNavigation();
  const [order, setOrder] = useState<ProfileOrder>('attendedCount');
  const {table} = query;

  function openProfile(id: string): void {
    if (table === 'artists') navigation.push('Artist', {artistId: id});
    else navigation.push('Venue', {venueId: id});
  }

  return (
    <PagedList
      selectPage={selectProfilePage}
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
      renderItem={profile => (
        <ProfileRow
          table={table}
          profile={profile}
          onPress={() => openProfile(profile.id)}
        />
      )}
    />
  );
}
