import { before, DAY } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { openConversation } from '../chat/conversations.js';
import { whereMember } from './filters.js';
import { notifyRequestActive, notifyRequestClosed } from './notifications.js';
import { findPendingRequest } from './queries.js';

// Covers the cooldown after a decline, and leaves time to report a settled request.
const SETTLED_RETENTION_MS = 30 * DAY;

/**
 * Accepts a pending request and opens its conversation. The caller must hold `lockPair`.
 * @param {{ recipientNote?: Buffer | null }} options The encrypted note of a request that crossed this one.
 * @returns The request as its recipient sees it, with `conversationId`.
 */
export async function acceptRequest(ctx, request, { recipientNote }, transaction) {
  const { fromId, toId, source, note } = request;
  const notes = { [fromId]: note, [toId]: recipientNote };
  await request.update({ status: 'accepted', settledAt: ctx.clock.now() }, { transaction });
  const conversationId = await openConversation(ctx, { memberIds: [fromId, toId], source, notes }, transaction);
  const payloads = await notifyRequestActive(ctx, request, { conversationId }, transaction);
  return payloads[toId];
}

/** Returns the id of a matched pair's conversation, accepting any pending request. The caller must hold `lockPair`. */
export async function connectPair(ctx, pair, transaction) {
  const request = await findPendingRequest(ctx, pair, transaction);
  if (!request) return openConversation(ctx, pair, transaction);
  return (await acceptRequest(ctx, request, {}, transaction)).conversationId;
}

/**
 * Sets `status` on the pending requests that match `where`, and notifies their members.
 * @param {{ where: object, status: string, notifiedSource?: 'map' | 'dating' }} options With `notifiedSource`, requests
 *   on the other face send no event, because simultaneous events would link the two faces.
 */
export async function closeRequests(ctx, { where, status, notifiedSource }, transaction) {
  const [, requests] = await ctx.models.ChatRequest.update(
    { status, settledAt: ctx.clock.now() },
    { where: { ...where, status: 'pending' }, returning: true, transaction },
  );
  for (const request of requests) {
    if (!notifiedSource || request.source === notifiedSource) notifyRequestClosed(ctx, request, transaction);
  }
}

export function expireRequests(ctx, where, transaction) {
  const whereExpired = { ...where, expiresAt: { [Op.lte]: ctx.clock.now() } };
  return closeRequests(ctx, { where: whereExpired, status: 'expired' }, transaction);
}

export async function sweepRequests(ctx) {
  await ctx.db.transaction((transaction) => expireRequests(ctx, {}, transaction));
  const retentionStart = before(ctx.clock.now(), SETTLED_RETENTION_MS);
  await ctx.models.ChatRequest.destroy({ where: { settledAt: { [Op.lt]: retentionStart } } });
}

/** Runs on deletion and suspension. */
export const cancelMemberRequests = (ctx, memberId, transaction) =>
  closeRequests(ctx, { where: whereMember(memberId), status: 'cancelled', notifiedSource: 'map' }, transaction);

/** Deletes the requests of one face. Declined rows remain without notes, so a new face does not reset the cooldown. */
export async function deleteMemberRequests(ctx, memberId, source, transaction) {
  const { ChatRequest } = ctx.models;
  const where = { ...whereMember(memberId), source };
  await closeRequests(ctx, { where, status: 'cancelled' }, transaction);
  await ChatRequest.destroy({ where: { ...where, status: { [Op.ne]: 'declined' } }, transaction });
  await ChatRequest.update({ note: null }, { where, transaction });
}
