import { setTimeout as sleep } from 'node:timers/promises';
import { batched } from '../db/batched.js';
import { readStats } from './stats.js';

const MIN_PUSH_INTERVAL_MS = 300;

const FIND_ORGANISERS = 'select id, organiser_id as "organiserId" from events where id = any($eventIds)';

// One transaction, such as an account deletion, can change many events.
const findOrganiserId = batched(async ({ db }, eventIds) => {
  const events = await db.rows(FIND_ORGANISERS, { eventIds });
  const organiserIds = new Map(events.map((event) => [event.id, event.organiserId]));
  return eventIds.map((eventId) => organiserIds.get(eventId));
});

/** Changes that arrive during one push, or the pause after it, share the next push. */
const pushThrottled = batched(
  async (ctx, changes) => {
    const [{ eventId, organiserId }] = changes;
    const sockets = ctx.live.socketsHere(organiserId);
    if (sockets.length > 0) {
      const stats = await readStats(ctx, organiserId, eventId);
      for (const socket of sockets) socket.emit('event:stats', stats);
      await sleep(MIN_PUSH_INTERVAL_MS);
    }
    return changes;
  },
  { laneOf: (change) => change.eventId, size: Infinity },
);

/** Sends `event:stats` to the organiser's sockets in this process. With none connected, it computes nothing. */
export async function pushStats(ctx, { eventId }) {
  const organiserId = await findOrganiserId(ctx, eventId);
  if (organiserId) await pushThrottled(ctx, { eventId, organiserId });
}
