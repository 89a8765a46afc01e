import type {Pool, PoolClient} from 'pg';
import {runInTransaction} from '../database/runInTransaction';
import {HttpError} from '../http/HttpError';
import {createRandomToken} from '../secrets';
import {allocateVersions, lockUserRecords} from '../users/syncVersions';

/** A new version makes the user's devices pull the concert. */
async function writeShareToken(
  client: PoolClient,
  userId: string,
  concertId: string,
  shareToken: string | null,
): Promise<void> {
  const version = await allocateVersions(client, userId, 1);
  await client.query(
    'update concerts set share_token = $3, version = $4 where user_id = $1 and id = $2',
    [userId, concertId, shareToken, version],
  );
}

/** Keeps an existing token, so that sharing again breaks no link that was already sent. */
export function ensureShareToken(
  pool: Pool,
  userId: string,
  concertId: string,
): Promise<string> {
  return runInTransaction(pool, async client => {
    await lockUserRecords(client, userId);
    const {
      rows: [concert],
    } = await client.query<{shareToken: string | null}>(
      'select share_token as "shareToken" from concerts where user_id = $1 and id = $2 and deleted_at is null',
      [userId, concertId],
    );
    if (concert === undefined)
      throw new HttpError(
        404,
        'concert_not_found',
        `concertId ${concertId} is not a synced concert`,
      );
    if (concert.shareToken !== null) return concert.shareToken;

    const shareToken = createRandomToken();
    await writeShareToken(client, userId, concertId, shareToken);
    return shareToken;
  });
}

export function clearShareToken(
  pool: Pool,
  userId: string,
  concertId: string,
): Promise<void> {
  return runInTransaction(pool, client =>
    writeShareToken(client, userId, concertId, null),
  );
}

export function buildShareUrl(publicUrl: string, shareToken: string): string {
  return `${publicUrl}/s/${shareToken}`;
}
