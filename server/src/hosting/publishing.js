import { forbidden } from '../errors.js';
import { readEvent } from '../events/events.js';
import { assertEditable, assertPublishable, lockOwnEvent } from './guards.js';

/** Locks the organiser's row, so that a concurrent suspension either cancels this event or is seen here. */
async function assertNotSuspended({ models }, organiserId, transaction) {
  const organiser = await models.Member.findByPk(organiserId, { lock: transaction.LOCK.SHARE, transaction });
  if (organiser?.suspendedAt) throw forbidden('suspended', 'Your account is suspended');
}

/** Makes a draft public, and returns it. Idempotent. */
export function publishEvent(ctx, organiserId, eventId) {
  return ctx.db.transaction(async (transaction) => {
    await assertNotSuspended(ctx, organiserId, transaction);
    const { event } = await lockOwnEvent(ctx, organiserId, eventId, transaction);
    assertEditable(ctx, event);
    await assertPublishable(ctx, organiserId, event, transaction);
    await event.update({ status: 'published' }, { transaction });
    return readEvent(ctx, organiserId, eventId, transaction);
  });
}
