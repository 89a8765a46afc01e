import type {Database} from '@nozbe/watermelondb';
import {needsRatingPrompt} from '@stublight/domain/concerts/concertDay';
import {
  getConcertTitle,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {deriveId} from '@stublight/domain/records/recordIds';
import {getCountdownWindow} from '@stublight/domain/reminders/countdownWindow';
import {
  planNotifications,
  type PlannedNotification,
} from '@stublight/domain/reminders/planNotifications';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {formatConcertStart} from '../../../components/concerts/formatConcertStart';
import {
  countDaysUntil,
  formatDaysUntil,
} from '../../../components/concerts/formatTimeUntil';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {selectCurrentConcerts} from '../../../database/queries/selectCurrentConcerts';
import type {Formatters} from '../../../i18n/createFormatters';
import {i18n} from '../../../i18n/i18n';
import type {NotificationContent} from '../../../platform/Notifier';
import {selectReminderSettings} from './reminderQueries';

const MAX_CONCERT_COUNT = 200;
/** Covers the rating prompt of a concert of any length, in any timezone. */
const MAX_PROMPT_AGE_DAYS = 5;

export interface ExpectedNotification {
  /** Derived from `fireAt` and `content`, so a change to either replaces the notification. */
  id: string;
  fireAt: number;
  content: NotificationContent;
}

function formatTitle({kind, concert, fireAt}: PlannedNotification): string {
  const title = getConcertTitle(concert);
  if (kind === 'countdown') return title;
  if (kind === 'morningAfter')
    return i18n.t('reminders:morningAfterTitle', {title});
  return i18n.t('notificationTitle', {
    ns: 'reminders',
    title,
    timeUntil: formatDaysUntil(countDaysUntil(concert, fireAt)),
  });
}

function formatBody(
  {kind, concert}: PlannedNotification,
  formatters: Formatters,
): string {
  if (kind === 'morningAfter') return i18n.t('reminders:morningAfterBody');
  return `${concert.venue.name} · ${formatConcertStart(concert, formatters)}`;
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
    body: formatBody(notification, formatters),
    startAt: concert.startAt,
    expiresAt: getCountdownWindow(concert).expiresAt,
  };
  return {
    id: deriveId(String(fireAt), JSON.stringify(content)),
    fireAt,
    content,
  };
}

async function selectUnratedConcerts(
  database: Database,
  nowMs: number,
): Promise<ResolvedConcert[]> {
  const fromDate = addLocalDays(
    getDeviceLocalDate(nowMs),
    -MAX_PROMPT_AGE_DAYS,
  );
  const concerts = await selectConcerts(
    database,
    {filter: {fromDate}, order: 'oldest', limit: MAX_CONCERT_COUNT},
    nowMs,
  );
  return concerts.filter(concert => needsRatingPrompt(concert, nowMs));
}

export async function selectExpectedNotifications(
  database: Database,
  formatters: Formatters,
  isMorningAfterEnabled: boolean,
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
  const unratedConcerts = isMorningAfterEnabled
    ? await selectUnratedConcerts(database, nowMs)
    : [];
  return planNotifications(concerts, unratedConcerts, settings, nowMs).map(
    notification => toExpectedNotification(notification, formatters),
  );
}
