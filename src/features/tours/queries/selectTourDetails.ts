import type {Database} from '@nozbe/watermelondb';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {
  ArtistSummary,
  ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import {selectArtist} from '../../../database/queries/artistQueries';
import {
  selectConcertPage,
  type Page,
} from '../../../database/queries/pageQueries';
import {
  selectAttendance,
  type Attendance,
} from '../../../database/queries/selectAttendance';
import {
  selectSongPage,
  type HeardSong,
  type SongQuery,
} from '../../../database/queries/songQueries';

const CONCERT_RANGE = {offset: 0, limit: 20};
const SONG_RANGE = {offset: 0, limit: 10};

export interface TourDetails {
  artist: ArtistSummary;
  filter: ConcertFilter;
  songQuery: SongQuery;
  attendance: Attendance;
  concerts: Page<ResolvedConcert>;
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
  const [attendance, concerts, songs] = await Promise.all([
    selectAttendance(database, filter, nowMs),
    selectConcertPage(database, {filter}, CONCERT_RANGE, nowMs),
    selectSongPage(database, songQuery, SONG_RANGE, nowMs),
  ]);
  if (concerts.totalCount === 0) return null;
  return {artist, filter, songQuery, attendance, concerts, songs};
}
