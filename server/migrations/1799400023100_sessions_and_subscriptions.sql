-- Up Migration

alter table revoked_sessions add column is_account_deleted boolean not null default false;

-- The Apple identity that started the session. An earlier session did not record
-- how it started, so it takes its account's.
alter table sessions add column apple_subject text;
create index on sessions (apple_subject) where apple_subject is not null;
update sessions set apple_subject = subject from platform_identities
where provider = 'apple' and platform_identities.user_id = sessions.user_id;

create table store_subscriptions (
  original_transaction_id text primary key,
  user_id uuid references users on delete set null
);
create index on store_subscriptions (user_id);

-- `user_id` is the account that `appAccountToken` names. Without one, a transaction
-- belongs to its subscription's account. The new columns of an earlier transaction
-- are null until it is received again.
alter table store_transactions
  add column original_transaction_id text references store_subscriptions,
  add column purchased_at timestamptz,
  alter column user_id drop not null,
  drop constraint store_transactions_user_id_fkey,
  add foreign key (user_id) references users on delete set null;
create index on store_transactions (original_transaction_id);

-- It holds only what an operator grants. A purchase's expiry is read from its transactions.
alter table users rename column premium_expires_at to granted_premium_expires_at;
update users set granted_premium_expires_at = null
where id in (select user_id from store_transactions);
