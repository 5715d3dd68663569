-- One row for each member who is on the map now. `card` and the four columns after it are denormalised from the
-- profile, in the transaction of each profile edit, so that neither a search nor a move needs a join.
create table presences (
  member_id uuid primary key references members on delete cascade,
  lat float8 not null,
  lng float8 not null,
  geohash text not null,
  vector cube not null generated always as (unit_vector(lat, lng)) stored,
  updated_at timestamptz not null,
  card json not null,
  -- Separate from `card`, because it expires at `links_until`.
  links json,
  is_rough boolean not null,
  visible_until timestamptz,
  links_until timestamptz,
  here_for text generated always as (card ->> 'hereFor') stored
) with (
  -- Free space allows heap-only updates for heartbeats. Moves bloat the indexes, so autovacuum runs early.
  fillfactor = 80,
  autovacuum_vacuum_scale_factor = 0.02,
  autovacuum_vacuum_cost_delay = 0
);
create index on presences using gist (vector);
create index on presences using gist (vector) where here_for is not null;
