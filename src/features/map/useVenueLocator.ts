import {useDatabase} from '@nozbe/watermelondb/react';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {useCanReachApi} from '../../store/hooks';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import {alignConcertTimezones} from './alignConcertTimezones';
import {locatePendingVenues} from './locatePendingVenues';
import {placesApi} from './placesApi';

const LOCATED_TABLES: TableName[] = ['venues'];
const ALIGNED_TABLES: TableName[] = ['venues', 'concerts'];

/** Locates typed and imported venues while online, and keeps every concert in its venue's timezone. */
export function useVenueLocator(): void {
  const database = useDatabase();
  const canReachApi = useCanReachApi();
  const [locateVenues] = placesApi.useLocateVenuesMutation();

  useBackgroundTask(
    signal =>
      locatePendingVenues(
        database,
        venues => locateVenues(venues).unwrap(),
        Date.now(),
        signal,
      ),
    {tables: LOCATED_TABLES, isEnabled: canReachApi},
  );
  useBackgroundTask(() => alignConcertTimezones(database, Date.now()), {
    tables: ALIGNED_TABLES,
    isEnabled: true,
  });
}
