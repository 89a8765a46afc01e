-- Up Migration

alter table attachments
  add column capture_time text,
  add column source_bytes integer;
