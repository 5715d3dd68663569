create table sign_in_codes (
  id uuid primary key,
  contact_hash bytea not null,
  asker_hash bytea not null unique,
  code_hash bytea not null,
  tries smallint not null default 0,
  expires_at timestamptz not null
);
create index on sign_in_codes (contact_hash);

create table sessions (
  id uuid primary key,
  member_id uuid not null references members on delete cascade,
  refreshed_at timestamptz not null
);
create index on sessions (member_id);
create index on sessions (refreshed_at);

-- One row for each pair of tokens issued. `parent_id` is the pair whose refresh token bought it.
create table token_pairs (
  id uuid primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_id uuid,
  access_hash text not null unique,
  access_expires_at timestamptz not null,
  refresh_hash text not null unique
);
create index on token_pairs (session_id);
