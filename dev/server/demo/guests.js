import { joinGuestList } from '@pinfolk/server/guests/membership';

// The hash selects two thirds of the residents who hold a ticket, and the same ones at every start.
const SELECT_JOINING_HOLDERS = `
  select distinct holder_id as "memberId", event_id as "eventId"
  from tickets join events on events.id = event_id
  where holder_id = any($residents) and tickets.status <> 'cancelled' and end_at > $now
    and hashtext(holder_id::text || event_id) % 3 <> 0
    and not exists (select from guests where member_id = holder_id and guests.event_id = tickets.event_id)`;

/** @type {import('./index.js').Seeder} */
export async function seedGuests(ctx, { residents }) {
  const holders = await ctx.db.rows(SELECT_JOINING_HOLDERS, { residents, now: ctx.clock.now() });
  await Promise.all(holders.map(({ memberId, eventId }) => joinGuestList(ctx, memberId, eventId)));
}
