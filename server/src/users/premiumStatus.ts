import type {Subscription} from '@stublight/domain/billing/billingSchemas';
import type {Config} from '../config';
import type {Queryable} from '../database/createPool';
import {HttpError} from '../http/HttpError';

interface PremiumPeriod {
  /** Null for an operator's grant. */
  productId: string | null;
  expiresAt: Date;
  status: 'active' | 'lapsed';
}

/**
 * Returns the user's transactions and grant, latest expiry first. The next
 * purchase in a subscription ends a transaction, as an upgrade does.
 */
export async function selectPremiumPeriods(
  database: Queryable,
  userId: string,
): Promise<PremiumPeriod[]> {
  const {rows} = await database.query<PremiumPeriod>({
    name: 'select_premium_periods',
    text: `with periods (product_id, expires_at) as (
             select product_id, least(premium_expires_at, (
               select min(purchased_at) from store_transactions
               where original_transaction_id = owned.original_transaction_id
                 and purchased_at > owned.purchased_at))
             from store_transactions owned
             where user_id = $1 or (user_id is null and original_transaction_id = any(array(
               select original_transaction_id from store_subscriptions where user_id = $1)))
             union all
             select null, granted_premium_expires_at from users where id = $1
           )
           select product_id as "productId", expires_at as "expiresAt",
             case when expires_at > now() then 'active' else 'lapsed' end as status
           from periods where expires_at is not null order by expires_at desc`,
    values: [userId],
  });
  return rows;
}

export async function getPremiumStatus(
  database: Queryable,
  config: Config,
  userId: string,
): Promise<Subscription['status']> {
  if (config.PREMIUM_FOR_ALL_USERS) return 'active';
  const [latestPeriod] = await selectPremiumPeriods(database, userId);
  return latestPeriod?.status ?? 'never';
}

export async function requirePremium(
  database: Queryable,
  config: Config,
  userId: string,
): Promise<void> {
  if ((await getPremiumStatus(database, config, userId)) !== 'active') {
    throw new HttpError(
      402,
      'premium_required',
      'The route needs an active premium entitlement',
    );
  }
}
