import type {Queryable} from '../database/createPool';
import {RateLimitError} from './HttpError';

interface RateLimit {
  key: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts a request in a fixed window that all replicas share, and throws 429 above the limit. */
export async function enforceRateLimit(
  database: Queryable,
  {key, maxRequestCount, windowSeconds}: RateLimit,
): Promise<void> {
  const {rowCount} = await database.query(
    `insert into rate_limits as stored (key, request_count, window_ends_at)
     values ($1, 1, now() + make_interval(secs => $2))
     on conflict (key) do update set
       request_count = case when stored.window_ends_at > now() then stored.request_count + 1 else 1 end,
       window_ends_at = case when stored.window_ends_at > now() then stored.window_ends_at else excluded.window_ends_at end
     where stored.request_count < $3 or stored.window_ends_at <= now()`,
    [key, windowSeconds, maxRequestCount],
  );
  if (rowCount === 1) return;
  const {rows} = await database.query<{remainingSeconds: number}>(
    `select greatest(1, ceil(extract(epoch from window_ends_at - now())))::integer as "remainingSeconds"
     from rate_limits where key = $1`,
    [key],
  );
  throw new RateLimitError(
    `Request count exceeds ${maxRequestCount} per ${windowSeconds} seconds`,
    rows[0]?.remainingSeconds ?? windowSeconds,
  );
}

/** Takes back the request that `enforceRateLimit` counted for each of `keys`. */
export async function refundRateLimits(
  database: Queryable,
  keys: string[],
): Promise<void> {
  await database.query(
    'update rate_limits set request_count = request_count - 1 where key = any($1) and request_count > 0',
    [keys],
  );
}
