import { forbidden, notFound } from '../errors.js';
import { readSeats } from '../seats/seats.js';
import { presentEvent } from './presenter.js';

/**
 * Returns the event in its `whole` scope, or null. A draft or a removed event is returned to its organiser only.
 * @param {string | undefined} memberId Undefined for a caller with no token.
 */
export async function findVisibleEvent({ models }, memberId, eventId, transaction) {
  const event = await models.Event.scope('whole').findByPk(eventId, { transaction });
  if (!event) return null;
  const isPublic = event.status !== 'draft' && !event.removedAt;
  return isPublic || event.organiserId === memberId ? event : null;
}

/** Like `findVisibleEvent`, but throws 404 instead of returning null. */
export async function findEvent(ctx, memberId, eventId, transaction) {
  const event = await findVisibleEvent(ctx, memberId, eventId, transaction);
  if (!event) throw notFound('We could not find that event');
  return event;
}

/** Like `findEvent`, but also throws 403 unless `memberId` is the organiser. */
export async function findOwnEvent(ctx, memberId, eventId, transaction) {
  const event = await findEvent(ctx, memberId, eventId, transaction);
  if (event.organiserId !== memberId) throw forbidden('not_organiser', 'Only the organiser can do that');
  return event;
}

/** Returns the event as `GET /events/:id` presents it to `viewerId`, with current seat counts. */
export async function readEvent(ctx, viewerId, eventId, transaction) {
  const event = await findEvent(ctx, viewerId, eventId, transaction);
  return presentEvent(ctx, event, { viewerId, seats: await readSeats(ctx, [eventId], transaction) });
}
