import type {Pool, PoolClient} from 'pg';
import {
  findPremiumPlan,
  type Subscription,
} from '@stublight/domain/billing/billingSchemas';
import type {Config} from '../config';
import {getOnlyRow} from '../database/getOnlyRow';
import {runInTransaction} from '../database/runInTransaction';
import {selectPremiumPeriods} from '../users/premiumStatus';
import type {PremiumTransaction} from './createAppStoreVerifier';

/** Returns null unless `appAccountToken` names an existing account. */
async function findTokenUserId(
  client: PoolClient,
  {appAccountToken}: PremiumTransaction,
): Promise<string | null> {
  const {rows} = await client.query<{id: string}>(
    'select id from users where id = $1 for key share',
    [appAccountToken],
  );
  return rows[0]?.id ?? null;
}

/** Locks the subscription, binds it to `userId` if no account holds it, and returns its holder. */
async function bindSubscription(
  client: PoolClient,
  {originalTransactionId}: PremiumTransaction,
  userId: string | null,
): Promise<string | null> {
  const result = await client.query<{userId: string | null}>(
    `insert into store_subscriptions as stored (original_transaction_id, user_id) values ($1, $2)
     on conflict (original_transaction_id) do update set user_id = coalesce(stored.user_id, excluded.user_id)
     returning user_id as "userId"`,
    [originalTransactionId, userId],
  );
  return getOnlyRow(result).userId;
}

/** Only the latest purchase moves a subscription, so that a replay cannot take it back. */
async function moveSubscription(
  client: PoolClient,
  {originalTransactionId, purchaseDate}: PremiumTransaction,
  userId: string,
): Promise<void> {
  await client.query(
    `update store_subscriptions set user_id = $3
     where original_transaction_id = $1 and not exists
       (select from store_transactions where original_transaction_id = $1 and purchased_at > $2)`,
    [originalTransactionId, purchaseDate, userId],
  );
}

/** The version signed last wins, so that a replayed purchase cannot undo its refund or upgrade. */
async function upsertTransaction(
  client: PoolClient,
  transaction: PremiumTransaction,
  tokenUserId: string | null,
): Promise<void> {
  const upgradeDate = transaction.isUpgraded ? transaction.signedDate : null;
  await client.query(
    `insert into store_transactions as stored (id, user_id, product_id, signed_at, expires_at, revoked_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (id) do update set
       user_id = excluded.user_id, signed_at = excluded.signed_at,
       expires_at = excluded.expires_at, revoked_at = excluded.revoked_at
     where excluded.signed_at > stored.signed_at`,
    [
      transaction.transactionId,
      tokenUserId,
      transaction.productId,
      transaction.signedDate,
      transaction.expiresDate,
      transaction.revocationDate ?? upgradeDate,
    ],
  );
  await client.query(
    `update store_transactions set original_transaction_id = $2, purchased_at = $3,
       grace_period_expires_at = coalesce($4, grace_period_expires_at)
     where id = $1`,
    [
      transaction.transactionId,
      transaction.originalTransactionId,
      transaction.purchaseDate,
      transaction.gracePeriodExpiresDate,
    ],
  );
}

/**
 * Stores the transaction and returns its owner: the account that its token names,
 * else the holder of its subscription, else `submitterId`, which a notification lacks.
 */
export function applyStoreTransaction(
  pool: Pool,
  transaction: PremiumTransaction,
  submitterId: string | null,
): Promise<string | null> {
  return runInTransaction(pool, async client => {
    const tokenUserId = await findTokenUserId(client, transaction);
    const holderId = await bindSubscription(
      client,
      transaction,
      tokenUserId ?? submitterId,
    );
    if (tokenUserId) await moveSubscription(client, transaction, tokenUserId);
    await upsertTransaction(client, transaction, tokenUserId);
    return tokenUserId ?? holderId;
  });
}

export async function getSubscription(
  pool: Pool,
  config: Config,
  userId: string,
): Promise<Subscription> {
  const periods = await selectPremiumPeriods(pool, userId);
  const {status = 'never', expiresAt} = periods[0] ?? {};
  const purchase = periods.find(
    period => period.productId !== null && period.status === status,
  );
  const plan = findPremiumPlan(purchase?.productId) ?? null;
  return config.PREMIUM_FOR_ALL_USERS
    ? {status: 'active', plan, expiresAt: null}
    : {status, plan, expiresAt: expiresAt?.getTime() ?? null};
}
