create extension if not exists cube;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Text as searches compare it. unaccent cannot be indexed until it is wrapped as immutable.
create function searchable(value text) returns text
language sql immutable strict parallel safe
return lower(public.unaccent('public.unaccent', value));

-- In the shape that rate-limiter-flexible expects. Keys are keyed hashes, and `expire` is in epoch milliseconds.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Where socket.io's adapter leaves a sealed batch that is too large for NOTIFY.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
