import { readEvent } from '../events/events.js';
import { lockActiveMember } from '../members/members.js';
import { assertEditable, assertPublishable, lockOwnEvent } from './guards.js';

/** Makes a draft public, and returns it. Idempotent. */
export function publishEvent(ctx, organiserId, eventId) {
  return ctx.db.transaction(async (transaction) => {
    const { event } = await lockOwnEvent(ctx, organiserId, eventId, transaction);
    // With this lock, a concurrent suspension either cancels the event or prevents its publication.
    await lockActiveMember(ctx, organiserId, transaction);
    assertEditable(ctx, event);
    await assertPublishable(ctx, organiserId, event, transaction);
    await event.update({ status: 'published' }, { transaction });
    return readEvent(ctx, organiserId, eventId, transaction);
  });
}
