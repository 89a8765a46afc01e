import {FREE_EXTRACTIONS_PER_MONTH} from '@stublight/domain/limits';
import type {Queryable} from '../../database/createPool';
import {HttpError} from '../../http/HttpError';

const CURRENT_MONTH_SQL = `date_trunc('month', now() at time zone 'UTC')::date`;

export async function countRemainingExtractions(
  database: Queryable,
  userId: string,
): Promise<number> {
  const {rows} = await database.query<{usedCount: number}>(
    `select extraction_count as "usedCount" from extraction_counts
     where user_id = $1 and month = ${CURRENT_MONTH_SQL}`,
    [userId],
  );
  return FREE_EXTRACTIONS_PER_MONTH - (rows[0]?.usedCount ?? 0);
}

/** Reserves one free extraction atomically, and returns it to the quota if `extract` fails. */
export async function runWithinQuota<Result>(
  database: Queryable,
  userId: string,
  extract: () => Promise<Result>,
): Promise<Result> {
  const {rows} = await database.query<{month: string}>(
    `insert into extraction_counts as stored (user_id, month, extraction_count)
     values ($1, ${CURRENT_MONTH_SQL}, 1)
     on conflict (user_id, month) do update set extraction_count = stored.extraction_count + 1
     where stored.extraction_count < $2
     returning month`,
    [userId, FREE_EXTRACTIONS_PER_MONTH],
  );
  const [reservation] = rows;
  if (reservation === undefined) {
    throw new HttpError(
      402,
      'extraction_quota_exceeded',
      `Extraction count exceeds FREE_EXTRACTIONS_PER_MONTH ${FREE_EXTRACTIONS_PER_MONTH}`,
    );
  }
  try {
    return await extract();
  } catch (error) {
    await database.query(
      `update extraction_counts set extraction_count = extraction_count - 1
       where user_id = $1 and month = $2`,
      [userId, reservation.month],
    );
    throw error;
  }
}
