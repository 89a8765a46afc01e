import type {Subscription} from '@stublight/domain/billing/billingSchemas';
import type {Config} from '../config';
import type {Queryable} from '../database/createPool';
import {getOnlyRow} from '../database/getOnlyRow';
import {HttpError} from '../http/HttpError';

export async function getPremiumStatus(
  database: Queryable,
  config: Config,
  userId: string,
): Promise<Subscription['status']> {
  if (config.PREMIUM_FOR_ALL_USERS) return 'active';
  const {isActive} = getOnlyRow(
    await database.query<{isActive: boolean | null}>(
      'select premium_expires_at > now() as "isActive" from users where id = $1',
      [userId],
    ),
  );
  if (isActive === null) return 'never';
  return isActive ? 'active' : 'lapsed';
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
