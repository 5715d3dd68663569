create type gender as enum ('woman', 'man', 'nonbinary');

create table dating_profiles (
  id uuid primary key,
  member_id uuid not null unique references members on delete cascade,
  name text not null,
  photo_ids uuid[] not null,
  bio text,
  birth_date date not null,
  gender gender not null,
  interested_in text[] not null,
  age_min smallint not null,
  age_max smallint not null,
  max_km smallint not null,
  -- The centre of a 1 km cell, with the name that it was searched by, if any, and its time zone.
  lat float8 not null,
  lng float8 not null,
  place_name text,
  tz text not null,
  vector cube generated always as (unit_vector(lat, lng)) stored,
  paused boolean not null,
  created_at timestamptz not null,
  constraint adult_age_range check (18 <= age_min and age_min <= age_max)
) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

-- One index for each viewer's gender serves the deck with an index-only scan, which needs the frequent vacuums above.
-- A nearest-first GiST scan would read the row of every nearer profile, most of them incompatible or already swiped.
create index deck_for_woman on dating_profiles (gender, lat, age_min, age_max, birth_date)
  include (id, member_id, max_km, vector) where not paused and 'woman' = any(interested_in);
create index deck_for_man on dating_profiles (gender, lat, age_min, age_max, birth_date)
  include (id, member_id, max_km, vector) where not paused and 'man' = any(interested_in);
create index deck_for_nonbinary on dating_profiles (gender, lat, age_min, age_max, birth_date)
  include (id, member_id, max_km, vector) where not paused and 'nonbinary' = any(interested_in);

-- Two reciprocal likes are a match. An unmatch permanently sets `unmatched` on the rows in both directions.
create table swipes (
  from_id uuid references dating_profiles on delete cascade,
  to_id uuid references dating_profiles on delete cascade,
  -- Null when an unmatch inserted the row: the chat came from a request, and `from_id` never swiped.
  liked boolean,
  unmatched boolean not null default false,
  at timestamptz not null,
  primary key (from_id, to_id),
  constraint no_self_swipe check (from_id <> to_id)
);
create index on swipes (to_id);
