import type {Database} from '@nozbe/watermelondb';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {deriveId} from '@stublight/domain/records/recordIds';
import {selectConcert} from '../queries/concertQueries';
import {
  selectWishlist,
  selectWishlistEntry,
  type WishlistEntry,
} from '../queries/wishlistQueries';
import {loadArtistResolver} from './artistResolver';
import {planCreation, planDeletion, planUserEdit} from './recordChanges';
import {writeChanges} from './writeChanges';

/** An artist who is already on the wishlist keeps their item and its note. */
export function addWishlistItem(
  database: Database,
  artist: ArtistInput,
  note: string | null,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const resolveArtist = await loadArtistResolver(database, [artist]);
    const {artistId, changes} = resolveArtist(artist);
    if (await selectWishlistEntry(database, artistId)) return changes;
    return [
      ...changes,
      planCreation('wishlist_items', deriveId('wishlist_items', artistId), {
        artistId,
        note,
      }),
    ];
  });
}

/** Stores `note` on the entry's first item, and clears the notes of the others. */
export function editWishlistNote(
  database: Database,
  {itemIds}: WishlistEntry,
  note: string,
  nowMs: number,
): Promise<void> {
  const storedNote = note.trim() || null;
  return writeChanges(database, nowMs, () =>
    itemIds.map((id, index) =>
      planUserEdit('wishlist_items', id, {
        note: index === 0 ? storedNote : null,
      }),
    ),
  );
}

export function removeWishlistEntry(
  database: Database,
  {itemIds}: WishlistEntry,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () =>
    itemIds.map(id => planDeletion('wishlist_items', id, nowMs)),
  );
}

export function restoreWishlistEntry(
  database: Database,
  {itemIds}: WishlistEntry,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () =>
    itemIds.map(id => planUserEdit('wishlist_items', id, {deletedAt: null})),
  );
}

/** If the concert is upcoming, removes the entries of its artists and returns them. */
export async function removeBookedWishlistEntries(
  database: Database,
  concertId: string,
  nowMs: number,
): Promise<WishlistEntry[]> {
  const concert = await selectConcert(database, concertId, nowMs);
  if (concert?.status !== 'upcoming') return [];
  const entries = (await selectWishlist(database)).filter(entry =>
    concert.lineup.some(({artist}) => artist.id === entry.artist.id),
  );
  for (const entry of entries)
    await removeWishlistEntry(database, entry, nowMs);
  return entries;
}
