import type {Queryable} from '../server/src/database/createPool';

export async function grantPremium(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query(
    `update users set granted_premium_expires_at = now() + interval '1 year' where id = $1`,
    [userId],
  );
}
