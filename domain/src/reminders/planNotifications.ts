import {partition, sortBy} from 'es-toolkit';
import type {ResolvedConcert} from '../concerts/resolvedConcert';
import {listConcertReminders, type ReminderSettings} from './concertReminders';
import {getCountdownWindow} from './countdownWindow';

/** Android's limit; iOS allows 64. */
const MAX_PENDING_COUNT = 50;
/** iOS counts scheduled Live Activities towards a small limit for each app. */
const MAX_COUNTDOWN_COUNT = 3;

export interface PlannedNotification {
  kind: 'reminder' | 'countdown';
  concert: ResolvedConcert;
  fireAt: number;
}

function planReminders(
  concert: ResolvedConcert,
  settings: ReminderSettings,
): PlannedNotification[] {
  return listConcertReminders(concert, settings).map(({fireAt}) => ({
    kind: 'reminder',
    concert,
    fireAt,
  }));
}

function planCountdown(concert: ResolvedConcert): PlannedNotification[] {
  const {countdownStartAt} = getCountdownWindow(concert);
  return countdownStartAt === null
    ? []
    : [{kind: 'countdown', concert, fireAt: countdownStartAt}];
}

/**
 * Returns the notifications that belong on the device, earliest first: those
 * that are due, and the nearest pending ones. `concerts` is in `startAt` order.
 */
export function planNotifications(
  concerts: ResolvedConcert[],
  settings: ReminderSettings,
  nowMs: number,
): PlannedNotification[] {
  const notifications = [
    ...concerts.flatMap(concert => planReminders(concert, settings)),
    ...concerts.flatMap(planCountdown).slice(0, MAX_COUNTDOWN_COUNT),
  ];
  const [pending, due] = partition(
    sortBy(notifications, ['fireAt']),
    notification => notification.fireAt > nowMs,
  );
  return [...due, ...pending.slice(0, MAX_PENDING_COUNT)];
}
