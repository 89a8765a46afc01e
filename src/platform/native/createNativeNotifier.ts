import notifee from '@notifee/react-native';
import {millisecondsInHour} from 'date-fns/constants';
import {openSettings} from 'react-native-permissions';
import type {Notifier} from '../Notifier';
import type {NotificationStyle} from '../SystemPresentation';
import {
  canScheduleExactAlarms,
  getNotificationPermission,
  requestNotificationPermission,
} from './notifications/notificationPermission';
import {scheduleWithNotifee} from './notifications/scheduleWithNotifee';
import {trackNotificationPresses} from './notifications/trackNotificationPresses';
import NativeLiveActivities from './specs/NativeLiveActivities';

/** iOS ends a Live Activity after this long. */
const MAX_ACTIVITY_DURATION_MS = 8 * millisecondsInHour;

/** A countdown is a Live Activity on iOS. Notifee shows everything else. */
export function createNativeNotifier(style: NotificationStyle): Notifier {
  return {
    schedule(id, fireAt, content): Promise<void> {
      if (content.kind !== 'countdown' || !NativeLiveActivities)
        return scheduleWithNotifee(id, fireAt, content, style);
      return NativeLiveActivities.requestActivity(
        JSON.stringify({
          ...content,
          notificationId: id,
          activityStartAt: content.expiresAt - MAX_ACTIVITY_DURATION_MS,
        }),
      );
    },
    async cancel(id): Promise<void> {
      await notifee.cancelNotification(id);
      await NativeLiveActivities?.endActivity(id);
    },
    async listIds(): Promise<string[]> {
      const [pendingIds, displayed, activityIds = []] = await Promise.all([
        notifee.getTriggerNotificationIds(),
        notifee.getDisplayedNotifications(),
        NativeLiveActivities?.listNotificationIds(),
      ]);
      // Android also lists the group summary that it creates, which has no concertId.
      const displayedIds = displayed
        .filter(({notification}) => notification.data?.concertId)
        .flatMap(({notification}) => notification.id ?? []);
      return [...pendingIds, ...displayedIds, ...activityIds];
    },
    permission: getNotificationPermission,
    requestPermission: requestNotificationPermission,
    openSettings: () => openSettings('notifications'),
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToPresses: trackNotificationPresses(),
  };
}
