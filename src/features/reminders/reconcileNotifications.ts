import {difference} from 'es-toolkit';
import {createFormatters} from '../../i18n/createFormatters';
import type {AppThunk} from '../../store/storeTypes';
import {selectExpectedNotifications} from './queries/selectExpectedNotifications';

/** Makes the device's notifications match the diary. While signed out it removes them all. */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {database, platform}) => {
    const {notifier, deviceInfo} = platform;
    const nowMs = Date.now();
    const expected = getState().session.account
      ? await selectExpectedNotifications(
          database,
          createFormatters(deviceInfo),
          getState().settings.isMorningAfterEnabled,
          nowMs,
        )
      : [];
    const existingIds = await notifier.listIds();
    const obsoleteIds = difference(
      existingIds,
      expected.map(({id}) => id),
    );
    await Promise.all(obsoleteIds.map(id => notifier.cancel(id)));

    const isGranted = (await notifier.permission()) === 'granted';
    const schedulable = expected.filter(({id, fireAt, content}) => {
      if (content.kind !== 'countdown') return isGranted && fireAt > nowMs;
      // A countdown may start late, and on iOS it needs no notification permission.
      return fireAt > nowMs || !existingIds.includes(id);
    });
    // Pending ids are scheduled again, since Android drops a force-stopped app's
    // alarms and iOS keeps a trigger's wall-clock time when the timezone changes.
    await Promise.all(
      schedulable.map(({id, fireAt, content}) =>
        notifier.schedule(id, fireAt, content),
      ),
    );
  };
}
