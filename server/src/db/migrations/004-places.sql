create extension if not exists fuzzystrmatch;

-- Returns `value` as lower-case, unaccented words separated by spaces: "St. Mary's" becomes "st marys".
create function normalize_place_text(value text) returns text
language sql immutable strict parallel safe
return regexp_replace(replace(searchable(value), '''', ''), '[[:punct:][:space:]]+', ' ', 'g');

-- Returns `name` as one word, so that a whole name is a single lexeme: "St. Mary's" becomes "stmarys".
create function compact_place_name(name text) returns text
language sql immutable strict parallel safe
return replace(normalize_place_text(name), ' ', '');

-- Weights record where a lexeme came from. A: the whole name. B: a word of the name. C: a whole alternate name, which
-- only towns have. D: a word of the address.
create function build_place_vector(name text, address text) returns tsvector
language sql immutable parallel safe
return setweight(to_tsvector('simple', compact_place_name(name)), 'A')
  || setweight(to_tsvector('simple', normalize_place_text(name)), 'B')
  || to_tsvector('simple', normalize_place_text(coalesce(address, '')));

-- The next migration fills and indexes this table.
create table towns (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  region text not null,
  lat float8 not null,
  lng float8 not null,
  spot cube not null generated always as (unit_vector(lat, lng)) stored,
  tz text not null,
  population integer not null,
  search_vector tsvector not null
);

-- Filled by the `import-venues` command.
create table venues (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text,
  lat float8 not null,
  lng float8 not null,
  spot cube not null generated always as (unit_vector(lat, lng)) stored,
  search_vector tsvector not null generated always as (build_place_vector(name, address)) stored
);
create unique index on venues (lat, lng, searchable(name));
-- This only selects candidates, which `spot` then ranks. An index on `spot` itself is several times slower to fill.
create index on venues using gist (point(lng, lat));
create index venues_search_index on venues using gin (search_vector);

-- Pins that members dropped. One may be a home, so only its owner can find it.
create table saved_places (
  id uuid primary key,
  owner_id uuid not null references members on delete cascade,
  name text not null,
  lat float8 not null,
  lng float8 not null,
  spot cube not null generated always as (unit_vector(lat, lng)) stored,
  search_vector tsvector not null generated always as (build_place_vector(name, null)) stored,
  saved_at timestamptz not null,
  unique (owner_id, lat, lng, name)
);

-- The vocabulary of towns and venues, for spelling correction. It holds nothing from `saved_places`.
create table place_words (
  word text primary key,
  place_count integer not null
);
