-- Up Migration

-- A deleted attachment keeps its row, so that every device learns of the
-- deletion. `file_purged_at` keeps the purge job from visiting it again.
alter table attachments add column file_purged_at timestamptz not null default '-infinity';
create index on attachments (received_at) where deleted_at is not null and file_purged_at < received_at;
