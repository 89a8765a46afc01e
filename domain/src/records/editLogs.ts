import {
  applyCompanionToggles,
  mergeCompanionToggles,
  toggleCompanions,
} from './companionToggles';
import {
  createNotesVersion,
  eraseNotesVersions,
  mergeNotesVersions,
} from './notesVersions';
import type {Concert} from './recordTypes';

// A concert's edit logs keep what the last write to `notes` or `companions` would
// lose. They merge by union, and are null until the field's first logged edit.

export const EDIT_LOG_FIELDS = ['notesVersions', 'companionToggles'] as const;

type EditLogs = Pick<Concert, (typeof EDIT_LOG_FIELDS)[number]>;

/** The values that an edit's author saw and replaced. */
export type SeenFields = Partial<Pick<Concert, 'notes' | 'companions'>>;

function mergeLogs<Entry>(
  mergeEntries: (entries: Entry[]) => Entry[],
  left: Entry[] | null,
  right?: Entry[] | null,
): Entry[] | null {
  return right ? mergeEntries([...(left ?? []), ...right]) : left;
}

export function mergeEditLogs(
  left: EditLogs,
  right: Partial<EditLogs>,
): EditLogs {
  return {
    notesVersions: mergeLogs(
      mergeNotesVersions,
      left.notesVersions,
      right.notesVersions,
    ),
    companionToggles: mergeLogs(
      mergeCompanionToggles,
      left.companionToggles,
      right.companionToggles,
    ),
  };
}

/** Logs an edit of each field in `seenFields` to the value that `concert` has. */
export function logConcertEdit(
  concert: Concert,
  seenFields: SeenFields,
): Concert {
  const logged = {...concert};
  if (seenFields.notes !== undefined) {
    logged.notesVersions = mergeNotesVersions([
      ...(concert.notesVersions ?? []),
      ...eraseNotesVersions(concert, seenFields.notes),
      createNotesVersion(concert.notes, concert.fieldTimestamps.notes),
    ]);
  }
  if (seenFields.companions !== undefined) {
    logged.companionToggles = toggleCompanions(
      concert.companionToggles ?? [],
      seenFields.companions,
      concert.companions,
    );
    logged.companions = applyCompanionToggles(logged);
  }
  return logged;
}
