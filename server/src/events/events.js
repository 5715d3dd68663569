import { forbidden, notFound } from '../errors.js';

const isShownTo = (memberId, event) => event.organiserId === memberId || (event.status !== 'draft' && !event.removedAt);

/** An event in its `whole` scope, or null. A draft, or one that was removed, exists for its organiser alone. */
export async function lookUpEvent({ models }, memberId, eventId, transaction) {
  const event = await models.Event.scope('whole').findByPk(eventId, { transaction });
  return event && isShownTo(memberId, event) ? event : null;
}

export async function findEvent(ctx, memberId, eventId, transaction) {
  const event = await lookUpEvent(ctx, memberId, eventId, transaction);
  if (!event) throw notFound('We could not find that event');
  return event;
}

export async function findOwnEvent(ctx, memberId, eventId, transaction) {
  const event = await findEvent(ctx, memberId, eventId, transaction);
  if (event.organiserId !== memberId) throw forbidden('not_organiser', 'Only the organiser can do that');
  return event;
}
