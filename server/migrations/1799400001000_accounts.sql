-- Up Migration

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  created_at timestamptz not null default now(),
  -- Null for an account that has never been premium.
  premium_expires_at timestamptz,
  -- The newest version of the user's records. A writer holds this row's lock
  -- until it commits, so versions become visible in order.
  sync_version bigint not null default 1
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  device_name text not null,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now()
);
create index on sessions (user_id);

create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);

create table rate_limits (
  key text primary key,
  request_count integer not null,
  window_ends_at timestamptz not null
);

create table music_links (
  user_id uuid primary key references users on delete cascade,
  encrypted_user_token text not null,
  storefront text not null
);
