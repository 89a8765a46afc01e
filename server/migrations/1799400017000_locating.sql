-- Up Migration

alter table venues add column canonical_city text;

-- One row for each name of each county.
create table county_names (
  key text collate "C" not null,
  name text not null,
  region text not null,
  country text not null,
  country_code text not null,
  lat double precision not null,
  lng double precision not null,
  timezone text not null,
  population integer not null
);
create index on county_names (key);

create table timezone_countries (
  timezone text primary key,
  country text not null
);
