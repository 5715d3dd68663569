import { forbidden } from '../errors.js';
import { findEvent } from '../events/events.js';

const FIND_DOOR_EVENT = `
  select id, title, end_at as "endAt" from events
  where id = $eventId
    and (organiser_id = $memberId or exists (select from door_staff where event_id = $eventId and member_id = $memberId))`;

/**
 * Returns `{ id, title, endAt }` of an event that `memberId` organises or is door staff of.
 * Throws 404 when the member cannot see the event, and otherwise 403.
 */
export async function findDoorEvent(ctx, memberId, eventId) {
  const [event] = await ctx.db.rows(FIND_DOOR_EVENT, { memberId, eventId });
  if (event) return event;
  await findEvent(ctx, memberId, eventId);
  throw forbidden('not_door_staff', 'Only the organiser and their door staff can do that');
}
