-- A match that the member's app has not displayed yet, so that one made while the app was closed is not missed.
create table unseen_matches (
  member_id uuid references members on delete cascade,
  conversation_id uuid references conversations on delete cascade,
  primary key (member_id, conversation_id)
);
create index on unseen_matches (conversation_id);
