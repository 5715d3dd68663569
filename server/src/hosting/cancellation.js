import { Op } from 'sequelize';
import { conflict } from '../errors.js';
import { readEvent } from '../events/events.js';
import { closeSales } from '../orders/closeSales.js';
import { notifyHolders } from '../tickets/notices.js';
import { assertEditable, lockOwnEvent } from './guards.js';

/** Cancels the events matching `where` that are published and not over: notifies holders, voids tickets, and refunds. */
export async function cancelUpcomingEvents(ctx, where, transaction) {
  const [, events] = await ctx.models.Event.update(
    { status: 'cancelled' },
    { where: { ...where, status: 'published', endAt: { [Op.gt]: ctx.clock.now() } }, returning: ['id'], transaction },
  );
  const eventIds = events.map((event) => event.id);
  // Holders are found by their live tickets, so this must precede `closeSales`.
  await notifyHolders(ctx, { eventIds, job: 'sendCancellationNotice' }, transaction);
  await closeSales(ctx, eventIds, transaction);
}

/** Cancels an organiser's published event, and returns it. Idempotent. */
export function cancelEvent(ctx, organiserId, eventId) {
  return ctx.db.transaction(async (transaction) => {
    const { event } = await lockOwnEvent(ctx, organiserId, eventId, transaction);
    // A cancelled event is public, so cancelling a draft would disclose it.
    if (event.status === 'draft') throw conflict('not_published', 'This is a draft. Delete it instead.');
    if (event.status !== 'cancelled') assertEditable(ctx, event);
    await cancelUpcomingEvents(ctx, { id: eventId }, transaction);
    return readEvent(ctx, organiserId, eventId, transaction);
  });
}
