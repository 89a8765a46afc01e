-- Up Migration

alter table concerts add column notes_versions jsonb, add column companion_toggles jsonb;
