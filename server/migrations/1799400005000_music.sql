-- Up Migration

create table music_link_states (
  state_hash text primary key,
  user_id uuid not null unique references users on delete cascade,
  expires_at timestamptz not null
);

-- Covers the time in which a new playlist may not show in the user's library.
create table playlist_save_leases (
  user_id uuid not null references users on delete cascade,
  idempotency_key text not null,
  -- Null until the streaming service has confirmed the creation.
  playlist_id text,
  expires_at timestamptz not null,
  primary key (user_id, idempotency_key)
);
