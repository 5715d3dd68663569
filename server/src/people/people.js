import { findPeerFace } from '../chat/peers.js';
import { findReveal } from '../chat/reveal.js';
import { createPersonNotFoundError } from '../members/members.js';
import { findVisiblePosition } from '../presence/presence.js';
import { hasGround } from './grounds.js';

/** Returns the `source` face of member `personId` as `viewerId` sees it, or undefined without a ground. */
export async function findVisibleFace(ctx, { viewerId, personId, source }) {
  if (!(await hasGround(ctx, { viewerId, personId, source }))) return undefined;
  const peerReveal = await findReveal(ctx, { memberId: personId, peerId: viewerId });
  return findPeerFace(ctx, { peerId: personId, source, peerReveal });
}

/** Returns a map face, with its cell and distance band when its pin is visible. Throws 404 without a ground. */
export async function readPerson(ctx, viewerId, personId) {
  const face = await findVisibleFace(ctx, { viewerId, personId, source: 'map' });
  if (!face) throw createPersonNotFoundError();
  return { ...face, ...(await findVisiblePosition(ctx, viewerId, personId)) };
}
