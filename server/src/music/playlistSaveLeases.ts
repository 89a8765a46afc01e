import type {Queryable} from '../database/createPool';

const LEASE_SECONDS = 120;

export interface LeaseKey {
  userId: string;
  idempotencyKey: string;
}

/** Resolves with false while an earlier request holds the lease. */
export async function acquireLease(
  database: Queryable,
  {userId, idempotencyKey}: LeaseKey,
): Promise<boolean> {
  await database.query(
    'delete from playlist_save_leases where user_id = $1 and expires_at <= now()',
    [userId],
  );
  const {rowCount} = await database.query(
    `insert into playlist_save_leases (user_id, idempotency_key, expires_at)
     values ($1, $2, now() + make_interval(secs => $3))
     on conflict do nothing`,
    [userId, idempotencyKey, LEASE_SECONDS],
  );
  return rowCount === 1;
}

export async function releaseLease(
  database: Queryable,
  {userId, idempotencyKey}: LeaseKey,
): Promise<void> {
  await database.query(
    'delete from playlist_save_leases where user_id = $1 and idempotency_key = $2',
    [userId, idempotencyKey],
  );
}

export async function setLeasePlaylistId(
  database: Queryable,
  {userId, idempotencyKey}: LeaseKey,
  playlistId: string,
): Promise<void> {
  await database.query(
    'update playlist_save_leases set playlist_id = $3 where user_id = $1 and idempotency_key = $2',
    [userId, idempotencyKey, playlistId],
  );
}

export async function findLeasePlaylistId(
  database: Queryable,
  {userId, idempotencyKey}: LeaseKey,
): Promise<string | undefined> {
  const {rows} = await database.query<{playlistId: string}>(
    `select playlist_id as "playlistId" from playlist_save_leases
     where user_id = $1 and idempotency_key = $2 and playlist_id is not null and expires_at > now()`,
    [userId, idempotencyKey],
  );
  return rows[0]?.playlistId;
}
