import type {Pool} from 'pg';
import {revokeAllSessions} from '../auth/sessions';
import {deleteSignInCode} from '../auth/signInCodes';
import type {Config} from '../config';
import {runInTransaction} from '../database/runInTransaction';
import {deleteUserFiles} from '../files/userFiles';

/** Every table with user data cascades from `users`. */
export async function deleteAccount(
  pool: Pool,
  config: Config,
  userId: string,
): Promise<void> {
  await runInTransaction(pool, async client => {
    // The lock keeps a new session from starting between the revocation and the deletion.
    const {rows} = await client.query<{email: string | null}>(
      'select email from users where id = $1 for update',
      [userId],
    );
    const email = rows[0]?.email;
    if (email) await deleteSignInCode(client, config.SECRET_KEY, email);
    await revokeAllSessions(client, userId);
    await client.query('delete from rate_limits where strpos(key, $1) > 0', [
      userId,
    ]);
    await client.query('delete from users where id = $1', [userId]);
    // Before the commit, so that a failure leaves an account from which to try again.
    // No upload can finish meanwhile: it needs a lock on a row that was just deleted.
    await deleteUserFiles(config.FILES_DIRECTORY, userId);
  });
}
