import { cancelUpcomingEvents } from './cancellation.js';

// The organiser's own RSVP is not a booking that needs a notice or a refund.
const COUNT_EVENTS = `
  select count(*)::int as "eventCount",
    count(*) filter (
      where status = 'published' and end_at > $now
        and exists (
          select from tickets where event_id = events.id and tickets.status <> 'cancelled'
            and (holder_id <> $organiserId or order_id is not null)))::int as "bookedCount"
  from events where organiser_id = $organiserId`;

const DELETE_UNREFERENCED_EVENTS = `
  delete from events
  where organiser_id = $organiserId
    and not exists (select from orders where event_id = events.id)
    and not exists (select from tickets where event_id = events.id and holder_id <> $organiserId)`;

// Order lines hold a copy of each ticket type's name, which the organiser also wrote.
const ANONYMISE_EVENTS = `
  with anonymised as (
    update events set title = 'Deleted event', description = '', join_url = null, lat = null, lng = null,
      venue_name = null, mode = 'virtual', removed_at = $now
    where organiser_id = $organiserId
    returning id),
  types as (update ticket_types set name = 'Ticket' where event_id in (select id from anonymised))
  update orders set lines = (select jsonb_agg(line || '{"name": "Ticket"}') from jsonb_array_elements(lines) line)
  where event_id in (select id from anonymised)`;

const BOOKED_EVENTS_NOTICE = {
  code: 'events_with_guests',
  message: 'Cancel your upcoming events that have guests first, so that they are told and refunded.',
  blocking: true,
};

const EVENTS_NOTICE = { code: 'events', message: 'Your events and drafts will be deleted.' };

export async function listDeletionNotices({ db, clock }, organiserId, transaction) {
  const [{ eventCount, bookedCount }] = await db.rows(COUNT_EVENTS, { organiserId, now: clock.now() }, transaction);
  if (bookedCount > 0) return [BOOKED_EVENTS_NOTICE];
  return eventCount > 0 ? [EVENTS_NOTICE] : [];
}

/** Deletes an organiser's events. One that other members' orders or tickets reference is anonymised instead. */
export async function eraseHostedEvents(ctx, organiserId, transaction) {
  // This also covers holds, and a booking made since `listDeletionNotices` ran.
  await cancelUpcomingEvents(ctx, { organiserId }, transaction);
  await ctx.db.rows(DELETE_UNREFERENCED_EVENTS, { organiserId }, transaction);
  await ctx.db.rows(ANONYMISE_EVENTS, { organiserId, now: ctx.clock.now() }, transaction);
}
