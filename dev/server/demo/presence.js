import { MINUTE, SECOND } from '@pinfolk/common/time';
import { publishPresence } from '@pinfolk/server/presence/publish';

const HEARTBEAT_INTERVAL_MS = 5 * MINUTE;
const CLOCK_POLL_INTERVAL_MS = SECOND;

// Successive multiples of this angle spread points evenly around the centre.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const NEAREST_KM = 0.36;
const DISTANCE_STEP_KM = 0.07;
const SHORE_EAST_KM = 0.85;

// These residents share one cell, which exercises the cluster picker.
const LECTURE_HALL = { residentCount: 12, eastKm: 0.15, northKm: -0.72 };

/** Returns `[eastKm, northKm]` on a spiral that is dense near the centre. Points in the lake are mirrored inland. */
function getSpiralOffset(index) {
  const distanceKm = NEAREST_KM + DISTANCE_STEP_KM * index;
  const eastKm = distanceKm * Math.cos(index * GOLDEN_ANGLE);
  const northKm = distanceKm * Math.sin(index * GOLDEN_ANGLE);
  const shoreEastKm = SHORE_EAST_KM - 0.4 * Math.max(0, northKm);
  return [eastKm > shoreEastKm ? 2 * shoreEastKm - eastKm : eastKm, northKm];
}

/**
 * Keeps every resident on the map, also after the dev clock is advanced.
 * @type {import('./index.js').Seeder}
 */
export async function seedPresence(ctx, { at, residents }) {
  const firstHallIndex = residents.length - LECTURE_HALL.residentCount;
  const getPosition = (index) =>
    index < firstHallIndex ? at(...getSpiralOffset(index)) : at(LECTURE_HALL.eastKm, LECTURE_HALL.northKm);

  let lastHeartbeatAt;
  function publishResidents() {
    lastHeartbeatAt = ctx.clock.now();
    return Promise.all(residents.map((memberId, index) => publishPresence(ctx, memberId, getPosition(index))));
  }
  await publishResidents();

  let pendingHeartbeat;
  const timer = setInterval(() => {
    if (ctx.clock.now() - lastHeartbeatAt < HEARTBEAT_INTERVAL_MS) return;
    pendingHeartbeat = publishResidents().catch((error) => ctx.log.warn({ error }, 'demo heartbeat failed'));
  }, CLOCK_POLL_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await pendingHeartbeat;
  };
}
