import {deriveId, deriveUsableId} from '@stublight/domain/records/recordIds';
import type {RecordFields} from '@stublight/domain/records/recordTypes';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {normalizeText} from '@stublight/domain/text/normalizeText';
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
    const id = deriveUsableId(
      'reprise',
      deriveId(item.concertId, item.artistId, normalizeText(item.title)),
      usedIds,
    );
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
