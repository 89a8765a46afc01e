import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {selectLinkedConcertId} from './queries/selectLinkedConcertId';

/** Runs its own lookup, since a result from before the first sync may be stale. */
function NoMatchState({name}: {name: string}): ReactElement {
  const {t} = useTranslation('widgets');
  const navigation = useAppNavigation();
  const hasNoMatch =
    useTimeDependentQuery(selectLinkedConcertId, name) === null;

  useEffect(() => {
    if (hasNoMatch && name !== '') navigation.replace('Search', {text: name});
  }, [hasNoMatch, name, navigation]);

  if (!hasNoMatch || name !== '') return <ListSkeleton />;
  return (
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
  );
}

/** Replaces itself with the linked concert, or with Search when a name matches none. */
export function ConcertLookupScreen({
  route,
  navigation,
}: ScreenProps<'ConcertLookup'>): ReactElement {
  const {t} = useTranslation('widgets');
  const name = String(route.params?.name ?? '').trim();
  const concertId = useTimeDependentQuery(selectLinkedConcertId, name);

  useEffect(() => {
    if (concertId) navigation.replace('ConcertDetail', {concertId});
  }, [concertId, navigation]);

  return (
    <ScrollScreen title={name || t('nextShow')}>
      {concertId === null ? (
        <FirstSyncGuard>
          <NoMatchState name={name} />
        </FirstSyncGuard>
      ) : (
        <ListSkeleton />
      )}
    </ScrollScreen>
  );
}
