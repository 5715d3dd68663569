import { randomUUID } from 'node:crypto';
import { addJobs } from '../jobs/addJobs.js';
import { releaseLines } from '../seats/inventory.js';
import { mintTicketCode } from './codes.js';

/** @typedef {import('../seats/inventory.js').Inventory} Inventory */

const INSERT_TICKETS = `
  insert into tickets (id, order_id, ticket_type_id, holder_id, holder_name, code, reference, event_id, created_at)
  select *, $eventId, $now from json_to_recordset($tickets) as ticket(
    id uuid, "orderId" uuid, "ticketTypeId" uuid, "holderId" uuid, "holderName" text, code text, reference text)`;

const buildTickets = (keys, { lines, ...booking }) =>
  lines.flatMap(({ ticketTypeId, qty }) =>
    Array.from({ length: qty }, () => ({ ...booking, ticketTypeId, id: randomUUID(), ...mintTicketCode(keys) })),
  );

/**
 * Inserts the tickets for seats that `inventory` already counts as sold, and queues one confirmation per booking.
 * @param {Inventory} inventory
 * @param {{ holderId: string, lines: object[], orderId?: string, holderName?: string }[]} bookings
 * @returns {Promise<string[]>} The ticket ids.
 */
export async function issueTickets(ctx, inventory, bookings, transaction) {
  if (bookings.length === 0) return [];
  const ticketGroups = bookings.map((booking) => buildTickets(ctx.keys, booking));
  const bind = { tickets: JSON.stringify(ticketGroups.flat()), eventId: inventory.event.id, now: inventory.now };
  await ctx.db.rows(INSERT_TICKETS, bind, transaction);

  const payloads = ticketGroups.map((tickets) => ({ ticketIds: tickets.map((ticket) => ticket.id) }));
  await addJobs(ctx, 'sendTicketConfirmation', payloads, transaction);
  return payloads.flatMap((payload) => payload.ticketIds);
}

/**
 * Cancels the locked events' tickets that match `where`, and releases their seats.
 * @param {Inventory[]} inventories
 * @param {import('sequelize').WhereOptions} where
 */
export async function voidTickets({ models }, inventories, where, transaction) {
  const [, voidedTickets] = await models.Ticket.update(
    { status: 'cancelled' },
    {
      where: { eventId: inventories.map(({ event }) => event.id), status: ['valid', 'checked_in'], ...where },
      returning: ['ticket_type_id'],
      transaction,
    },
  );
  const lines = voidedTickets.map(({ ticketTypeId }) => ({ ticketTypeId, qty: 1 }));
  releaseLines(inventories, lines, 'sold');
}
