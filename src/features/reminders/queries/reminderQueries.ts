import type {Database} from '@nozbe/watermelondb';
import {groupBy, mapValues} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {deriveId} from '@stublight/domain/records/recordIds';
import {
  DEFAULT_REMINDER_HOURS,
  listAvailableReminders,
  listConcertReminders,
  type ConcertReminder,
  type ReminderSettings,
} from '@stublight/domain/reminders/concertReminders';
import {
  selectRecords,
  toSqlList,
  excludeDeleted,
} from '../../../database/selectRows';

/** An account has one preferences record, with this id on every device. */
export const PREFERENCES_ID = deriveId('preferences');

export async function selectReminderSettings(
  database: Database,
  concertIds: string[],
): Promise<ReminderSettings> {
  const [[preferences], reminders] = await Promise.all([
    selectRecords(database, 'preferences', sql`id = ${PREFERENCES_ID}`),
    selectRecords(
      database,
      'reminders',
      sql`concertId in ${toSqlList(concertIds)} and ${excludeDeleted('reminders')}`,
    ),
  ]);
  return {
    defaultHours: preferences
      ? preferences.reminderDefaultHours
      : DEFAULT_REMINDER_HOURS,
    offsetsByConcertId: mapValues(
      groupBy(reminders, reminder => reminder.concertId),
      group => group.map(reminder => reminder.offsetMinutes),
    ),
  };
}

interface ReminderSchedule {
  /** Those that have yet to fire. */
  reminders: ConcertReminder[];
  /** Those that the user can add. */
  options: ConcertReminder[];
}

export async function selectReminderSchedule(
  database: Database,
  concert: ResolvedConcert,
  nowMs: number,
): Promise<ReminderSchedule> {
  const settings = await selectReminderSettings(database, [concert.id]);
  return {
    reminders: listConcertReminders(concert, settings).filter(
      reminder => reminder.fireAt > nowMs,
    ),
    options: listAvailableReminders(concert, settings, nowMs),
  };
}
