-- The order of the attendee list and of its export.
create index on tickets (event_id, created_at, id);

create table announcements (
  id uuid primary key,
  event_id uuid not null references events on delete cascade,
  organiser_id uuid not null references members on delete cascade,
  text text not null,
  recipient_count integer not null,
  sent_at timestamptz(3) not null
);
create index on announcements (event_id, sent_at);
create index on announcements (organiser_id);
