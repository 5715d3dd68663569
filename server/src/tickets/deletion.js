import { changeSeatsOfEvents } from '../seats/seats.js';
import { voidTickets } from './issuing.js';

const COUNT_UPCOMING_TICKETS = `
  select count(order_id)::int as "paidCount", count(*) filter (where order_id is null)::int as "rsvpCount"
  from tickets join events on events.id = event_id
  where holder_id = $memberId and tickets.status <> 'cancelled' and end_at > $now`;

const FIND_TICKETED_EVENTS = `
  select distinct event_id as id from tickets where holder_id = $memberId and status <> 'cancelled'`;

const formatSubject = (count, noun) => (count === 1 ? `Your ${noun}` : `Your ${count} ${noun}s`);

export async function listDeletionNotices({ db, clock }, memberId, transaction) {
  const [{ paidCount, rsvpCount }] = await db.rows(COUNT_UPCOMING_TICKETS, { memberId, now: clock.now() }, transaction);
  const paidMessage = `${formatSubject(paidCount, 'paid ticket')} will stop working, with no refund.`;
  return [
    paidCount > 0 && { code: 'paid_tickets', message: paidMessage },
    rsvpCount > 0 && { code: 'rsvps', message: `${formatSubject(rsvpCount, 'RSVP')} will be cancelled.` },
  ].filter(Boolean);
}

/** Releases the seats of a member's tickets, before a cascade deletes the ticket rows. */
export async function releaseMemberTickets(ctx, memberId, transaction) {
  const eventIds = (await ctx.db.rows(FIND_TICKETED_EVENTS, { memberId }, transaction)).map((row) => row.id);
  await changeSeatsOfEvents(ctx, eventIds, transaction, (inventories) =>
    voidTickets(ctx, inventories, { holderId: memberId }, transaction),
  );
}
