import { id } from '@pinfolk/common/schemas/fields';
import { Op } from 'sequelize';
import { z } from 'zod';
import { cutPage, PAGE_SIZE, readCursor } from '../db/paging.js';
import { notFound } from '../errors.js';
import { presentTicket } from './presenter.js';

const cursorSchema = z.object({ startAt: z.iso.datetime(), id });

export async function readTicket(ctx, holderId, ticketId, transaction) {
  const ticket = await ctx.models.Ticket.scope('whole').findOne({ where: { id: ticketId, holderId }, transaction });
  if (!ticket) throw notFound('We could not find that ticket');
  return presentTicket(ctx, ticket);
}

/** Returns a page of tickets sorted by event start: descending when `when` is 'past', otherwise ascending. */
export async function listTickets(ctx, holderId, { when, eventId, cursor }) {
  const [direction, comparison] = when === 'past' ? ['desc', Op.lt] : ['asc', Op.gt];
  const lastRow = readCursor(cursor, cursorSchema);
  const tickets = await ctx.models.Ticket.scope('whole').findAll({
    where: {
      holderId,
      ...(eventId && { eventId }),
      ...(when && { '$event.end_at$': { [when === 'past' ? Op.lte : Op.gt]: ctx.clock.now() } }),
      ...(lastRow && {
        [Op.or]: [
          { '$event.start_at$': { [comparison]: lastRow.startAt } },
          { '$event.start_at$': lastRow.startAt, id: { [comparison]: lastRow.id } },
        ],
      }),
    },
    order: [
      ['event', 'startAt', direction],
      ['id', direction],
    ],
    limit: PAGE_SIZE + 1,
  });
  const { rows, next } = cutPage(tickets, (ticket) => ({ startAt: ticket.event.startAt, id: ticket.id }));
  return { items: rows.map((ticket) => presentTicket(ctx, ticket)), next };
}

export async function exportTickets(ctx, holderId) {
  const tickets = await ctx.models.Ticket.scope('whole').findAll({ where: { holderId }, order: ['createdAt'] });
  return { tickets: tickets.map((ticket) => ({ ...presentTicket(ctx, ticket), createdAt: ticket.createdAt })) };
}
