import {useAppDispatch, useCanReachApi} from '../../store/hooks';
import {refreshAccount} from '../../store/refreshAccount';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import type {TableName} from '@stublight/domain/records/recordTypes';

const NO_TABLES: TableName[] = [];

export function useAccountRefresh(): void {
  const dispatch = useAppDispatch();
  useBackgroundTask(
    async () => {
      await dispatch(refreshAccount());
    },
    {tables: NO_TABLES, isEnabled: useCanReachApi()},
  );
}
