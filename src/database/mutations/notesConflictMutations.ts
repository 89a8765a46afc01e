import type {Database} from '@nozbe/watermelondb';
import {
  createNotesVersion,
  eraseNotesVersions,
} from '@stublight/domain/records/notesVersions';
import type {Concert} from '@stublight/domain/records/recordTypes';
import {planUserEdit} from './recordChanges';
import {writeChanges} from './writeChanges';

/** Erases `conflictText` and sets the notes. `concert` is the version that the user saw. */
export function resolveNotesConflict(
  database: Database,
  concert: Concert,
  conflictText: string,
  notes: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planUserEdit(
      'concerts',
      concert.id,
      {
        notes: notes === concert.notes ? undefined : notes,
        notesVersions: eraseNotesVersions(concert, conflictText),
      },
      {seenFields: concert},
    ),
  ]);
}

/** Undoes `resolveNotesConflict` for the same `concert` and `conflictText`. */
export function reopenNotesConflict(
  database: Database,
  {id, notes}: Concert,
  conflictText: string,
  nowMs: number,
): Promise<void> {
  // Two edits, since the first erases every version that has the replaced text.
  return writeChanges(database, nowMs, () => [
    planUserEdit('concerts', id, {notes}),
    planUserEdit('concerts', id, {
      notesVersions: [createNotesVersion(conflictText, nowMs)],
    }),
  ]);
}
