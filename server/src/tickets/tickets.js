import { Op } from 'sequelize';
import { cutPage, PAGE_SIZE, readCursor, timeCursorSchema } from '../db/paging.js';
import { notFound } from '../errors.js';
import { presentTicket } from './presenter.js';

export async function readTicket(ctx, holderId, ticketId, transaction) {
  const ticket = await ctx.models.Ticket.scope('whole').findOne({ where: { id: ticketId, holderId }, transaction });
  if (!ticket) throw notFound('We could not find that ticket');
  return presentTicket(ctx, ticket);
}

/** Returns a page of tickets sorted by event start: descending when `when` is 'past', otherwise ascending. */
export async function listTickets(ctx, holderId, { when, eventId, cursor }) {
  const [direction, comparison] = when === 'past' ? ['desc', Op.lt] : ['asc', Op.gt];
  const [lastStartAt, lastId] = readCursor(cursor, timeCursorSchema) ?? [];
  const tickets = await ctx.models.Ticket.scope('whole').findAll({
    where: {
      holderId,
      ...(eventId && { eventId }),
      ...(when && { '$event.end_at$': { [when === 'past' ? Op.lte : Op.gt]: ctx.clock.now() } }),
      ...(cursor && {
        [Op.or]: [
          { '$event.start_at$': { [comparison]: lastStartAt } },
          { '$event.start_at$': lastStartAt, id: { [comparison]: lastId } },
        ],
      }),
    },
    order: [
      ['event', 'startAt', direction],
      ['id', direction],
    ],
    limit: PAGE_SIZE + 1,
  });
  const { rows, next } = cutPage(tickets, (ticket) => [ticket.event.startAt, ticket.id]);
  return { items: rows.map((ticket) => presentTicket(ctx, ticket)), next };
}

export async function exportTickets(ctx, holderId) {
  const tickets = await ctx.models.Ticket.scope('whole').findAll({ where: { holderId }, order: ['createdAt'] });
  return { tickets: tickets.map((ticket) => ({ ...presentTicket(ctx, ticket), createdAt: ticket.createdAt })) };
}
