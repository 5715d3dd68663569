import { findConversationBetween } from '../chat/conversations.js';
import { countUnreadMessages } from '../chat/inbox.js';
import { findNewestFirstPage } from '../db/paging.js';
import { createPersonNotFoundError } from '../members/members.js';
import { findFaceOwnerId, hasGround } from '../people/grounds.js';
import { whereBetween, whereMember, wherePending } from './filters.js';
import { presentRequests, presentRequestWithoutPeer } from './presenter.js';

export const findPendingRequest = (ctx, { memberIds, source }, transaction) =>
  ctx.models.ChatRequest.findOne({ where: { ...whereBetween(memberIds), ...wherePending(ctx), source }, transaction });

/** Returns a page of the member's pending requests, newest first. Without `direction`, both directions. */
export async function listRequests(ctx, memberId, { direction, cursor }) {
  const whereByDirection = { incoming: { toId: memberId }, outgoing: { fromId: memberId } };
  const where = { ...(whereByDirection[direction] ?? whereMember(memberId)), ...wherePending(ctx) };
  const { rows, next } = await findNewestFirstPage(ctx.models.ChatRequest, { where, cursor });
  return { items: await presentRequests(ctx, rows, memberId), next };
}

/** Returns the conversation id or the pending request that `viewerId` has with a face. Throws 404 without a ground. */
export async function readRelationship(ctx, viewerId, { faceId, source }) {
  const personId = await findFaceOwnerId(ctx, faceId, source);
  if (!(await hasGround(ctx, { viewerId, personId, source }))) throw createPersonNotFoundError();
  const pair = { memberIds: [viewerId, personId], source };
  const [conversation, request] = await Promise.all([
    findConversationBetween(ctx, pair),
    findPendingRequest(ctx, pair),
  ]);
  return {
    conversationId: conversation?.id,
    request: request ? presentRequestWithoutPeer(ctx, request, viewerId) : undefined,
  };
}

export async function countInboxItems(ctx, memberId) {
  const [unreadMessages, incomingRequests] = await Promise.all([
    countUnreadMessages(ctx, memberId),
    ctx.models.ChatRequest.count({ where: { toId: memberId, ...wherePending(ctx) } }),
  ]);
  return { unreadMessages, incomingRequests };
}
