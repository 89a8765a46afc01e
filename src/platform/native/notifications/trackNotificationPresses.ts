import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {once} from 'es-toolkit';
import type {NotificationPress, Notifier} from '../../Notifier';

/** Registers Notifee's event handlers, which must exist before the first render. */
export function trackNotificationPresses(): Notifier['subscribeToPresses'] {
  let currentListener: ((press: NotificationPress) => void) | undefined;
  let unreportedNotification: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    const press = notification?.data as NotificationPress | undefined;
    if (press?.concertId === undefined) return;
    unreportedNotification = currentListener ? undefined : notification;
    currentListener?.(press);
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  // Android returns the launching notification for as long as the activity lives.
  const reportLaunchPress = once(async () =>
    reportPress((await notifee.getInitialNotification())?.notification),
  );

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    currentListener = listener;
    reportPress(unreportedNotification);
    reportLaunchPress();
    return () => {
      currentListener = undefined;
    };
  };
}
