import type {Database} from '@nozbe/watermelondb';
import {difference} from 'es-toolkit';
import {
  filterByTitle,
  omitDoubledSongs,
} from '@stublight/domain/setlists/omitDoubledSongs';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {
  planDeletion,
  planUserEdit,
} from '../../database/mutations/recordChanges';
import {planSetlistItemCreations} from '../../database/mutations/setlistChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {
  selectSetlistItemIds,
  selectSetlistItems,
  selectStoredSetlistItems,
  type SetlistKey,
} from './queries/setlistQueries';

export function appendSongs(
  database: Database,
  setlistKey: SetlistKey,
  songs: SetlistSong[],
  nowMs: number,
): Promise<void> {
  const {concertId, artistId} = setlistKey;
  return writeChanges(database, nowMs, async () => {
    const items = await selectSetlistItems(database, setlistKey);
    const firstPosition = (items.at(-1)?.position ?? -1) + 1;
    return planSetlistItemCreations(
      songs.map((song, index) => ({
        ...song,
        concertId,
        // Under another stored artist, a reprise would count as doubled.
        artistId: filterByTitle(items, song.title)[0]?.artistId ?? artistId,
        position: firstPosition + index,
      })),
      await selectSetlistItemIds(database, concertId),
    );
  });
}

/** Also deletes the items that these hide as doubled, which would otherwise take their place. */
export function editSetlistItems(
  database: Database,
  setlistKey: SetlistKey,
  itemIds: string[],
  edit: Partial<SetlistSong> | {deletedAt: number | null},
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const items = await selectStoredSetlistItems(database, setlistKey);
    const hiddenItems = difference(items, omitDoubledSongs(items));
    return [
      ...items
        .filter(item => itemIds.includes(item.id))
        .flatMap(item => filterByTitle(hiddenItems, item.title))
        .map(item => planDeletion('setlist_items', item.id, nowMs)),
      ...itemIds.map(id => planUserEdit('setlist_items', id, edit)),
    ];
  });
}
