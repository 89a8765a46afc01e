import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {once} from 'es-toolkit';
import type {Notifier} from '../../Notifier';

/** Registers Notifee's event handlers, which must exist before the first render. */
export function trackNotificationPresses(): Notifier['subscribeToPresses'] {
  let currentListener: ((concertId: string) => void) | undefined;
  let unreportedNotification: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    const concertId = notification?.data?.concertId;
    if (typeof concertId !== 'string') return;
    unreportedNotification = currentListener ? undefined : notification;
    currentListener?.(concertId);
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
