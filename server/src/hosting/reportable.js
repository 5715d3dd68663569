import { findVisibleEvent } from '../events/events.js';
import { formatEventTime } from '../events/times.js';
import { cancelUpcomingEvents } from './cancellation.js';
import { replaceCover } from './editing.js';

/** @type {import('../features.js').Reportable} */
export const reportableEvent = {
  async capture(ctx, reporterId, eventId) {
    const event = await findVisibleEvent(ctx, reporterId, eventId);
    if (!event) return null;
    const lines = [
      { label: 'When', text: formatEventTime(event) },
      { label: 'Venue', text: event.venueName },
      { label: 'Description', text: event.description },
      ...event.ticketTypes.map(({ name }) => ({ label: 'Ticket', text: name })),
    ];
    return {
      ownerId: event.organiserId,
      title: event.title,
      lines,
      imageIds: event.coverId ? [event.coverId] : [],
    };
  },

  async remove(ctx, { targetId }, transaction) {
    await cancelUpcomingEvents(ctx, { id: targetId }, transaction);
    const event = await ctx.models.Event.findByPk(targetId, { transaction });
    if (!event) return;
    await event.update({ removedAt: ctx.clock.now() }, { transaction });
    await replaceCover(ctx, event, null, transaction);
  },
};
