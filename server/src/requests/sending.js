import { after, before, DAY } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { findConversationBetween } from '../chat/conversations.js';
import { encryptText } from '../chat/encryption.js';
import { conflict, invalid } from '../errors.js';
import { createPersonNotFoundError, lockActiveMember } from '../members/members.js';
import { findFaceOwnerId, hasGround, isReachable } from '../people/grounds.js';
import { consumeDailyQuota } from './dailyQuota.js';
import { whereBetween } from './filters.js';
import { notifyRequestActive } from './notifications.js';
import { lockPair } from './pairs.js';
import { findPendingRequest } from './queries.js';
import { acceptRequest, expireRequests } from './settlement.js';

const REQUEST_LIFETIME_MS = 7 * DAY;
const DECLINE_COOLDOWN_MS = 7 * DAY;
const REQUEST_QUOTA = { name: 'requests', limit: 30, message: 'You can send 30 chat requests a day. Try again later.' };

/** Throws 409 when the pair already has a conversation, or when `toId` declined within the cooldown. */
async function assertCanRequest(ctx, { fromId, toId, source }, transaction) {
  if (await findConversationBetween(ctx, { memberIds: [fromId, toId], source }, transaction)) {
    throw conflict('already_chatting', 'You already have a chat with this person');
  }
  const settledAt = { [Op.gt]: before(ctx.clock.now(), DECLINE_COOLDOWN_MS) };
  const where = { fromId, toId, source, status: 'declined', settledAt };
  if ((await ctx.models.ChatRequest.count({ where, transaction })) > 0) {
    throw conflict('recently_declined', 'After a request is declined, you can ask again 7 days later');
  }
}

async function createRequest(ctx, fields, transaction) {
  const { fromId, toId, source } = fields;
  await assertCanRequest(ctx, fields, transaction);
  await consumeDailyQuota(ctx, REQUEST_QUOTA, fromId, transaction);
  // An expired request that the sweep has not reached would violate `one_pending_request`.
  await expireRequests(ctx, { ...whereBetween([fromId, toId]), source }, transaction);

  const createdAt = ctx.clock.now();
  const request = await ctx.models.ChatRequest.create(
    { ...fields, status: 'pending', createdAt, expiresAt: after(createdAt, REQUEST_LIFETIME_MS) },
    { transaction },
  );
  const payloads = await notifyRequestActive(ctx, request, {}, transaction);
  return payloads[fromId];
}

/** Sends a request to the face `input.toId`. When that face has a pending request to `fromId`, accepts it instead. */
export async function sendRequest(ctx, fromId, input) {
  const { source } = input;
  const toId = await findFaceOwnerId(ctx, input.toId, source);
  if (toId === fromId) throw invalid({ toId: 'You cannot send a request to yourself' });
  if (!(await hasGround(ctx, { viewerId: fromId, personId: toId, source }))) throw createPersonNotFoundError();
  const memberIds = [fromId, toId];
  const note = encryptText(ctx, input.note);

  return ctx.db.transaction(async (transaction) => {
    await lockPair(ctx, memberIds, transaction);
    // A block, a suspension or a deletion may have committed since the ground check.
    await lockActiveMember(ctx, fromId, transaction);
    if (!(await isReachable(ctx, fromId, toId, transaction))) throw createPersonNotFoundError();

    const pending = await findPendingRequest(ctx, { memberIds, source }, transaction);
    if (!pending) return createRequest(ctx, { fromId, toId, source, note }, transaction);
    if (pending.fromId === fromId) throw conflict('already_requested', 'You have already sent this person a request');
    return acceptRequest(ctx, pending, { recipientNote: note }, transaction);
  });
}
