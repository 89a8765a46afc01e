import {planCreation, type RecordChange} from './recordChanges';
import {createRandomId} from '@stublight/domain/records/recordIds';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';

export function planSetlistCreation(
  concertId: string,
  artistId: string,
  songs: SetlistSong[],
): RecordChange[] {
  return songs.map((song, position) =>
    planCreation('setlist_items', createRandomId(), {
      ...song,
      concertId,
      artistId,
      position,
    }),
  );
}
