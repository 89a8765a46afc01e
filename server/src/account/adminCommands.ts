import type {Pool} from 'pg';
import {expireAllSessions} from '../auth/sessions';
import type {Config} from '../config';
import {selectPremiumPeriods} from '../users/premiumStatus';
import {deleteAccount} from './deleteAccount';

// Each command resolves with the line to print.

/** The backup can hold links that were revoked since. Devices pull every concert again after signing in. */
export async function finishRestore(pool: Pool): Promise<string> {
  await expireAllSessions(pool);
  const {rowCount} = await pool.query(
    'update concerts set share_token = null where share_token is not null',
  );
  return `Every session is expired. Share links turned off: ${rowCount}.`;
}

async function getUserId(pool: Pool, email: string): Promise<string> {
  const {rows} = await pool.query<{id: string}>(
    'select id from users where email = $1',
    [email.toLowerCase()],
  );
  if (!rows[0]) throw new Error(`email ${email} has no account`);
  return rows[0].id;
}

async function describePremium(pool: Pool, userId: string): Promise<string> {
  const [period] = await selectPremiumPeriods(pool, userId);
  if (period?.status !== 'active') return 'Premium is off.';
  const source =
    period.productId === null ? 'a grant' : 'an App Store subscription';
  return `Premium is on until ${period.expiresAt.toISOString()}, through ${source}.`;
}

/** Replaces any earlier grant. */
export async function grantPremium(
  pool: Pool,
  email: string,
  dayCount: number,
): Promise<string> {
  const userId = await getUserId(pool, email);
  await pool.query(
    'update users set granted_premium_expires_at = now() + make_interval(days => $2) where id = $1',
    [userId, dayCount],
  );
  return describePremium(pool, userId);
}

/** Ends a grant, and leaves a paid subscription running. */
export async function endPremium(pool: Pool, email: string): Promise<string> {
  const userId = await getUserId(pool, email);
  await pool.query(
    'update users set granted_premium_expires_at = now() where id = $1 and granted_premium_expires_at > now()',
    [userId],
  );
  return describePremium(pool, userId);
}

export async function deleteAccountByEmail(
  pool: Pool,
  config: Config,
  email: string,
): Promise<string> {
  const userId = await getUserId(pool, email);
  const {appleRevocationError} = await deleteAccount(pool, config, userId);
  return appleRevocationError
    ? 'The account is deleted. Its user must remove Stublight from Sign in with Apple.'
    : 'The account is deleted.';
}
