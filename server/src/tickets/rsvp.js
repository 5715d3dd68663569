import { conflict, invalid } from '../errors.js';
import { createGroupCommit, isAccepted, mapRequests } from '../seats/groupCommit.js';
import { changeSeats } from '../seats/seats.js';
import { issueTickets, voidTickets } from './issuing.js';
import { presentTicket } from './presenter.js';
import { readTicket } from './tickets.js';

const FIND_RSVP_HOLDERS = `
  select holder_id as id from tickets
  where holder_id = any($memberIds) and event_id = $eventId and order_id is null and status <> 'cancelled'`;

const createRsvpLines = (type) => [{ ticketTypeId: type.id, qty: 1 }];

/** Returns the free type `ticketTypeId` or, when that is omitted, the first free type that is available. */
function selectFreeType(inventory, ticketTypeId) {
  const candidates = [...inventory.types.values()].filter((type) => !ticketTypeId || type.id === ticketTypeId);
  if (candidates.length === 0) throw invalid({ ticketTypeId: 'This event has no such ticket' });
  const freeTypes = candidates.filter((type) => type.priceMinor === 0);
  if (freeTypes.length === 0) throw conflict('not_free', 'This ticket is not free, so it has to be bought');
  return freeTypes.find((type) => !inventory.findRefusal(createRsvpLines(type))) ?? freeTypes[0];
}

/**
 * Issues a free ticket and returns it presented. Throws 409 when the member already has one for the event.
 * @type {(ctx: object, request: { eventId: string, memberId: string, ticketTypeId?: string }) => Promise<object>}
 */
export const createRsvp = createGroupCommit(async (ctx, inventory, requests, transaction) => {
  inventory.assertOpen();
  const bind = { memberIds: requests.map((request) => request.memberId), eventId: inventory.event.id };
  const holderIds = new Set((await ctx.db.rows(FIND_RSVP_HOLDERS, bind, transaction)).map((row) => row.id));

  const results = mapRequests(requests, ({ memberId, ticketTypeId }) => {
    const lines = createRsvpLines(selectFreeType(inventory, ticketTypeId));
    if (holderIds.has(memberId)) throw conflict('already_going', 'You already have a place at this event');
    inventory.takeSeats(lines, 'sold');
    holderIds.add(memberId);
    return { holderId: memberId, lines };
  });

  const ticketIds = await issueTickets(ctx, inventory, results.filter(isAccepted), transaction);
  const tickets = await ctx.models.Ticket.scope('whole').findAll({ where: { id: ticketIds }, transaction });
  const ticketsByHolder = new Map(tickets.map((ticket) => [ticket.holderId, presentTicket(ctx, ticket)]));
  return results.map((result) => (isAccepted(result) ? ticketsByHolder.get(result.holderId) : result));
});

/** Cancels a free ticket and releases its seat. Idempotent. Throws 409 for a paid or checked-in ticket. */
export function cancelRsvp(ctx, memberId, ticketId) {
  return ctx.db.transaction(async (transaction) => {
    const { eventId, orderId } = await readTicket(ctx, memberId, ticketId, transaction);
    if (orderId) throw conflict('paid_ticket', 'A paid ticket can only be refunded by the organiser');
    await changeSeats(ctx, eventId, transaction, (inventory) =>
      voidTickets(ctx, [inventory], { id: ticketId, status: 'valid' }, transaction),
    );
    // The status is checked after the conditional update, because a concurrent check-in can win the row.
    const ticket = await readTicket(ctx, memberId, ticketId, transaction);
    if (ticket.status !== 'cancelled') {
      throw conflict('checked_in', 'This ticket has been used, so it cannot be cancelled');
    }
    return ticket;
  });
}
