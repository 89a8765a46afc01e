import type {Database} from '@nozbe/watermelondb';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {selectArtist} from '../../../database/queries/artistQueries';
import type {Page} from '../../../database/queries/pageQueries';
import {
  selectSongPage,
  type HeardSong,
  type SongQuery,
} from '../../../database/queries/songQueries';
import {
  selectWishlistEntry,
  type WishlistEntry,
} from '../../../database/queries/wishlistQueries';
import {selectEntityHistory, type EntityHistory} from './selectEntityHistory';

interface ArtistDetails {
  artist: ArtistSummary;
  history: EntityHistory;
  songQuery: SongQuery;
  songs: Page<HeardSong>;
  wishlistEntry: WishlistEntry | null;
}

const SONG_RANGE = {offset: 0, limit: 5};

/** Follows merges. Returns null for an unknown `artistId`. */
export async function selectArtistDetails(
  database: Database,
  artistId: string,
  nowMs: number,
): Promise<ArtistDetails | null> {
  const artist = await selectArtist(database, artistId);
  if (artist === null) return null;
  const songQuery: SongQuery = {
    artistId: artist.id,
    filter: {statuses: ['attended']},
  };
  const [history, songs, wishlistEntry] = await Promise.all([
    selectEntityHistory(database, 'artists', artist.id, nowMs),
    selectSongPage(database, songQuery, SONG_RANGE, nowMs),
    selectWishlistEntry(database, artist.id),
  ]);
  return {artist, history, songQuery, songs, wishlistEntry};
}
