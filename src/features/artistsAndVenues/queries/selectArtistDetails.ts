import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {selectArtist} from '../../../database/queries/artistQueries';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {buildAttendanceFilter} from '../../../database/queries/buildEntityFilter';
import {buildMergedIdsSql} from '../../../database/queries/mergeSql';
import {
  selectWishlistEntry,
  type WishlistEntry,
} from '../../../database/queries/wishlistQueries';
import {selectRows, excludeDeleted} from '../../../database/selectRows';
import {selectEntityHistory, type EntityHistory} from './selectEntityHistory';

export interface HeardSong {
  title: string;
  concertCount: number;
}

interface ArtistDetails {
  artist: ArtistSummary;
  history: EntityHistory;
  mostHeardSongs: HeardSong[];
  wishlistEntry: WishlistEntry | null;
}

const MAX_SONG_COUNT = 5;

function selectMostHeardSongs(
  database: Database,
  artistId: string,
  nowMs: number,
): Promise<HeardSong[]> {
  return selectRows(
    database,
    sql`select min(item.title) as title, count(distinct item.concertId) as concertCount
        from setlist_items item join concerts on concerts.id = item.concertId
        where ${excludeDeleted('item')} and item.artistId in ${buildMergedIdsSql('artists', [artistId])}
          and ${buildConcertCondition(buildAttendanceFilter('artists', artistId), nowMs)}
        group by item.normalizedTitle
        order by concertCount desc, item.normalizedTitle limit ${MAX_SONG_COUNT}`,
  );
}

/** Follows merges. Returns null for an unknown `artistId`. */
export async function selectArtistDetails(
  database: Database,
  artistId: string,
  nowMs: number,
): Promise<ArtistDetails | null> {
  const artist = await selectArtist(database, artistId);
  if (artist === null) return null;
  const [history, mostHeardSongs, wishlistEntry] = await Promise.all([
    selectEntityHistory(database, 'artists', artist.id, nowMs),
    selectMostHeardSongs(database, artist.id, nowMs),
    selectWishlistEntry(database, artist.id),
  ]);
  return {artist, history, mostHeardSongs, wishlistEntry};
}
