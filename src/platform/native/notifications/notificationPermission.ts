import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {deviceStorage} from '../../keyValueStorage';
import type {NotificationPermission} from '../../Notifier';

// Android reports DENIED before the first request too, so the request is recorded.
const WAS_REQUESTED_KEY = 'wasNotificationPermissionRequested';

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED)
    return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  const wasRequested =
    (await deviceStorage.getItem(WAS_REQUESTED_KEY)) !== null;
  return wasRequested ? 'denied' : 'undetermined';
}

export async function requestNotificationPermission(): Promise<void> {
  await deviceStorage.setItem(WAS_REQUESTED_KEY, 'true');
  await notifee.requestPermission();
}

export async function canScheduleExactAlarms(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}
