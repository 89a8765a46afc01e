-- Up Migration

-- The files in FILES_DIRECTORY, without thumbnails. An account's storage limit
-- applies to the bytes received, not to the size that a record declares.
create table stored_files (
  user_id uuid not null references users on delete cascade,
  storage_key uuid not null,
  byte_count bigint not null,
  -- When the sweep first found no attachment with this key.
  orphaned_at timestamptz,
  primary key (user_id, storage_key)
);
