import {useDatabase} from '@nozbe/watermelondb/react';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import {alignConcertTimezones} from './alignConcertTimezones';
import {useLocateRun} from './useLocateRun';

const ALIGNED_TABLES: TableName[] = ['venues', 'concerts'];

/** Locates typed and imported venues while online, and keeps every concert in its venue's timezone. */
export function useVenueLocator(): void {
  const database = useDatabase();
  useLocateRun();
  useBackgroundTask(() => alignConcertTimezones(database, Date.now()), {
    tables: ALIGNED_TABLES,
    isEnabled: true,
  });
}
