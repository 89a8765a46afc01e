import type {PoolClient} from 'pg';
import {allocateVersions} from '../users/syncVersions';

/** Deletes the concerts with their child records, and publishes their ids to the user's devices. */
export async function purgeConcerts(
  client: PoolClient,
  userId: string,
  concertIds: string[],
): Promise<void> {
  if (concertIds.length === 0) return;
  const firstVersion = await allocateVersions(
    client,
    userId,
    concertIds.length,
  );
  await client.query(
    'delete from concerts where user_id = $1 and id = any($2)',
    [userId, concertIds],
  );
  await client.query(
    `insert into purged_concerts (user_id, id, version)
     select $1, id, $3 + ordinality - 1 from unnest($2::uuid[]) with ordinality as id
     on conflict (user_id, id) do update set version = excluded.version`,
    [userId, concertIds, firstVersion],
  );
}
