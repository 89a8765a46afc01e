import {noop} from 'es-toolkit';
import type {AppThunk} from '../../store/storeTypes';
import {reconcileNotifications} from './reconcileNotifications';

/** Asks for notification permission unless the user has answered before. */
export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform: {notifier}}) => {
    if ((await notifier.permission()) !== 'undetermined') return;
    await notifier.requestPermission();
    // After a failure the next run of `useNotificationReconciler` schedules what is missing.
    await dispatch(reconcileNotifications()).catch(noop);
  };
}
