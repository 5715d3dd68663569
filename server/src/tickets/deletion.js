import { changeSeats } from '../seats/seats.js';
import { voidTickets } from './issuing.js';

const COUNT_UPCOMING = `
  select count(order_id)::int as paid, count(*) filter (where order_id is null)::int as free
  from tickets join events on events.id = event_id
  where holder_id = $memberId and tickets.status <> 'cancelled' and end_at > $now`;

const FIND_EVENTS = `
  select distinct event_id as id from tickets where holder_id = $memberId and status <> 'cancelled' order by 1`;

const your = (count, thing) => (count === 1 ? `Your ${thing}` : `Your ${count} ${thing}s`);

export async function warnOfLostTickets({ db, clock }, memberId, transaction) {
  const [{ paid, free }] = await db.rows(COUNT_UPCOMING, { memberId, now: clock.now() }, transaction);
  return [
    paid > 0 && { code: 'paid_tickets', message: `${your(paid, 'paid ticket')} will stop working, with no refund.` },
    free > 0 && { code: 'rsvps', message: `${your(free, 'RSVP')} will be cancelled.` },
  ].filter(Boolean);
}

/** The tickets themselves go with the member's row. Their seats have to be given back first. */
export async function giveUpTickets(ctx, memberId, transaction) {
  for (const { id } of await ctx.db.rows(FIND_EVENTS, { memberId }, transaction)) {
    await changeSeats(ctx, id, transaction, (seats) => voidTickets(ctx, seats, { holderId: memberId }, transaction));
  }
}
