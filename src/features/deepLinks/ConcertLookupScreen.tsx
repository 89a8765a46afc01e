import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useCurrentMinute} from '../../components/useCurrentMinute';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {selectLinkedConcertId} from './selectLinkedConcertId';

/** Replaces itself with the linked concert, or with Search when a name matches none. */
export function ConcertLookupScreen({
  route,
  navigation,
}: ScreenProps<'ConcertLookup'>): ReactElement {
  const {t} = useTranslation('widgets');
  const name = String(route.params?.name ?? '').trim();
  const concertId = useDatabaseQuery(
    selectLinkedConcertId,
    name,
    useCurrentMinute(),
  );

  useEffect(() => {
    if (concertId) navigation.replace('ConcertDetail', {concertId});
    else if (concertId === null && name !== '')
      navigation.replace('Search', {filter: {text: name}});
  }, [concertId, name, navigation]);

  return (
    <ScrollScreen title={name || t('nextShow')}>
      {concertId === null && name === '' ? (
        <EmptyState
          icon="ticket-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            icon: 'plus',
            onPress: () => navigation.replace('AddConcert'),
          }}
        />
      ) : (
        <ListSkeleton rowCount={3} />
      )}
    </ScrollScreen>
  );
}
