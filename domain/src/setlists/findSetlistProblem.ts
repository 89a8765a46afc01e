import {MAX_NAME_LENGTH, MAX_SHORT_NOTE_LENGTH} from '../limits';
import type {SetlistSong} from './parseSetlistText';

export const MAX_SETLIST_SIZE = 200;

/** Returns why `songs` cannot be one artist's setlist, or undefined if they can. */
export function findSetlistProblem(
  songs: SetlistSong[],
): 'tooManySongs' | 'lineTooLong' | undefined {
  if (songs.length > MAX_SETLIST_SIZE) return 'tooManySongs';
  const hasLongLine = songs.some(
    ({title, note}) =>
      title.length > MAX_NAME_LENGTH ||
      (note ?? '').length > MAX_SHORT_NOTE_LENGTH,
  );
  return hasLongLine ? 'lineTooLong' : undefined;
}
