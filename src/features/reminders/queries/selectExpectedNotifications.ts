import type {Database} from '@nozbe/watermelondb';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {deriveId} from '@stublight/domain/records/recordIds';
import {getCountdownWindow} from '@stublight/domain/reminders/countdownWindow';
import {
  planNotifications,
  type PlannedNotification,
} from '@stublight/domain/reminders/planNotifications';
import {formatConcertStart} from '../../../components/concerts/formatConcertStart';
import {
  countDaysUntil,
  formatDaysUntil,
} from '../../../components/concerts/formatTimeUntil';
import {selectCurrentConcerts} from '../../../database/queries/selectCurrentConcerts';
import type {Formatters} from '../../../i18n/createFormatters';
import {i18n} from '../../../i18n/i18n';
import type {NotificationContent} from '../../../platform/Notifier';
import {selectReminderSettings} from './reminderQueries';

const MAX_CONCERT_COUNT = 200;

export interface ExpectedNotification {
  /** Derived from `fireAt` and `content`, so a change to either replaces the notification. */
  id: string;
  fireAt: number;
  content: NotificationContent;
}

function formatTitle({kind, concert, fireAt}: PlannedNotification): string {
  const title = getConcertTitle(concert);
  if (kind === 'countdown') return title;
  return i18n.t('notificationTitle', {
    ns: 'reminders',
    title,
    timeUntil: formatDaysUntil(countDaysUntil(concert, fireAt)),
  });
}

function toExpectedNotification(
  notification: PlannedNotification,
  formatters: Formatters,
): ExpectedNotification {
  const {kind, concert, fireAt} = notification;
  const content = {
    kind,
    concertId: concert.id,
    title: formatTitle(notification),
    body: `${concert.venue.name} · ${formatConcertStart(concert, formatters)}`,
    startAt: concert.startAt,
    expiresAt: getCountdownWindow(concert).expiresAt,
  };
  return {
    id: deriveId(String(fireAt), JSON.stringify(content)),
    fireAt,
    content,
  };
}

export async function selectExpectedNotifications(
  database: Database,
  formatters: Formatters,
  nowMs: number,
): Promise<ExpectedNotification[]> {
  const concerts = await selectCurrentConcerts(
    database,
    MAX_CONCERT_COUNT,
    nowMs,
  );
  const settings = await selectReminderSettings(
    database,
    concerts.map(concert => concert.id),
  );
  return planNotifications(concerts, settings, nowMs).map(notification =>
    toExpectedNotification(notification, formatters),
  );
}
