import {sortBy, uniq, uniqBy} from 'es-toolkit';
import {MAX_NOTES_VERSION_COUNT} from '../limits';
import {deriveId} from './recordIds';
import type {Concert} from './recordTypes';

type NotesVersion = NonNullable<Concert['notesVersions']>[number];
type VersionedNotes = Pick<Concert, 'notes' | 'notesVersions'>;

/** The id sorts by the time of the edit, and is the same wherever it is derived. */
export function createNotesVersion(notes: string, timestamp = 0): NotesVersion {
  const prefix = String(timestamp).padStart(14, '0');
  return {
    id: `${prefix}-${deriveId(prefix, notes).slice(0, 8)}`,
    text: notes.trim() === '' ? null : notes,
  };
}

/** Returns the union, in which an erased text stays erased. */
export function mergeNotesVersions(versions: NotesVersion[]): NotesVersion[] {
  return uniqBy(
    sortBy(versions, ['id', version => version.text ?? '']),
    version => version.id,
  ).slice(-MAX_NOTES_VERSION_COUNT);
}

/** Returns the versions that hold `text`, with that text erased. */
export function eraseNotesVersions(
  {notesVersions}: VersionedNotes,
  text: string,
): NotesVersion[] {
  return (notesVersions ?? [])
    .filter(version => version.text === text)
    .map(({id}) => ({id, text: null}));
}

/** Returns the texts that lost to an edit whose author had not seen them. */
export function findNotesConflicts({
  notes,
  notesVersions,
}: VersionedNotes): string[] {
  return uniq(
    (notesVersions ?? []).flatMap(({text}) =>
      text === null || text === notes ? [] : text,
    ),
  );
}
