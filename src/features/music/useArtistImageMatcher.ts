import type {TableName} from '@stublight/domain/records/recordTypes';
import {useCapabilities} from '../../store/capabilitiesApi';
import {useAppDispatch, useCanReachApi} from '../../store/hooks';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import {matchAllArtists} from './matchAllArtists';

const WATCHED_TABLES: TableName[] = ['artists'];

/** Gives imported and typed artists their catalogue image. */
export function useArtistImageMatcher(): void {
  const dispatch = useAppDispatch();
  const canReachApi = useCanReachApi();
  const capabilities = useCapabilities();
  useBackgroundTask(signal => dispatch(matchAllArtists(signal, Date.now())), {
    tables: WATCHED_TABLES,
    isEnabled: canReachApi && capabilities?.music === true,
  });
}
