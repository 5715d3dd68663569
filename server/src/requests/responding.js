import { conflict, notFound } from '../errors.js';
import { hasGround, isReachable } from '../people/grounds.js';
import { lockPair } from './pairs.js';
import { presentRequestStatus } from './presenter.js';
import { acceptRequest, closeRequests } from './settlement.js';

const createRequestNotFoundError = () => notFound('This request is no longer available');

/**
 * Returns the id of the request's other member. Throws 404 without a ground for them: a 409 for an old request would
 * tell a hidden member from one who has blocked `memberId` or deleted their account.
 */
async function requirePeerId(ctx, memberId, where) {
  const request = await ctx.models.ChatRequest.findOne({ where, attributes: ['fromId', 'toId', 'source'] });
  if (!request) throw createRequestNotFoundError();
  const { fromId, toId, source } = request;
  const peerId = fromId === memberId ? toId : fromId;
  if (!(await hasGround(ctx, { viewerId: memberId, personId: peerId, source }))) throw createRequestNotFoundError();
  return peerId;
}

/** Returns the request under its pair's lock. Throws 409 once it is settled. */
async function lockPendingRequest(ctx, { memberId, peerId, where }, transaction) {
  await lockPair(ctx, [memberId, peerId], transaction);
  const request = await ctx.models.ChatRequest.findOne({ where, lock: true, transaction });
  // A block or a deletion may have committed since the ground check.
  if (!request || !(await isReachable(ctx, memberId, peerId, transaction))) throw createRequestNotFoundError();
  if (request.status !== 'pending' || request.expiresAt <= ctx.clock.now()) {
    throw conflict('not_pending', 'This request is no longer waiting for an answer');
  }
  return request;
}

/**
 * Settles a pending request. Only its sender can cancel it, and only its recipient can accept or decline it.
 * @param {'accepted' | 'declined' | 'cancelled'} status
 */
export async function respondToRequest(ctx, memberId, id, status) {
  const where = status === 'cancelled' ? { id, fromId: memberId } : { id, toId: memberId };
  const peerId = await requirePeerId(ctx, memberId, where);

  return ctx.db.transaction(async (transaction) => {
    const request = await lockPendingRequest(ctx, { memberId, peerId, where }, transaction);
    if (status === 'accepted') return acceptRequest(ctx, request, {}, transaction);
    await closeRequests(ctx, { where, status }, transaction);
    return { ...presentRequestStatus(request, memberId), status };
  });
}
