import type {Pool} from 'pg';
import {
  findPremiumPlan,
  type Subscription,
} from '@stublight/domain/billing/billingSchemas';
import type {Config} from '../config';
import {getOnlyRow} from '../database/getOnlyRow';
import {runInTransaction} from '../database/runInTransaction';
import {getPremiumStatus} from '../users/premiumStatus';
import {lockUserRecords} from '../users/syncVersions';
import type {PremiumTransaction} from './createAppStoreVerifier';

/**
 * Stores the transaction and derives its account's expiry from all that are stored.
 * The version signed last wins, so a replayed purchase cannot undo its refund.
 * A transaction of a deleted account is ignored.
 */
export function applyStoreTransaction(
  pool: Pool,
  transaction: PremiumTransaction,
): Promise<void> {
  const userId = transaction.appAccountToken;
  return runInTransaction(pool, async client => {
    await lockUserRecords(client, userId);
    await client.query(
      `insert into store_transactions as stored
         (user_id, id, product_id, signed_at, expires_at, revoked_at)
       select id, $2, $3, $4, $5, $6 from users where id = $1
       on conflict (id) do update set
         signed_at = excluded.signed_at, expires_at = excluded.expires_at, revoked_at = excluded.revoked_at
       where excluded.signed_at > stored.signed_at`,
      [
        userId,
        transaction.transactionId,
        transaction.productId,
        transaction.signedDate,
        transaction.expiresDate,
        transaction.revocationDate,
      ],
    );
    if (transaction.gracePeriodExpiresDate) {
      await client.query(
        'update store_transactions set grace_period_expires_at = $2 where id = $1',
        [transaction.transactionId, transaction.gracePeriodExpiresDate],
      );
    }
    await client.query(
      `update users set premium_expires_at =
         (select max(premium_expires_at) from store_transactions where user_id = $1)
       where id = $1`,
      [userId],
    );
  });
}

export async function getSubscription(
  pool: Pool,
  config: Config,
  userId: string,
): Promise<Subscription> {
  const {expiresAt, productId} = getOnlyRow(
    await pool.query<{expiresAt: Date | null; productId: string | null}>(
      `select premium_expires_at as "expiresAt",
         (select product_id from store_transactions where user_id = $1
          order by premium_expires_at desc limit 1) as "productId"
       from users where id = $1`,
      [userId],
    ),
  );
  const hasExpiry = expiresAt !== null && !config.PREMIUM_FOR_ALL_USERS;
  return {
    status: await getPremiumStatus(pool, config, userId),
    plan: findPremiumPlan(productId) ?? null,
    expiresAt: hasExpiry ? expiresAt.getTime() : null,
  };
}
