import type {Database} from '@nozbe/watermelondb';
import {loadArtistResolver} from './artistResolver';
import {planCreation} from './recordChanges';
import {writeChanges} from './writeChanges';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {deriveId} from '@stublight/domain/records/recordIds';

export function addWishlistItem(
  database: Database,
  artist: ArtistInput,
  note: string | null,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const resolveArtist = await loadArtistResolver(database, [artist]);
    const {artistId, changes} = resolveArtist(artist);
    return [
      ...changes,
      planCreation('wishlist_items', deriveId('wishlist_items', artistId), {
        artistId,
        note,
      }),
    ];
  });
}
