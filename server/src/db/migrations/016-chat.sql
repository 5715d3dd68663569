create table conversations (
  id uuid primary key,
  source text not null check (source in ('map', 'dating')),
  low_id uuid not null references members on delete cascade,
  high_id uuid not null references members on delete cascade,
  last_seq integer not null default 0,
  -- The time of the last message, or of creation when there is none.
  active_at timestamptz(3) not null,
  -- Set by an unmatch. The row is retained so that the chat can still be reported.
  ended_at timestamptz,
  unique (low_id, high_id, source),
  check (low_id < high_id)
) with (fillfactor = 70);
create index on conversations (high_id);
-- Lets a list of conversations exclude suspended members without reading each member's row.
create index suspended_members on members (id) where suspended_at is not null;

-- One member's side of a conversation.
create table participants (
  conversation_id uuid not null references conversations on delete cascade,
  member_id uuid not null,
  peer_id uuid not null,
  -- The encrypted note of the request that `member_id` sent, if any.
  note bytea,
  -- Flags for the hidden profile fields that `member_id` shows to `peer_id`.
  reveal jsonb not null default '{}',
  primary key (conversation_id, member_id)
);
create index on participants (member_id, peer_id);

create table messages (
  conversation_id uuid not null,
  seq integer not null,
  id uuid not null default gen_random_uuid(),
  sender_id uuid not null,
  client_id uuid not null,
  body bytea not null,
  sent_at timestamptz not null,
  delivered_at timestamptz,
  read_at timestamptz,
  primary key (conversation_id, seq),
  unique (conversation_id, sender_id, client_id),
  foreign key (conversation_id, sender_id) references participants on delete cascade
);
create index unread_messages on messages (conversation_id, sender_id, seq) where read_at is null;

create table chat_requests (
  id uuid primary key,
  from_id uuid not null references members on delete cascade,
  to_id uuid not null references members on delete cascade,
  source text not null check (source in ('map', 'dating')),
  note bytea,
  status text not null check (status in ('pending', 'accepted', 'declined', 'cancelled', 'expired')),
  created_at timestamptz(3) not null,
  expires_at timestamptz not null,
  settled_at timestamptz,
  check (from_id <> to_id)
);
create unique index one_pending_request on chat_requests (least(from_id, to_id), greatest(from_id, to_id), source)
  where status = 'pending';
create index on chat_requests (from_id, to_id);
create index on chat_requests (to_id);
create index on chat_requests (expires_at) where status = 'pending';
create index on chat_requests (settled_at);

-- Counted separately from requests and blocks, so that deleting one does not restore the quota.
create table quota_uses (
  id uuid primary key,
  member_id uuid not null references members on delete cascade,
  quota_name text not null,
  used_at timestamptz not null
);
create index on quota_uses (member_id, quota_name);
