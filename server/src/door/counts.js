import { findDoorEvent } from './access.js';

const COUNT_CHECK_INS = `
  select count(*)::int as sold, count(*) filter (where status = 'checked_in')::int as "checkedIn",
    (select count(distinct ticket_id)::int from scans where event_id = $eventId and conflict) as "conflictCount"
  from tickets where event_id = $eventId and status <> 'cancelled'`;

/** @returns {Promise<{ sold: number, checkedIn: number, conflictCount: number }>} */
export async function countCheckIns({ db }, eventId) {
  const [counts] = await db.rows(COUNT_CHECK_INS, { eventId });
  return counts;
}

/** Returns the figures that door staff may see. None of them concerns money. */
export async function readDoorCounts(ctx, memberId, eventId) {
  await findDoorEvent(ctx, memberId, eventId);
  return countCheckIns(ctx, eventId);
}
