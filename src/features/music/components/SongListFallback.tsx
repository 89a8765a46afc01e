import type {ReactElement} from 'react';
import {
  ErrorState,
  OfflineState,
} from '../../../components/feedback/ErrorState';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useMusicAvailability} from '../useMusicAvailability';
import {MusicUnavailableState} from './MusicUnavailableState';
import {SongListSkeleton} from './SongListSkeleton';

interface SongListFallbackProps {
  query: {error?: unknown; isFetching: boolean; refetch: () => void};
  offlineMessage: string;
}

/** Shows why the songs of `query` are not there: not set up, offline, failed or loading. */
export function SongListFallback({
  query,
  offlineMessage,
}: SongListFallbackProps): ReactElement {
  const availability = useMusicAvailability();
  if (availability === 'notConfigured') return <MusicUnavailableState />;
  if (availability === 'offline')
    return <OfflineState message={offlineMessage} />;
  if (query.error && !query.isFetching)
    return (
      <ErrorState
        message={getErrorMessage(query.error, 'music')}
        onRetry={query.refetch}
      />
    );
  return <SongListSkeleton />;
}
