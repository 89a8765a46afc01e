import type {Pool} from 'pg';
import {
  toScheduleInput,
  type ConcertSchedule,
} from '@stublight/domain/concerts/concertSchedule';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import type {Concert} from '@stublight/domain/records/recordTypes';
import type {SharedTicket} from '@stublight/domain/sharing/sharingSchemas';
import {selectCanonicalRecords} from './selectCanonicalRecords';

const TOKEN_PATTERN = /^[\w-]+$/;

type SharedConcert = ConcertSchedule &
  Pick<Concert, 'id' | 'venueId' | 'status' | 'tourName' | 'festivalName'> & {
    userId: string;
  };

async function selectSharedConcert(
  pool: Pool,
  token: string,
): Promise<SharedConcert | undefined> {
  if (!TOKEN_PATTERN.test(token)) return undefined;
  const {rows} = await pool.query<SharedConcert>(
    `select id, status, user_id as "userId", venue_id as "venueId", tour_name as "tourName",
       festival_name as "festivalName", start_at as "startAt", end_at as "endAt", timezone,
       local_date as "localDate", date_precision as "datePrecision"
     from concerts where share_token = $1 and deleted_at is null`,
    [token],
  );
  return rows[0];
}

/** If concurrent edits have removed every entry, the one removed last counts. */
async function selectLineupArtistIds(
  pool: Pool,
  {userId, id}: SharedConcert,
): Promise<string[]> {
  const {rows} = await pool.query<{artistId: string; isDeleted: boolean}>(
    `select artist_id as "artistId", deleted_at is not null as "isDeleted"
     from concert_artists where user_id = $1 and concert_id = $2
     order by deleted_at desc nulls first, role <> 'headliner', position, id`,
    [userId, id],
  );
  return rows
    .filter((row, index) => !row.isDeleted || index === 0)
    .map(row => row.artistId);
}

async function selectPlaylist(
  pool: Pool,
  {userId, id}: SharedConcert,
): Promise<SharedTicket['playlist']> {
  const {rows} = await pool.query<SharedTicket['playlist'][number]>(
    `select title, artist_name as "artistName", artwork_url as "artworkUrl", song_url as "songUrl"
     from playlist_tracks where user_id = $1 and concert_id = $2 and deleted_at is null
     order by position, id`,
    [userId, id],
  );
  return rows;
}

/** Returns undefined for a revoked or unknown token, and for a deleted concert. */
export async function selectSharedTicket(
  pool: Pool,
  token: string,
): Promise<SharedTicket | undefined> {
  const concert = await selectSharedConcert(pool, token);
  if (concert === undefined) return undefined;

  const {userId, venueId, festivalName, tourName} = concert;
  const artistIds = await selectLineupArtistIds(pool, concert);
  const artists = await selectCanonicalRecords(
    pool,
    userId,
    'artists',
    artistIds,
  );
  const [venue] = await selectCanonicalRecords(pool, userId, 'venues', [
    venueId,
  ]);
  const [headliner] = artists;
  // The account can be deleted between the selects.
  if (headliner === undefined || venue === undefined) return undefined;

  const {date, startTime} = toScheduleInput(concert);
  return {
    title: getConcertTitle({festivalName, headliner}),
    artistNames: artists.map(artist => artist.name),
    imageUrl: headliner.imageUrl,
    tourName,
    venue: {name: venue.name, city: venue.city},
    date,
    startTime,
    ...(concert.status === 'cancelled' && {isCancelled: true}),
    playlist: await selectPlaylist(pool, concert),
  };
}
