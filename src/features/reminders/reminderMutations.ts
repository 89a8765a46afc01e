import type {Database} from '@nozbe/watermelondb';
import {deriveId} from '@stublight/domain/records/recordIds';
import type {Reminder} from '@stublight/domain/records/recordTypes';
import {DEFAULT_REMINDER_HOURS} from '@stublight/domain/reminders/concertReminders';
import {
  planCreation,
  planDeletion,
  planUserEdit,
  type RecordChange,
} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {PREFERENCES_ID} from './queries/reminderQueries';

type ReminderKey = Pick<Reminder, 'concertId' | 'offsetMinutes'>;

function getReminderId({concertId, offsetMinutes}: ReminderKey): string {
  return deriveId('reminders', concertId, String(offsetMinutes));
}

export function planReminderCreation(reminder: ReminderKey): RecordChange {
  return planCreation('reminders', getReminderId(reminder), reminder);
}

export function addReminder(
  database: Database,
  reminder: ReminderKey,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [planReminderCreation(reminder)]);
}

export function removeReminder(
  database: Database,
  reminder: ReminderKey,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planDeletion('reminders', getReminderId(reminder), nowMs),
  ]);
}

/**
 * A creation stamps no field, so its value would lose a merge to any earlier
 * choice. The record therefore starts with another value and is edited to `hours`.
 */
export function setReminderDefaultHours(
  database: Database,
  hours: number | null,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planCreation('preferences', PREFERENCES_ID, {
      reminderDefaultHours: hours === null ? DEFAULT_REMINDER_HOURS : null,
    }),
    planUserEdit('preferences', PREFERENCES_ID, {reminderDefaultHours: hours}),
  ]);
}
