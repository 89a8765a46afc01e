import type {RecordFields} from '@stublight/domain/records/recordTypes';
import {deriveSetlistItemId} from '@stublight/domain/records/setlistItemIds';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {planCreation, planUserEdit, type RecordChange} from './recordChanges';

/**
 * Derives each id from the title, so two devices that add one song create one record.
 * A reprise takes the next id that is not in `existingIds`, the concert's undeleted items.
 */
export function planSetlistItemCreations(
  items: RecordFields<'setlist_items'>[],
  existingIds: string[],
): RecordChange[] {
  const usedIds = new Set(existingIds);
  return items.map(item => {
    let occurrence = 0;
    let id = deriveSetlistItemId(item, occurrence);
    while (usedIds.has(id)) {
      occurrence += 1;
      id = deriveSetlistItemId(item, occurrence);
    }
    usedIds.add(id);
    return planCreation('setlist_items', id, item);
  });
}

/** For an artist who has no songs in the concert yet. */
export function planSetlistCreation(
  concertId: string,
  artistId: string,
  songs: SetlistSong[],
): RecordChange[] {
  return planSetlistItemCreations(
    songs.map((song, position) => ({...song, concertId, artistId, position})),
    [],
  );
}

export function planSetlistOrder(orderedItemIds: string[]): RecordChange[] {
  return orderedItemIds.map((id, position) =>
    planUserEdit('setlist_items', id, {position}),
  );
}
