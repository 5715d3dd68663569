import { createPersonNotFoundError } from '../members/members.js';
import { presentRequests, presentRequestStatus } from './presenter.js';

function notifyMember({ db, live }, memberId, payload, transaction) {
  db.afterCommit(transaction, () => live.send(memberId, 'request:update', payload));
}

/**
 * Sends a pending or accepted request to both members after `transaction` commits.
 * @returns {Promise<Record<string, object>>} The presented request, by viewer id.
 */
export async function notifyRequestActive(ctx, request, { conversationId }, transaction) {
  const payloads = {};
  for (const memberId of [request.fromId, request.toId]) {
    const [presented] = await presentRequests(ctx, [request], memberId, transaction);
    if (!presented) throw createPersonNotFoundError();
    payloads[memberId] = { ...presented, conversationId };
    notifyMember(ctx, memberId, payloads[memberId], transaction);
  }
  return payloads;
}

/** Sends the status of a declined, cancelled or expired request to both members after `transaction` commits. */
export function notifyRequestClosed(ctx, request, transaction) {
  for (const memberId of [request.fromId, request.toId]) {
    notifyMember(ctx, memberId, presentRequestStatus(request, memberId), transaction);
  }
}
