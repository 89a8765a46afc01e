import type {Queryable} from '../database/createPool';
import {createRandomToken, hashToken} from '../secrets';

export const SESSION_IDLE_TIMEOUT_DAYS = 180;

export interface RequestSession {
  id: string;
  userId: string;
  /** Read with the session, so that a pull without changes costs one query. */
  syncVersion: number;
}

/** Returns the new session's bearer token, of which only the hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
  deviceName: string,
): Promise<string> {
  const token = createRandomToken();
  await database.query(
    'insert into sessions (user_id, token_hash, device_name) values ($1, $2, $3)',
    [userId, hashToken(token), deviceName],
  );
  return token;
}

/** Returns the unexpired session of `token`, and extends it at most once an hour. */
export async function resumeSession(
  database: Queryable,
  token: string,
): Promise<RequestSession | undefined> {
  const {rows} = await database.query<RequestSession & {isRenewalDue: boolean}>(
    {
      name: 'select_session',
      text: `select sessions.id, user_id as "userId", sync_version as "syncVersion",
             last_used_at < now() - interval '1 hour' as "isRenewalDue"
           from sessions join users on users.id = user_id
           where token_hash = $1 and last_used_at > now() - make_interval(days => $2)`,
      values: [hashToken(token), SESSION_IDLE_TIMEOUT_DAYS],
    },
  );
  const [session] = rows;
  if (session?.isRenewalDue) {
    await database.query(
      'update sessions set last_used_at = now() where id = $1',
      [session.id],
    );
  }
  return session;
}
