create extension if not exists cube;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Text as searches compare it. unaccent cannot be indexed until it is wrapped as immutable.
create function searchable(value text) returns text
language sql immutable strict parallel safe
return lower(public.unaccent('public.unaccent', value));

-- A position on the unit sphere, where a GiST index finds the nearest with no seam at longitude 180 or at the poles.
create function unit_vector(lat float8, lng float8) returns cube
language sql immutable parallel safe
return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- In the shape that rate-limiter-flexible expects. Keys are keyed hashes, and `expire` is in epoch milliseconds.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
