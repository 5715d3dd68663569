create table events (
  id uuid primary key,
  -- Null once the organiser has deleted their account. The row is then anonymised, and kept only if orders or
  -- tickets reference it.
  organiser_id uuid references members on delete set null,
  title text not null,
  description text not null default '',
  cover_id uuid references images on delete set null,
  mode text not null check (mode in ('in_person', 'virtual', 'hybrid')),
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null,
  tz text not null,
  venue_name text,
  lat float8,
  lng float8,
  join_url text,
  capacity integer not null check (capacity > 0),
  currency text not null,
  status text not null check (status in ('draft', 'published', 'cancelled', 'ended')),
  -- The number of time or venue changes that ticket holders were notified of.
  revision integer not null default 0,
  removed_at timestamptz,
  created_at timestamptz not null,
  point cube generated always as (case when lat is not null then unit_vector(lat, lng) end) stored,
  words text generated always as (searchable(title || ' ' || coalesce(venue_name, '') || ' ' || description)) stored,
  constraint ends_after_start check (end_at > start_at),
  constraint whole_position check ((lat is null) = (lng is null))
);
create index on events (organiser_id, start_at, id);
create index on events (cover_id) where cover_id is not null;

-- These indexes are partial, so ended events add no cost to a search.
create index on events using gist (point) where status = 'published';
create index on events using gin (words gin_trgm_ops) where status = 'published';
-- The trailing columns let Discover filter by date and area inside the index.
create index on events (start_at, id, end_at, lat, lng) where status = 'published';
create index on events (lat, lng) where status = 'published';
create index on events (end_at) where status = 'published';

create table ticket_types (
  id uuid primary key,
  event_id uuid not null references events on delete cascade,
  name text not null,
  price_minor integer not null check (price_minor >= 0),
  quantity integer not null check (quantity > 0),
  sales_start timestamptz,
  sales_end timestamptz,
  position smallint not null
);
create index on ticket_types (event_id);
