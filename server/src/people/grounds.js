import { isBlocked } from '../blocks/blocks.js';
import { findConversationBetween } from '../chat/conversations.js';
import { canRequestDatingChat, findProfileOwnerId } from '../dating/faces.js';
import { hasSharedGuestList } from '../guests/guests.js';
import { wasIntroduced } from '../introductions/introductions.js';
import { findVisiblePosition } from '../presence/presence.js';

const FIND_PENDING_REQUEST = `
  select id from chat_requests
  where from_id = any($memberIds) and to_id = any($memberIds)
    and source = $source and status = 'pending' and expires_at > $now`;

/** The checks, by source, of whether a viewer has come across a person with no prior contact. */
const DISCOVERY_CHECKS = {
  map: [findVisiblePosition, hasSharedGuestList, wasIntroduced],
  dating: [canRequestDatingChat],
};

/** Returns the member id behind `faceId`, or null for an unknown dating face. Never send it to another member. */
export const findFaceOwnerId = async (ctx, faceId, source) =>
  source === 'map' ? faceId : findProfileOwnerId(ctx, faceId);

/** Returns whether `personId` exists, is not suspended, and has no block with `viewerId`. */
export async function isReachable(ctx, viewerId, personId, transaction) {
  const activeCount = await ctx.models.Member.count({ where: { id: personId, suspendedAt: null }, transaction });
  return activeCount > 0 && !(await isBlocked(ctx, viewerId, personId, transaction));
}

async function hasChatOrRequest(ctx, pair) {
  if (await findConversationBetween(ctx, pair)) return true;
  const requests = await ctx.db.rows(FIND_PENDING_REQUEST, { ...pair, now: ctx.clock.now() });
  return requests.length > 0;
}

/** Returns whether `viewerId` may read, and send a request to, the `source` face of member `personId`. */
export async function hasGround(ctx, { viewerId, personId, source }) {
  if (!personId || personId === viewerId || !(await isReachable(ctx, viewerId, personId))) return false;
  for (const hasDiscovered of DISCOVERY_CHECKS[source]) {
    if (await hasDiscovered(ctx, viewerId, personId)) return true;
  }
  return hasChatOrRequest(ctx, { memberIds: [viewerId, personId], source });
}
