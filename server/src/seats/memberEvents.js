const LOCK_MEMBER_EVENTS = `
  select from events
  where id in (
    select id from events where organiser_id = $memberId
    union select event_id from orders where buyer_id = $memberId
    union select event_id from tickets where holder_id = $memberId)
  order by id for no key update`;

/**
 * Locks every event that `memberId` hosts or has booked. Call it before locking the member: a booking locks its event
 * and then, through a foreign key, its member, so the reverse order deadlocks.
 */
export const lockMemberEvents = ({ db }, memberId, transaction) =>
  db.rows(LOCK_MEMBER_EVENTS, { memberId }, transaction);
