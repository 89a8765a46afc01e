import type {Database} from '@nozbe/watermelondb';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {selectArtist} from '../../../database/queries/artistQueries';
import type {Page} from '../../../database/queries/pageQueries';
import {
  selectSongPage,
  type HeardSong,
  type SongQuery,
} from '../../../database/queries/songQueries';
import {
  selectPerformances,
  type Performances,
} from '../../songs/queries/selectPerformances';

const SONG_RANGE = {offset: 0, limit: 10};

export interface TourDetails extends Performances {
  artist: ArtistSummary;
  filter: ConcertFilter;
  songQuery: SongQuery;
  songs: Page<HeardSong>;
}

/** Returns null if the artist has no concert on a tour of that name. */
export async function selectTourDetails(
  database: Database,
  tourName: string,
  artistId: string,
  nowMs: number,
): Promise<TourDetails | null> {
  const artist = await selectArtist(database, artistId);
  if (artist === null) return null;
  const filter = {tourName, artistIds: [artist.id]};
  const songQuery: SongQuery = {
    artistId: artist.id,
    filter: {...filter, statuses: ['attended']},
  };
  const [performances, songs] = await Promise.all([
    selectPerformances(database, filter, nowMs),
    selectSongPage(database, songQuery, SONG_RANGE, nowMs),
  ]);
  if (performances.concerts.totalCount === 0) return null;
  return {...performances, artist, filter, songQuery, songs};
}
