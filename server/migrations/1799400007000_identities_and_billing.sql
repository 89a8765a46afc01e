-- Up Migration

create table platform_identities (
  provider text not null check (provider in ('apple', 'google')),
  subject text not null,
  user_id uuid not null references users on delete cascade,
  -- Apple's, kept only to revoke it when the account is deleted.
  encrypted_refresh_token text,
  primary key (provider, subject)
);
create index on platform_identities (user_id);

-- A device erases its diary only for a token listed here, never for one that is
-- merely unknown, as it would be after a restore from backup. No column names a user.
create table revoked_sessions (
  token_hash text primary key
);

create table store_transactions (
  id text primary key,
  user_id uuid not null references users on delete cascade,
  product_id text not null,
  signed_at timestamptz not null,
  expires_at timestamptz not null,
  grace_period_expires_at timestamptz,
  revoked_at timestamptz,
  premium_expires_at timestamptz not null generated always as
    (least(revoked_at, greatest(expires_at, grace_period_expires_at))) stored
);
create index on store_transactions (user_id);
