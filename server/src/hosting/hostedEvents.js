import { findEventPage } from '../events/paging.js';
import { countSold, presentEvent, presentListedEvent } from '../events/presenter.js';
import { readSeats } from '../seats/seats.js';

const IS_UPCOMING = `(status = 'draft' or (status = 'published' and end_at > $now))`;

/**
 * Returns a page of an organiser's events, each with its `sold` count.
 * @param {{ when: 'upcoming' | 'past', cursor?: string }} query `upcoming` includes drafts and is ordered soonest
 *   first. `past` includes cancelled events and is ordered latest first.
 */
export async function listHostedEvents(ctx, organiserId, { when, cursor }) {
  const isPast = when === 'past';
  const { rows, seats, next } = await findEventPage(ctx, {
    conditions: ['organiser_id = $organiserId', isPast ? `not ${IS_UPCOMING}` : IS_UPCOMING],
    bind: { organiserId, now: ctx.clock.now() },
    cursor,
    descending: isPast,
  });
  return {
    items: rows.map((row) => ({ ...presentListedEvent(ctx, row, { seats }), sold: countSold(row, seats) })),
    next,
  };
}

export async function exportHostedEvents(ctx, organiserId) {
  const events = await ctx.models.Event.scope('whole').findAll({ where: { organiserId } });
  const eventIds = events.map((event) => event.id);
  const view = { seats: await readSeats(ctx, eventIds), viewerId: organiserId };
  return {
    events: events.map((event) => ({
      ...presentEvent(ctx, event, view),
      joinUrl: event.joinUrl,
      createdAt: event.createdAt,
    })),
  };
}
