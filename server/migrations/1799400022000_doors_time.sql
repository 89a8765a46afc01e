-- Up Migration

alter table concerts add column doors_time text;
