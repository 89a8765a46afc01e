-- Up Migration

create table extraction_counts (
  user_id uuid not null references users on delete cascade,
  -- The first day of a calendar month in UTC.
  month date not null,
  extraction_count integer not null check (extraction_count >= 0),
  primary key (user_id, month)
);

create table artist_bios (
  user_id uuid not null references users on delete cascade,
  normalized_name text not null,
  -- Null if the model does not know the artist.
  text text,
  -- Null until the first generation ends.
  generated_at timestamptz,
  -- In the future while one request generates the bio.
  locked_until timestamptz not null,
  primary key (user_id, normalized_name)
);
