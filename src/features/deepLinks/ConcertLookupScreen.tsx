import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {useIsFirstSync} from '../../store/hooks';
import {selectLinkedConcertId} from './queries/selectLinkedConcertId';

function ConcertLookup({
  route,
  navigation,
  isFirstSync,
}: ScreenProps<'ConcertLookup'> & {isFirstSync: boolean}): ReactElement {
  const {t} = useTranslation('widgets');
  const name = String(route.params?.name ?? '').trim();
  const concertId = useTimeDependentQuery(selectLinkedConcertId, name);
  const hasNoMatch = concertId === null && !isFirstSync;

  useEffect(() => {
    if (concertId) navigation.replace('ConcertDetail', {concertId});
    else if (hasNoMatch && name !== '')
      navigation.replace('Search', {text: name});
  }, [concertId, hasNoMatch, name, navigation]);

  return (
    <ScrollScreen title={name || t('nextShow')}>
      {hasNoMatch && name === '' ? (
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

/**
 * Replaces itself with the linked concert, or with Search when a name matches
 * none. The first sync may still bring a match, so the lookup restarts after it.
 */
export function ConcertLookupScreen(
  props: ScreenProps<'ConcertLookup'>,
): ReactElement {
  const isFirstSync = useIsFirstSync();
  return (
    <ConcertLookup
      key={String(isFirstSync)}
      {...props}
      isFirstSync={isFirstSync}
    />
  );
}
