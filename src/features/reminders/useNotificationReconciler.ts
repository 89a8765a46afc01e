import {millisecondsInMinute} from 'date-fns/constants';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {useAppDispatch} from '../../store/hooks';
import {useSessionTask} from '../../sync/useSessionTask';
import {reconcileNotifications} from './reconcileNotifications';

const SOURCE_TABLES: TableName[] = [
  'preferences',
  'reminders',
  'concerts',
  'concert_artists',
  'artists',
  'venues',
];

/** Starts and ends a Live Activity while the app stays open. */
const INTERVAL_MS = 5 * millisecondsInMinute;

export function useNotificationReconciler(): void {
  const dispatch = useAppDispatch();
  useSessionTask(() => dispatch(reconcileNotifications()), {
    tables: SOURCE_TABLES,
    intervalMs: INTERVAL_MS,
  });
}
