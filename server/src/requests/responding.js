import { conflict, notFound } from '../errors.js';
import { isReachable } from '../people/grounds.js';
import { lockPair } from './pairs.js';
import { presentRequestStatus } from './presenter.js';
import { acceptRequest, closeRequests } from './settlement.js';

const createRequestNotFoundError = () => notFound('This request is no longer available');

/** Returns the request under its pair's lock. Throws 404 when the other member is unreachable, and 409 once settled. */
async function lockPendingRequest(ctx, memberId, where, transaction) {
  const { ChatRequest } = ctx.models;
  const members = await ChatRequest.findOne({ where, attributes: ['fromId', 'toId'], transaction });
  if (!members) throw createRequestNotFoundError();
  const peerId = members.fromId === memberId ? members.toId : members.fromId;
  await lockPair(ctx, [memberId, peerId], transaction);

  const request = await ChatRequest.findOne({ where, lock: true, transaction });
  // A deleted member's requests no longer exist, so a block must produce the same 404.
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
export const respondToRequest = (ctx, memberId, id, status) =>
  ctx.db.transaction(async (transaction) => {
    const where = status === 'cancelled' ? { id, fromId: memberId } : { id, toId: memberId };
    const request = await lockPendingRequest(ctx, memberId, where, transaction);
    if (status === 'accepted') return acceptRequest(ctx, request, {}, transaction);
    await closeRequests(ctx, { where, status }, transaction);
    return { ...presentRequestStatus(request, memberId), status };
  });
