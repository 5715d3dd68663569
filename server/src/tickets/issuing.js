import { randomUUID } from 'node:crypto';
import { addJobs } from '../jobs/addJobs.js';
import { mintTicketCode } from './codes.js';

const INSERT_TICKETS = `
  insert into tickets (id, order_id, ticket_type_id, holder_id, holder_name, code, reference, event_id, created_at)
  select *, $eventId, $now from json_to_recordset($tickets) as ticket(
    id uuid, "orderId" uuid, "ticketTypeId" uuid, "holderId" uuid, "holderName" text, code text, reference text)`;

/**
 * Makes the tickets for seats that were just sold, and queues one confirmation for each booking.
 * @param {import('../seats/tally.js').Tally} seats
 * @param {{ holderId: string, lines: object[], orderId?: string, holderName?: string }[]} bookings
 * @returns {Promise<string[][]>} The ids of each booking's tickets.
 */
export async function issueTickets(ctx, seats, bookings, transaction) {
  if (bookings.length === 0) return [];
  const mint = (ticket) => ({ ...ticket, id: randomUUID(), ...mintTicketCode(ctx.keys) });
  const tickets = bookings.map(({ lines, ...booking }) =>
    lines.flatMap(({ ticketTypeId, qty }) => Array.from({ length: qty }, () => mint({ ...booking, ticketTypeId }))),
  );
  const bind = { tickets: JSON.stringify(tickets.flat()), eventId: seats.event.id, now: seats.now };
  await ctx.db.rows(INSERT_TICKETS, bind, transaction);

  const ids = tickets.map((ofBooking) => ofBooking.map((ticket) => ticket.id));
  const confirmations = ids.map((ticketIds) => ({ ticketIds }));
  await addJobs(ctx, 'confirmTickets', confirmations, transaction);
  return ids;
}

/**
 * Cancels those of the event's tickets that match, and frees their seats.
 * @param {import('../seats/tally.js').Tally} seats
 * @param {import('sequelize').WhereOptions} where
 */
export async function voidTickets({ models }, seats, where, transaction) {
  const [, voided] = await models.Ticket.update(
    { status: 'cancelled' },
    {
      where: { eventId: seats.event.id, status: ['valid', 'checked_in'], ...where },
      returning: ['ticket_type_id'],
      transaction,
    },
  );
  const lines = voided.map(({ ticketTypeId }) => ({ ticketTypeId, qty: 1 }));
  seats.release(lines, 'sold');
}
