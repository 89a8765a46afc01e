import {randomInt} from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@stublight/domain/account/authSchemas';
import type {Queryable} from '../database/createPool';
import {hashWithKey} from '../secrets';

const MAX_ATTEMPT_COUNT = 5;

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Replaces any earlier code for `email`. */
export async function storeSignInCode(
  database: Queryable,
  secretKey: string,
  email: string,
  code: string,
): Promise<void> {
  await database.query(
    `insert into sign_in_codes (email_hash, code_hash, expires_at)
     values ($1, $2, now() + make_interval(mins => $3))
     on conflict (email_hash) do update set
       code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [
      hashWithKey(email, secretKey),
      hashWithKey(`${email}:${code}`, secretKey),
      SIGN_IN_CODE_TTL_MINUTES,
    ],
  );
}

/**
 * Counts an attempt and expires the code if it matches, in one statement, so
 * that parallel requests can neither reuse a code nor gain attempts.
 */
export async function redeemSignInCode(
  database: Queryable,
  secretKey: string,
  email: string,
  code: string,
): Promise<'accepted' | 'incorrect' | 'expired'> {
  const {rows} = await database.query<{isMatch: boolean}>(
    `update sign_in_codes set
       attempt_count = case when code_hash = $2 then $3 else attempt_count + 1 end
     where email_hash = $1 and expires_at > now() and attempt_count < $3
     returning code_hash = $2 as "isMatch"`,
    [
      hashWithKey(email, secretKey),
      hashWithKey(`${email}:${code}`, secretKey),
      MAX_ATTEMPT_COUNT,
    ],
  );
  if (rows[0] === undefined) return 'expired';
  return rows[0].isMatch ? 'accepted' : 'incorrect';
}

export async function deleteSignInCode(
  database: Queryable,
  secretKey: string,
  email: string,
): Promise<void> {
  await database.query('delete from sign_in_codes where email_hash = $1', [
    hashWithKey(email, secretKey),
  ]);
}
