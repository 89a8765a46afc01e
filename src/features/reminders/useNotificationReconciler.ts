import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect} from 'react';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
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
  const isMorningAfterEnabled = useAppSelector(
    state => state.settings.isMorningAfterEnabled,
  );
  const runNow = useSessionTask(() => dispatch(reconcileNotifications()), {
    tables: SOURCE_TABLES,
    intervalMs: INTERVAL_MS,
  });
  useEffect(() => {
    runNow();
  }, [isMorningAfterEnabled, runNow]);
}
