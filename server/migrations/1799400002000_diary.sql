-- Up Migration

-- While a table's statistics are stale, the planner rates all indexes that start
-- with user_id alike, and a foreign key check can scan all of a user's rows. So
-- only the primary key, and a partial index for version ranges, start with it.

-- The columns that every synced table shares. Times from devices are epoch
-- milliseconds. `version` comes from users.sync_version, and `received_at` is
-- the server's time of the last write.
create table sync_columns (
  id uuid not null,
  version bigint not null,
  received_at timestamptz not null default now(),
  created_at bigint not null,
  updated_at bigint not null,
  deleted_at bigint,
  field_timestamps jsonb not null
);

create table preferences (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  reminder_default_hours integer check (reminder_default_hours >= 0),
  primary key (user_id, id)
);
create index on preferences (user_id, version) where version > 0;

create table artists (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  name text not null check (name <> ''),
  catalog_id text,
  image_url text,
  is_dismissed boolean not null,
  merged_into_id uuid,
  primary key (user_id, id)
);
create index on artists (user_id, version) where version > 0;

create table venues (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  name text not null check (name <> ''),
  city text not null,
  region text not null,
  country text not null,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  location_precision text not null check (location_precision in ('exact', 'city', 'none')),
  timezone text,
  place_id text,
  merged_into_id uuid,
  check ((location_precision = 'none') = (lat is null or lng is null)),
  primary key (user_id, id)
);
create index on venues (user_id, version) where version > 0;

create table import_jobs (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  file_name text not null,
  rows_total integer not null,
  rows_imported integer not null,
  rows_skipped integer not null,
  errors jsonb not null,
  primary key (user_id, id)
);
create index on import_jobs (user_id, version) where version > 0;

create table concerts (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  venue_id uuid not null,
  start_at bigint not null,
  end_at bigint,
  timezone text not null,
  local_date date not null,
  date_precision text not null check (date_precision in ('time', 'day', 'month', 'year')),
  duration_minutes integer not null,
  status text not null check (status in ('upcoming', 'attended', 'missed', 'cancelled')),
  rating smallint not null check (rating between 0 and 5),
  favourite boolean not null,
  tour_name text,
  festival_name text,
  notes text not null,
  seat text,
  price_minor_units integer check (price_minor_units >= 0),
  currency text,
  companions jsonb not null,
  cover_attachment_id uuid,
  playlist_id text,
  import_job_id uuid,
  share_token text,
  primary key (user_id, id),
  foreign key (user_id, venue_id) references venues on delete cascade
);
create index on concerts (user_id, version) where version > 0;
create index on concerts (venue_id, user_id);
create index on concerts (user_id, import_job_id) where import_job_id is not null;
create index on concerts (received_at) where deleted_at is not null;
create unique index on concerts (share_token) where share_token is not null;

create table concert_artists (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  concert_id uuid not null,
  artist_id uuid not null,
  role text not null check (role in ('headliner', 'support')),
  position integer not null,
  was_seen boolean not null,
  primary key (user_id, id),
  foreign key (user_id, concert_id) references concerts on delete cascade,
  foreign key (user_id, artist_id) references artists on delete cascade
);
create index on concert_artists (user_id, version) where version > 0;
create index on concert_artists (concert_id, user_id);
create index on concert_artists (artist_id, user_id);

create table setlist_items (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  concert_id uuid not null,
  artist_id uuid not null,
  position integer not null,
  title text not null,
  is_encore boolean not null,
  note text,
  primary key (user_id, id),
  foreign key (user_id, concert_id) references concerts on delete cascade,
  foreign key (user_id, artist_id) references artists on delete cascade
);
create index on setlist_items (user_id, version) where version > 0;
create index on setlist_items (concert_id, user_id);
create index on setlist_items (artist_id, user_id);

create table attachments (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  concert_id uuid not null,
  kind text not null check (kind in ('photo', 'ticket', 'document')),
  file_name text not null,
  storage_key uuid not null,
  mime text not null,
  bytes integer not null,
  upload_state text not null check (upload_state in ('pending', 'uploaded', 'failed')),
  primary key (user_id, id),
  foreign key (user_id, concert_id) references concerts on delete cascade
);
create index on attachments (user_id, version) where version > 0;
create index on attachments (concert_id, user_id);
create index on attachments (storage_key, user_id);

create table playlist_tracks (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  concert_id uuid not null,
  position integer not null,
  catalog_id text not null,
  title text not null,
  artist_name text not null,
  duration_ms integer not null,
  artwork_url text,
  preview_url text,
  song_url text,
  primary key (user_id, id),
  foreign key (user_id, concert_id) references concerts on delete cascade
);
create index on playlist_tracks (user_id, version) where version > 0;
create index on playlist_tracks (concert_id, user_id);

create table reminders (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  concert_id uuid not null,
  offset_minutes integer not null,
  primary key (user_id, id),
  foreign key (user_id, concert_id) references concerts on delete cascade
);
create index on reminders (user_id, version) where version > 0;
create index on reminders (concert_id, user_id);

create table wishlist_items (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  artist_id uuid not null,
  note text,
  primary key (user_id, id),
  foreign key (user_id, artist_id) references artists on delete cascade
);
create index on wishlist_items (user_id, version) where version > 0;
create index on wishlist_items (artist_id, user_id);

create table chat_messages (
  user_id uuid not null references users on delete cascade,
  like sync_columns including defaults,
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  cited_concert_ids jsonb not null,
  primary key (user_id, id)
);
create index on chat_messages (user_id, version) where version > 0;

drop table sync_columns;

-- The id of a purged concert remains, so that no device can push it back.
create table purged_concerts (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  version bigint not null,
  primary key (user_id, id)
);
create index on purged_concerts (user_id, version) where version > 0;
