import {millisecondsInMinute, minutesInHour} from 'date-fns/constants';
import {sortBy, uniq} from 'es-toolkit';

export const DEFAULT_REMINDER_HOURS = 24;
export const REMINDER_HOUR_OPTIONS = [1, 3, 6, 12, 24, 48, 168];

export interface ReminderSettings {
  /** Null turns the default reminder off. */
  defaultHours: number | null;
  /** The offsets in minutes of the reminders that the user added. */
  offsetsByConcertId: Record<string, number[]>;
}

export interface ConcertReminder {
  offsetMinutes: number;
  fireAt: number;
  isDefault: boolean;
}

interface ConcertStart {
  id: string;
  startAt: number;
}

/** An offset is elapsed time, so a daylight-saving change shifts the wall-clock time of `fireAt`. */
function getFireAt({startAt}: ConcertStart, offsetMinutes: number): number {
  return startAt - offsetMinutes * millisecondsInMinute;
}

/** Returns the default and the added reminders, past ones included, earliest first. */
export function listConcertReminders(
  concert: ConcertStart,
  {defaultHours, offsetsByConcertId}: ReminderSettings,
): ConcertReminder[] {
  const defaultOffsets =
    defaultHours === null ? [] : [defaultHours * minutesInHour];
  const addedOffsets = offsetsByConcertId[concert.id] ?? [];
  const reminders = uniq([...defaultOffsets, ...addedOffsets]).map(
    offsetMinutes => ({
      offsetMinutes,
      fireAt: getFireAt(concert, offsetMinutes),
      isDefault: defaultOffsets.includes(offsetMinutes),
    }),
  );
  return sortBy(reminders, ['fireAt']);
}

/** Returns the options that the concert does not have and that would fire after `nowMs`. */
export function listAvailableReminders(
  concert: ConcertStart,
  settings: ReminderSettings,
  nowMs: number,
): ConcertReminder[] {
  const usedOffsets = listConcertReminders(concert, settings).map(
    reminder => reminder.offsetMinutes,
  );
  return REMINDER_HOUR_OPTIONS.map(hours => hours * minutesInHour)
    .filter(offsetMinutes => !usedOffsets.includes(offsetMinutes))
    .map(offsetMinutes => ({
      offsetMinutes,
      fireAt: getFireAt(concert, offsetMinutes),
      isDefault: false,
    }))
    .filter(reminder => reminder.fireAt > nowMs);
}
