-- Up Migration

create extension if not exists pg_trgm;

-- One row, which identifies the bundled data that the tables below hold.
create table place_dataset (version text not null);

create table cities (
  id integer primary key,
  name text not null,
  region text not null,
  country text not null,
  country_code text not null,
  lat double precision not null,
  lng double precision not null,
  timezone text not null,
  population integer not null,
  has_venues boolean not null
);
create index on cities (lat, lng);

create table city_names (
  key text collate "C" not null,
  city_id integer not null,
  weight double precision not null,
  -- The city's population times weight.
  rank integer not null
);
create index on city_names (key, rank);
create index on city_names using gin (key gin_trgm_ops) with (fastupdate = off) where rank >= 50000;

-- The rows of the operator's files.
create table imported_venues (
  position integer primary key,
  name text not null,
  alt_names text not null,
  city text not null,
  country_code text not null,
  lat double precision not null,
  lng double precision not null
);

-- Derived from the bundled venues and imported_venues.
create table place_venues (
  id text primary key,
  name text not null,
  name_keys text[] not null,
  words text[] not null,
  city text not null,
  region text not null,
  country text not null,
  country_code text not null,
  lat double precision not null,
  lng double precision not null,
  timezone text not null,
  location_precision text not null check (location_precision in ('exact', 'city')),
  is_bundled boolean not null,
  -- Ascending from the best-known venue.
  position integer not null,
  search_vector tsvector not null generated always as (array_to_tsvector(words)) stored
);
create index on place_venues using gin (search_vector) with (fastupdate = off);
create index on place_venues using gin (name_keys) with (fastupdate = off);

-- The vocabulary against which typos are corrected.
create table place_words (word text primary key);
create index on place_words using gin (word gin_trgm_ops) with (fastupdate = off);
