import { before, DAY } from '@pinfolk/common/time';
import { forbidden } from '../errors.js';
import { findEvent } from '../events/events.js';

// Long enough for a phone that was offline at the door to sync. After that, staff can no longer look guests up.
const STAFF_ACCESS_AFTER_END_MS = 7 * DAY;

const FIND_DOOR_EVENT = `
  select title, end_at as "endAt" from events
  where id = $eventId and (
    organiser_id = $memberId
    or (end_at > $minEndAt and exists (select from door_staff where event_id = $eventId and member_id = $memberId)))`;

/**
 * Returns `{ title, endAt }` of an event that `memberId` organises or is door staff of.
 * Throws 404 when the member cannot see the event, and otherwise 403.
 */
export async function findDoorEvent(ctx, memberId, eventId) {
  const minEndAt = before(ctx.clock.now(), STAFF_ACCESS_AFTER_END_MS);
  const [event] = await ctx.db.rows(FIND_DOOR_EVENT, { memberId, eventId, minEndAt });
  if (event) return event;
  await findEvent(ctx, memberId, eventId);
  throw forbidden('not_door_staff', 'Only the organiser and their door staff can do that');
}
