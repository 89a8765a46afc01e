import type {Queryable} from '../database/createPool';
import {createRandomToken, hashToken} from '../secrets';

export const LINK_STATE_LIFETIME_MINUTES = 15;

interface MusicLink {
  encryptedUserToken: string;
  storefront: string;
}

export async function findMusicLink(
  database: Queryable,
  userId: string,
): Promise<MusicLink | undefined> {
  const {rows} = await database.query<MusicLink>(
    `select encrypted_user_token as "encryptedUserToken", storefront
     from music_links where user_id = $1`,
    [userId],
  );
  return rows[0];
}

/** Also cancels a pending link, and forgets the saves to the linked library. */
export async function deleteMusicLink(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query(
    `with deleted_states as (delete from music_link_states where user_id = $1),
       deleted_leases as (delete from playlist_save_leases where user_id = $1)
     delete from music_links where user_id = $1`,
    [userId],
  );
}

/** Replaces the user's pending state value, of which only the hash is stored. */
export async function createLinkState(
  database: Queryable,
  userId: string,
): Promise<string> {
  const state = createRandomToken();
  await database.query(
    `insert into music_link_states (state_hash, user_id, expires_at)
     values ($1, $2, now() + make_interval(mins => $3))
     on conflict (user_id) do update set state_hash = excluded.state_hash, expires_at = excluded.expires_at`,
    [hashToken(state), userId, LINK_STATE_LIFETIME_MINUTES],
  );
  return state;
}

export async function isLinkStateValid(
  database: Queryable,
  state: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'select from music_link_states where state_hash = $1 and expires_at > now()',
    [hashToken(state)],
  );
  return rowCount === 1;
}

/** Consumes `state` and stores `link` for its user. Resolves with false if `state` is used or expired. */
export async function completeMusicLink(
  database: Queryable,
  state: string,
  link: MusicLink,
): Promise<boolean> {
  const {rowCount} = await database.query(
    `with consumed as (
       delete from music_link_states where state_hash = $1 and expires_at > now() returning user_id
     )
     insert into music_links (user_id, encrypted_user_token, storefront)
     select user_id, $2, $3 from consumed
     on conflict (user_id) do update set
       encrypted_user_token = excluded.encrypted_user_token, storefront = excluded.storefront`,
    [hashToken(state), link.encryptedUserToken, link.storefront],
  );
  return rowCount === 1;
}
