import {attemptAsync} from 'es-toolkit';
import type {Pool} from 'pg';
import {revokeAppleToken} from '../auth/appleTokens';
import {selectEncryptedAppleTokens} from '../auth/platformIdentities';
import {revokeDeletedAccountSessions} from '../auth/sessions';
import {deleteSignInCode} from '../auth/signInCodes';
import type {Config} from '../config';
import {runInTransaction} from '../database/runInTransaction';
import {deleteUserFiles} from '../files/userFiles';
import {decryptToken} from '../secrets';

/** Every table with user data cascades from `users`. Store transactions remain, without the user's id. */
async function eraseUserData(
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
    await revokeDeletedAccountSessions(client, userId);
    await client.query('delete from rate_limits where strpos(key, $1) > 0', [
      userId,
    ]);
    await client.query('delete from users where id = $1', [userId]);
    // Before the commit, so that a failure leaves an account from which to try again.
    // No upload can finish meanwhile: it needs a lock on a row that was just deleted.
    await deleteUserFiles(config.FILES_DIRECTORY, userId);
  });
}

/** Completes even if Apple does not confirm the revocation of its tokens. */
export async function deleteAccount(
  pool: Pool,
  config: Config,
  userId: string,
): Promise<{appleRevocationError: Error | null}> {
  const encryptedTokens = await selectEncryptedAppleTokens(pool, userId);
  await eraseUserData(pool, config, userId);
  const [appleRevocationError] = await attemptAsync<void, Error>(async () => {
    for (const encryptedToken of encryptedTokens) {
      await revokeAppleToken(
        config,
        await decryptToken(encryptedToken, config.SECRET_KEY),
      );
    }
  });
  return {appleRevocationError};
}
