import {partition, sortBy} from 'es-toolkit';
import {getMorningAfterAt} from '../concerts/concertDay';
import type {ResolvedConcert} from '../concerts/resolvedConcert';
import {listConcertReminders, type ReminderSettings} from './concertReminders';
import {getCountdownWindow} from './countdownWindow';

/** Android's limit; iOS allows 64. */
const MAX_PENDING_COUNT = 50;
/** iOS counts scheduled Live Activities towards a small limit for each app. */
const MAX_COUNTDOWN_COUNT = 3;

export interface PlannedNotification {
  kind: 'reminder' | 'countdown' | 'morningAfter';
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

function planMorningAfter(concert: ResolvedConcert): PlannedNotification {
  return {kind: 'morningAfter', concert, fireAt: getMorningAfterAt(concert)};
}

/**
 * Returns the notifications that belong on the device, earliest first: those
 * that are due, and the nearest pending ones. `concerts` is in `startAt` order.
 * Each of `unratedConcerts` gets a notification on the morning after.
 */
export function planNotifications(
  concerts: ResolvedConcert[],
  unratedConcerts: ResolvedConcert[],
  settings: ReminderSettings,
  nowMs: number,
): PlannedNotification[] {
  const notifications = [
    ...concerts.flatMap(concert => planReminders(concert, settings)),
    ...concerts.flatMap(planCountdown).slice(0, MAX_COUNTDOWN_COUNT),
    ...unratedConcerts.map(planMorningAfter),
  ];
  const [pending, due] = partition(
    sortBy(notifications, ['fireAt']),
    notification => notification.fireAt > nowMs,
  );
  return [...due, ...pending.slice(0, MAX_PENDING_COUNT)];
}
