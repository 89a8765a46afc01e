import {createRandomId} from '@stublight/domain/records/recordIds';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {planCreation, planUserEdit, type RecordChange} from './recordChanges';

export function planSetlistCreation(
  concertId: string,
  artistId: string,
  songs: SetlistSong[],
  firstPosition = 0,
): RecordChange[] {
  return songs.map((song, index) =>
    planCreation('setlist_items', createRandomId(), {
      ...song,
      concertId,
      artistId,
      position: firstPosition + index,
    }),
  );
}

export function planSetlistOrder(orderedItemIds: string[]): RecordChange[] {
  return orderedItemIds.map((id, position) =>
    planUserEdit('setlist_items', id, {position}),
  );
}
