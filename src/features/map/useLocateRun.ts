import {useDatabase} from '@nozbe/watermelondb/react';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {getDeviceTimezone} from '@stublight/domain/time/timezones';
import {useCanReachApi} from '../../store/hooks';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import {locatePendingVenues} from './locatePendingVenues';
import {placesApi} from './placesApi';

const LOCATED_TABLES: TableName[] = ['venues'];

export interface LocateRun {
  isLoading: boolean;
  /** The failure of the last request. */
  error?: unknown;
  retry: () => void;
}

/** Locates the pending venues while online. `onSuccess` runs once their answers are stored. */
export function useLocateRun(onSuccess?: () => void): LocateRun {
  const database = useDatabase();
  const canReachApi = useCanReachApi();
  const [locateVenues, {isLoading, error}] =
    placesApi.useLocateVenuesMutation();

  const retry = useBackgroundTask(
    async signal => {
      await locatePendingVenues(
        database,
        (venues, diary) =>
          locateVenues({venues, diary, timezone: getDeviceTimezone()}).unwrap(),
        Date.now(),
        signal,
      );
      onSuccess?.();
    },
    {tables: LOCATED_TABLES, isEnabled: canReachApi},
  );
  return {isLoading, error, retry};
}
