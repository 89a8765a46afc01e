import {millisecondsInMinute} from 'date-fns/constants';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {refreshAccount} from '../../store/refreshAccount';
import {useBackgroundTask} from '../../sync/useBackgroundTask';

const REFRESH_INTERVAL_MS = 15 * millisecondsInMinute;

export function useAccountRefresh(): void {
  const dispatch = useAppDispatch();
  // An expired session asks too, so that its device learns of an account deletion.
  const isEnabled = useAppSelector(
    ({sync, session}) => sync.isOnline && session.token !== null,
  );
  useBackgroundTask(
    async () => {
      await dispatch(refreshAccount());
    },
    {isEnabled, intervalMs: REFRESH_INTERVAL_MS},
  );
}
