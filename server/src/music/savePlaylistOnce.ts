import type {LibraryPlaylist} from '@stublight/domain/music/playlistSchemas';
import type {Queryable} from '../database/createPool';
import {HttpError} from '../http/HttpError';
import {hashToken} from '../secrets';
import {
  acquireLease,
  findLeasePlaylistId,
  releaseLease,
  setLeasePlaylistId,
} from './playlistSaveLeases';
import {
  createLibraryPlaylist,
  findPlaylistIdByDescription,
  type LibraryContext,
} from './userLibrary';

const IDEMPOTENCY_KEY_LENGTH = 10;

/** After any other error, the playlist may have been created. */
const REFUSAL_CODES = [
  'provider_busy',
  'music_link_required',
  'music_subscription_required',
];

function deriveIdempotencyKey({concertId, songIds}: LibraryPlaylist): string {
  return hashToken([concertId, ...songIds].join()).slice(
    0,
    IDEMPOTENCY_KEY_LENGTH,
  );
}

/**
 * Returns the library id of the playlist with this concert and these songs,
 * creating it if there is none. Apple Music has neither idempotent creation nor
 * deletion, so the description carries a key by which a retry finds the playlist,
 * and a lease blocks retries until the library has had time to list it.
 */
export async function savePlaylistOnce(
  database: Queryable,
  library: LibraryContext,
  userId: string,
  playlist: LibraryPlaylist,
): Promise<string> {
  const idempotencyKey = deriveIdempotencyKey(playlist);
  const leaseKey = {userId, idempotencyKey};
  const existingId =
    (await findLeasePlaylistId(database, leaseKey)) ??
    (await findPlaylistIdByDescription(library, idempotencyKey));
  if (existingId !== undefined) return existingId;

  if (!(await acquireLease(database, leaseKey))) {
    throw new HttpError(
      409,
      'playlist_pending',
      `The save with idempotencyKey ${idempotencyKey} is not confirmed yet`,
    );
  }
  try {
    const playlistId = await createLibraryPlaylist(library, {
      ...playlist,
      description: `${playlist.description} #${idempotencyKey}`,
    });
    await setLeasePlaylistId(database, leaseKey, playlistId);
    return playlistId;
  } catch (error) {
    if (error instanceof HttpError && REFUSAL_CODES.includes(error.code))
      await releaseLease(database, leaseKey);
    throw error;
  }
}
