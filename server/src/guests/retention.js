import { before, DAY } from '@pinfolk/common/time';

const RETENTION_MS = 7 * DAY;

/** Returns the cutoff for `events.end_at`: a guest list is open only if its event ends after it. */
export const getRetentionCutoff = ({ clock }) => before(clock.now(), RETENTION_MS);

export async function deleteExpiredGuests(ctx) {
  await ctx.db.rows('delete from guests using events where events.id = event_id and end_at <= $cutoff', {
    cutoff: getRetentionCutoff(ctx),
  });
}
