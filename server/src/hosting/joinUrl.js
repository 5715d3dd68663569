import { forbidden, notFound } from '../errors.js';
import { findEvent } from '../events/events.js';

/** Returns `{ joinUrl }` to the organiser at any time, and to the holder of a live ticket from `startAt`. */
export async function readJoinUrl(ctx, memberId, eventId) {
  const { joinUrl, organiserId, startAt } = await findEvent(ctx, memberId, eventId);
  if (!joinUrl) throw notFound('This event is not online');
  if (organiserId === memberId) return { joinUrl };

  const where = { eventId, holderId: memberId, status: ['valid', 'checked_in'] };
  const ticketCount = await ctx.models.Ticket.count({ where });
  if (ticketCount === 0) throw forbidden('no_ticket', 'The link is for ticket holders');
  if (ctx.clock.now() < startAt) throw forbidden('not_started', 'The link appears when the event starts');
  return { joinUrl };
}
