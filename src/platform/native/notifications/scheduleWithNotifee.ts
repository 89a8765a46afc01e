import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import {escape} from 'es-toolkit';
import {Platform} from 'react-native';
import type {NotificationContent} from '../../Notifier';
import type {NotificationStyle} from '../../SystemPresentation';

// The countdown has no sound, but a lower importance would hide it from the lock screen.
const CHANNEL_OPTIONS: Record<
  NotificationContent['kind'],
  Partial<AndroidChannel>
> = {
  reminder: {importance: AndroidImportance.HIGH, sound: 'default'},
  morningAfter: {importance: AndroidImportance.DEFAULT},
  countdown: {
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  },
};

/** Notifee parses the title and the body as HTML on Android. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function buildChronometerOptions(
  {startAt, expiresAt}: NotificationContent,
  displayAt: number,
): NotificationAndroid {
  return {
    ongoing: true,
    autoCancel: false,
    visibility: AndroidVisibility.PUBLIC,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: startAt,
    timeoutAfter: expiresAt - displayAt,
  };
}

function buildNotification(
  id: string,
  content: NotificationContent,
  displayAt: number,
  {accentColor}: NotificationStyle,
): Notification {
  const {kind, concertId, title, body} = content;
  return {
    id,
    title: toNotificationText(title),
    body: toNotificationText(body),
    data: {kind, concertId},
    ios: {sound: 'default', threadId: concertId},
    android: {
      channelId: kind,
      category: AndroidCategory.EVENT,
      smallIcon: 'ic_notification',
      color: accentColor,
      pressAction: {id: 'default'},
      ...(kind === 'countdown' && buildChronometerOptions(content, displayAt)),
    },
  };
}

/** Without the user's consent Android silently drops an exact alarm. */
async function getAlarmType(): Promise<AlarmType> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export async function scheduleWithNotifee(
  id: string,
  fireAt: number,
  content: NotificationContent,
  style: NotificationStyle,
): Promise<void> {
  await notifee.createChannel({
    id: content.kind,
    name: style.getChannelName(content.kind),
    ...CHANNEL_OPTIONS[content.kind],
  });
  const alarmType = await getAlarmType();
  const nowMs = Date.now();
  if (fireAt <= nowMs) {
    await notifee.displayNotification(
      buildNotification(id, content, nowMs, style),
    );
    return;
  }
  await notifee.createTriggerNotification(
    buildNotification(id, content, fireAt, style),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      alarmManager: {type: alarmType},
    },
  );
}
