import type {Account} from '@stublight/domain/account/accountSchemas';
import type {Config} from '../config';
import type {Queryable} from '../database/createPool';
import {getOnlyRow} from '../database/getOnlyRow';
import {getPremiumStatus} from './premiumStatus';

/** A null `email` always creates a user. */
export async function findOrCreateUserId(
  database: Queryable,
  email: string | null,
): Promise<string> {
  const result = await database.query<{id: string}>(
    `insert into users (email) values ($1)
     on conflict (email) do update set email = excluded.email
     returning id`,
    [email],
  );
  return getOnlyRow(result).id;
}

export async function getAccount(
  database: Queryable,
  config: Config,
  userId: string,
): Promise<Account> {
  const result = await database.query<{
    email: string | null;
    createdAt: Date;
    musicLinked: boolean;
  }>(
    `select email, created_at as "createdAt",
       exists (select from music_links where user_id = $1) as "musicLinked"
     from users where id = $1`,
    [userId],
  );
  const {email, createdAt, musicLinked} = getOnlyRow(result);
  const premiumStatus = await getPremiumStatus(database, config, userId);
  return {
    id: userId,
    email,
    createdAt: createdAt.getTime(),
    premium: premiumStatus === 'active',
    musicLinked,
  };
}
