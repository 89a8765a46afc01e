import type {Pool} from 'pg';
import type {Queryable} from '../database/createPool';
import {runInTransaction} from '../database/runInTransaction';
import {findOrCreateUserId} from '../users/accounts';
import type {PlatformIdentity} from './identityTokens';

/** Returns the identity's user. A new identity joins the account of its proven address, or gets its own. */
export function linkPlatformIdentity(
  pool: Pool,
  {provider, subject, provenEmail}: PlatformIdentity,
  encryptedRefreshToken: string | null,
): Promise<string> {
  return runInTransaction(pool, async client => {
    // Parallel first sign-ins would otherwise each create a user.
    await client.query(
      'select pg_advisory_xact_lock(hashtextextended($1, 0))',
      [`${provider}:${subject}`],
    );
    const {rows} = await client.query<{userId: string}>(
      `update platform_identities set encrypted_refresh_token = $3
       where provider = $1 and subject = $2
       returning user_id as "userId"`,
      [provider, subject, encryptedRefreshToken],
    );
    if (rows[0]) return rows[0].userId;

    const userId = await findOrCreateUserId(client, provenEmail);
    await client.query(
      `insert into platform_identities (provider, subject, encrypted_refresh_token, user_id)
       values ($1, $2, $3, $4)`,
      [provider, subject, encryptedRefreshToken, userId],
    );
    return userId;
  });
}

export async function selectEncryptedAppleTokens(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const {rows} = await database.query<{token: string}>(
    `select encrypted_refresh_token as token from platform_identities
     where user_id = $1 and provider = 'apple'`,
    [userId],
  );
  return rows.map(row => row.token);
}
