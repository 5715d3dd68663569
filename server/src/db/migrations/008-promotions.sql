-- A promotion's row is deleted when it ends, so the unique owner enforces one active promotion per member.
create table promotions (
  id uuid primary key,
  owner_id uuid not null unique references members on delete cascade,
  name text not null,
  category text not null,
  text text not null,
  image_id uuid references images on delete set null,
  link text,
  lat float8 not null,
  lng float8 not null,
  spot cube not null generated always as (unit_vector(lat, lng)) stored,
  -- Shown only to the owner, since it may be the name of a saved place.
  place_name text,
  expires_at timestamptz not null
);
create index on promotions using gist (spot);
create index on promotions (expires_at);
create index on promotions (image_id) where image_id is not null;

-- Refers to the owner, so that a business stays hidden when it posts again. `name` and `category` are copies from the
-- promotion that was hidden.
create table hidden_businesses (
  id uuid primary key,
  member_id uuid not null references members on delete cascade,
  owner_id uuid not null references members on delete cascade,
  name text not null,
  category text not null,
  created_at timestamptz not null,
  unique (member_id, owner_id)
);
create index on hidden_businesses (owner_id);
