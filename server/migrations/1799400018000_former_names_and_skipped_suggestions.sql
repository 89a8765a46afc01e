-- Up Migration

alter table artists add column former_names jsonb not null default '[]';
alter table venues add column former_names jsonb not null default '[]';

create table skipped_suggestions (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  version bigint not null,
  received_at timestamptz not null default now(),
  created_at bigint not null,
  updated_at bigint not null,
  deleted_at bigint,
  field_timestamps jsonb not null,
  suggestion_key text not null,
  primary key (user_id, id)
);
create index on skipped_suggestions (user_id, version) where version > 0;
