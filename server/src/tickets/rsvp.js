import { conflict, invalid } from '../errors.js';
import { decideEach, groupCommit, isGranted } from '../seats/groupCommit.js';
import { changeSeats } from '../seats/seats.js';
import { issueTickets, voidTickets } from './issuing.js';
import { readTicket } from './tickets.js';

const FIND_GOING = `
  select holder_id as id from tickets
  where holder_id = any($memberIds) and event_id = $eventId and order_id is null and status <> 'cancelled'`;

const oneSeatOf = (type) => [{ ticketTypeId: type.id, qty: 1 }];

/** The free type that was asked for or, with none named, the first that can still be had. */
function chooseFreeType(seats, ticketTypeId) {
  if (ticketTypeId && !seats.types.has(ticketTypeId)) throw invalid({ ticketTypeId: 'This event has no such ticket' });
  const offered = ticketTypeId ? [seats.types.get(ticketTypeId)] : [...seats.types.values()];
  const free = offered.filter((type) => type.priceMinor === 0);
  if (free.length === 0) throw conflict('not_free', 'This ticket is not free, so it has to be bought');
  return free.find((type) => !seats.refusalOf(oneSeatOf(type))) ?? free[0];
}

const takeFreeSeat = groupCommit(async (ctx, seats, requests, transaction) => {
  seats.assertOpen();
  const bind = { memberIds: requests.map((request) => request.memberId), eventId: seats.event.id };
  const going = new Set((await ctx.db.rows(FIND_GOING, bind, transaction)).map((row) => row.id));

  const results = decideEach(requests, ({ memberId, ticketTypeId }) => {
    const lines = oneSeatOf(chooseFreeType(seats, ticketTypeId));
    if (going.has(memberId)) throw conflict('already_going', 'You already have a place at this event');
    seats.take(lines, 'sold');
    going.add(memberId);
    return { holderId: memberId, lines };
  });

  const ticketIds = (await issueTickets(ctx, seats, results.filter(isGranted), transaction)).flat();
  return results.map((result) => (isGranted(result) ? ticketIds.shift() : result));
});

export async function rsvp(ctx, memberId, eventId, { ticketTypeId } = {}) {
  return readTicket(ctx, memberId, await takeFreeSeat(ctx, { eventId, memberId, ticketTypeId }));
}

/** Gives a free ticket's seat back. Cancelling twice changes nothing. */
export function cancelRsvp(ctx, memberId, ticketId) {
  return ctx.db.transaction(async (transaction) => {
    const { eventId, orderId } = await readTicket(ctx, memberId, ticketId, transaction);
    if (orderId) throw conflict('paid_ticket', 'A paid ticket can only be refunded by the organiser');
    await changeSeats(ctx, eventId, transaction, (seats) =>
      voidTickets(ctx, seats, { id: ticketId, status: 'valid' }, transaction),
    );
    // Judged after the update, since the door may have been scanning it at this very moment.
    const ticket = await readTicket(ctx, memberId, ticketId, transaction);
    if (ticket.status !== 'cancelled')
      throw conflict('checked_in', 'This ticket has been used, so it cannot be cancelled');
    return ticket;
  });
}
