-- A row outlives its member: `contact_hash` attaches it to the next account with the same email address or number.
create table suspensions (
  id uuid primary key,
  seq integer generated always as identity unique,
  member_id uuid unique references members on delete set null,
  contact_hash bytea not null unique,
  reason text not null,
  created_at timestamptz not null
);

-- A decision deletes the report, unless it leads to a suspension: then `suspension_id` keeps it for an appeal.
create table reports (
  id uuid primary key,
  seq integer generated always as identity,
  kind text not null,
  reason text not null,
  target_id uuid,
  owner_id uuid references members on delete set null,
  reporter_id uuid references members on delete set null,
  suspension_id uuid references suspensions on delete cascade,
  -- A keyed hash of the whole report, which makes a resend idempotent.
  fingerprint bytea not null unique,
  sealed_evidence bytea not null,
  sealed_images bytea not null,
  created_at timestamptz not null
);
create index on reports (seq) where suspension_id is null;
create index on reports (suspension_id) where suspension_id is not null;
create index on reports (owner_id);
create index on reports (reporter_id);
alter table reports alter sealed_images set storage external;

-- The audit log. It holds no text written by a member, so its rows can outlive their members.
create table moderation_actions (
  id uuid primary key,
  seq integer generated always as identity unique,
  action text not null check (action in ('dismiss', 'remove', 'suspend', 'restore')),
  kind text,
  reason text not null,
  suspension_id uuid,
  member_id uuid references members on delete set null,
  moderator_id uuid references members on delete set null,
  created_at timestamptz not null
);
create index on moderation_actions (member_id);
create index on moderation_actions (moderator_id);
