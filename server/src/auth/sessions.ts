import type {Device} from '@stublight/domain/account/accountSchemas';
import {batchLookups} from '../database/batchLookups';
import type {Queryable} from '../database/createPool';
import {createRandomToken, hashToken} from '../secrets';

const SESSION_IDLE_TIMEOUT_DAYS = 180;

export interface RequestSession {
  id: string;
  userId: string;
  /** Read with the session, so that a pull without changes costs one query. */
  syncVersion: number;
}

interface SessionRow extends RequestSession {
  tokenHash: string;
  isRenewalDue: boolean;
}

export type SessionResolver = (
  token: string,
) => Promise<RequestSession | undefined>;

/** Returns the new session's bearer token, of which only the hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
  deviceName: string,
  appleSubject?: string,
): Promise<string> {
  const token = createRandomToken();
  await database.query(
    'insert into sessions (user_id, token_hash, device_name, apple_subject) values ($1, $2, $3, $4)',
    [userId, hashToken(token), deviceName, appleSubject],
  );
  return token;
}

async function selectUnexpiredSessions(
  database: Queryable,
  tokenHashes: string[],
): Promise<Map<string, SessionRow>> {
  // The subquery hides the array's length, for which PostgreSQL would plan each call again.
  const {rows} = await database.query<SessionRow>({
    name: 'select_sessions',
    text: `select token_hash as "tokenHash", sessions.id, user_id as "userId", sync_version as "syncVersion",
             last_used_at < now() - interval '1 hour' as "isRenewalDue"
           from sessions join users on users.id = user_id
           where token_hash = any(array(select unnest($1::text[])))
             and last_used_at > now() - make_interval(days => $2)`,
    values: [tokenHashes, SESSION_IDLE_TIMEOUT_DAYS],
  });
  return new Map(rows.map(row => [row.tokenHash, row]));
}

/** The resolver returns the unexpired session of a token, and extends it at most once an hour. */
export function createSessionResolver(database: Queryable): SessionResolver {
  const findSession = batchLookups((tokenHashes: string[]) =>
    selectUnexpiredSessions(database, tokenHashes),
  );
  return async token => {
    const session = await findSession(hashToken(token));
    if (session?.isRenewalDue) {
      await database.query(
        'update sessions set last_used_at = now() where id = $1',
        [session.id],
      );
    }
    return session;
  };
}

export async function findRevocation(
  database: Queryable,
  token: string,
): Promise<{isAccountDeleted: boolean} | undefined> {
  const {rows} = await database.query<{isAccountDeleted: boolean}>(
    'select is_account_deleted as "isAccountDeleted" from revoked_sessions where token_hash = $1',
    [hashToken(token)],
  );
  return rows[0];
}

export async function revokeSession(
  database: Queryable,
  userId: string,
  sessionId: string,
): Promise<void> {
  await database.query(
    `with deleted as (delete from sessions where user_id = $1 and id = $2 returning token_hash)
     insert into revoked_sessions (token_hash) select token_hash from deleted`,
    [userId, sessionId],
  );
}

/** Includes the expired sessions, whose devices still hold the diary. */
export async function revokeDeletedAccountSessions(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query(
    `with deleted as (delete from sessions where user_id = $1 returning token_hash)
     insert into revoked_sessions (token_hash, is_account_deleted) select token_hash, true from deleted`,
    [userId],
  );
}

/** Unlike a revocation, an expiry leaves each device its diary. */
export async function expireAllSessions(database: Queryable): Promise<void> {
  await database.query(`update sessions set last_used_at = 'epoch'`);
}

export async function expireAppleSessions(
  database: Queryable,
  appleSubject: string,
  createdBefore: Date,
): Promise<void> {
  await database.query(
    `update sessions set last_used_at = 'epoch' where apple_subject = $1 and created_at < $2`,
    [appleSubject, createdBefore],
  );
}

/** Returns the unexpired sessions of the user, with `currentSession` first. */
export async function selectDevices(
  database: Queryable,
  currentSession: RequestSession,
): Promise<Device[]> {
  const {rows} = await database.query<Device>(
    `select id as "sessionId", device_name as name, id = $2 as "isCurrent",
       (extract(epoch from created_at) * 1000)::bigint as "signedInAt",
       (extract(epoch from last_used_at) * 1000)::bigint as "lastUsedAt"
     from sessions
     where user_id = $1 and last_used_at > now() - make_interval(days => $3)
     order by "isCurrent" desc, last_used_at desc`,
    [currentSession.userId, currentSession.id, SESSION_IDLE_TIMEOUT_DAYS],
  );
  return rows;
}
