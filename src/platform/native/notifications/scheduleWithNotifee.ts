import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import {millisecondsInHour} from 'date-fns/constants';
import {escape} from 'es-toolkit';
import {Platform} from 'react-native';
import type {NotificationContent} from '../../Notifier';
import type {NotificationStyle} from '../../SystemPresentation';
import {canScheduleExactAlarms} from './notificationPermission';

const MAX_INEXACT_ALARM_DELAY_MS = millisecondsInHour;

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

/** Android's chronometer counts on below zero, so the countdown leaves at `startAt`. */
function buildChronometerOptions(
  {startAt}: NotificationContent,
  displayAt: number,
): NotificationAndroid {
  return {
    ongoing: true,
    autoCancel: false,
    visibility: AndroidVisibility.PUBLIC,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: startAt,
    timeoutAfter: startAt - displayAt,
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
  // Without the user's consent Android silently drops an exact alarm.
  const isExact = await canScheduleExactAlarms();
  const nowMs = Date.now();
  if (content.kind === 'countdown' && content.startAt <= nowMs) return;
  if (fireAt <= nowMs) {
    await notifee.displayNotification(
      buildNotification(id, content, nowMs, style),
    );
    return;
  }
  const latestDisplayAt = isExact
    ? fireAt
    : fireAt + MAX_INEXACT_ALARM_DELAY_MS;
  await notifee.createTriggerNotification(
    buildNotification(id, content, latestDisplayAt, style),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}
