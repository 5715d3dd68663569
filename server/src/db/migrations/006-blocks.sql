-- One row for each face blocked, since a single row for two faces would show that they are one member.
create table blocks (
  id uuid primary key default gen_random_uuid(),
  blocker_id uuid not null references members on delete cascade,
  blocked_id uuid not null references members on delete cascade,
  source text not null check (source in ('map', 'dating')),
  -- What the blocker could see of that face at the time.
  face jsonb not null default '{}',
  created_at timestamptz not null default now(),
  unique (blocker_id, blocked_id, source),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);
