import {omit} from 'es-toolkit';
import type {
  NotificationContent,
  NotificationPermission,
  NotificationPress,
  Notifier,
} from '../../../src/platform/Notifier';

type NotificationsById = Record<string, NotificationContent & {fireAt: number}>;

const NOTIFICATIONS_KEY = 'notifications';
const PERMISSION_KEY = 'notificationPermission';
const EXACT_ALARM_PERMISSION_KEY = 'exactAlarmPermission';
/** A `CustomEvent` on `window` whose `detail` is a `NotificationPress`. */
const PRESS_EVENT = 'notificationpress';

function readNotifications(): NotificationsById {
  return JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY) ?? '{}');
}

async function writeNotifications(
  notifications: NotificationsById,
): Promise<void> {
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(notifications));
}

/** Acts as a user who grants a permission in the system's interface and returns to the app. */
async function grantPermission(key: string): Promise<void> {
  localStorage.setItem(key, 'granted');
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Displays nothing: the notifications and the permission are entries of `localStorage`. */
export function createBrowserNotifier(): Notifier {
  return {
    schedule: (id, fireAt, content) =>
      writeNotifications({...readNotifications(), [id]: {...content, fireAt}}),
    cancel: id => writeNotifications(omit(readNotifications(), [id])),
    listIds: async () => Object.keys(readNotifications()),
    permission: async () =>
      (localStorage.getItem(PERMISSION_KEY) ??
        'granted') as NotificationPermission,
    requestPermission: () => grantPermission(PERMISSION_KEY),
    openSettings: () => grantPermission(PERMISSION_KEY),
    canScheduleExactAlarms: async () =>
      localStorage.getItem(EXACT_ALARM_PERMISSION_KEY) !== 'denied',
    openExactAlarmSettings: () => grantPermission(EXACT_ALARM_PERMISSION_KEY),
    subscribeToPresses(listener): () => void {
      const handlePress = (event: Event): void =>
        listener((event as CustomEvent<NotificationPress>).detail);
      window.addEventListener(PRESS_EVENT, handlePress);
      return () => window.removeEventListener(PRESS_EVENT, handlePress);
    },
  };
}
