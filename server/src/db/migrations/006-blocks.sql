-- One row per blocked face: a single row for two faces would disclose that they belong to one member.
create table blocks (
  id uuid primary key default gen_random_uuid(),
  blocker_id uuid not null references members on delete cascade,
  blocked_id uuid not null references members on delete cascade,
  source text not null check (source in ('map', 'dating')),
  -- A snapshot of what the blocker could see of that face at `created_at`.
  face jsonb not null default '{}',
  created_at timestamptz(3) not null default now(),
  unique (blocker_id, blocked_id, source),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);
