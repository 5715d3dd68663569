import { setTimeout as sleep } from 'node:timers/promises';
import { batched } from '../db/batched.js';
import { readStats } from './stats.js';

const MIN_PUSH_INTERVAL_MS = 300;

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
  const [event] = await ctx.db.rows('select organiser_id as "organiserId" from events where id = $eventId', {
    eventId,
  });
  if (event?.organiserId) await pushThrottled(ctx, { eventId, organiserId: event.organiserId });
}
