-- Ticket holders who joined an event's "Who's going" list. The list is sorted by the random id, so its order does not
-- reveal when anyone joined.
create table guests (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  member_id uuid not null references members on delete cascade,
  unique (member_id, event_id)
);
create index on guests (event_id, id);

-- A trigger covers every way to lose a ticket: RSVP cancellation, refund and event cancellation.
create function delete_guest_without_ticket() returns trigger language plpgsql as $fn$
begin
  delete from guests
  where member_id = new.holder_id and event_id = new.event_id
    and not exists (
      select from tickets where holder_id = new.holder_id and event_id = new.event_id and status <> 'cancelled');
  return null;
end
$fn$;

create trigger delete_guest_without_ticket after update of status on tickets
for each row when (new.status = 'cancelled') execute function delete_guest_without_ticket();
