import { isBlocked } from '../blocks/blocks.js';
import { findConversationBetween, notifyConversationEnded } from '../chat/conversations.js';
import { revokeReveals } from '../chat/reveal.js';
import { findNewestFirstPage } from '../db/paging.js';
import { invalid, notFound } from '../errors.js';
import { createPersonNotFoundError } from '../members/members.js';
import { findFaceOwnerId } from '../people/grounds.js';
import { signalMapBlock } from '../presence/presence.js';
import { consumeDailyQuota } from '../requests/dailyQuota.js';
import { whereBetween } from '../requests/filters.js';
import { lockPair } from '../requests/pairs.js';
import { closeRequests } from '../requests/settlement.js';
import { presentBlock } from './presenter.js';
import { takeFaceSnapshot } from './snapshot.js';

// Repeated blocking and unblocking could be used to test which faces disappear together.
const UNBLOCK_QUOTA = { name: 'unblocks', limit: 5, message: 'You can unblock 5 people a day. Try again later.' };

/** Applies a new block to every face, but emits events for `source` only, so that events cannot link two faces. */
async function disconnectPair(ctx, { memberIds, source }, transaction) {
  await revokeReveals(ctx, memberIds, transaction);
  await closeRequests(
    ctx,
    { where: whereBetween(memberIds), status: 'cancelled', notifiedSource: source },
    transaction,
  );
  const conversation = await findConversationBetween(ctx, { memberIds, source }, transaction);
  if (conversation) notifyConversationEnded(ctx, conversation, transaction);
  if (source === 'map') ctx.db.afterCommit(transaction, () => signalMapBlock(ctx, ...memberIds));
}

/** Blocks the member behind the face `targetId`. Idempotent, and needs no ground. */
export async function createBlock(ctx, blockerId, { targetId, source }) {
  const { Block } = ctx.models;
  const blockedId = await findFaceOwnerId(ctx, targetId, source);
  if (blockedId === blockerId) throw invalid({ targetId: 'You cannot block yourself' });
  if (!blockedId) throw createPersonNotFoundError();
  const snapshot = await takeFaceSnapshot(ctx, { viewerId: blockerId, personId: blockedId, source });
  const memberIds = [blockerId, blockedId];

  return ctx.db.transaction(async (transaction) => {
    const bothExist = await lockPair(ctx, memberIds, transaction);
    if (!bothExist) throw createPersonNotFoundError();
    if (!(await isBlocked(ctx, blockerId, blockedId, transaction))) {
      await disconnectPair(ctx, { memberIds, source }, transaction);
    }
    const key = { blockerId, blockedId, source };
    const existing = await Block.findOne({ where: key, transaction });
    const fields = { ...key, face: { id: targetId, ...snapshot }, createdAt: ctx.clock.now() };
    return presentBlock(existing ?? (await Block.create(fields, { transaction })));
  });
}

/** Throws 404 unless `blockerId` created block `id`, and 429 past the daily quota. */
export const deleteBlock = (ctx, blockerId, id) =>
  ctx.db.transaction(async (transaction) => {
    const deletedCount = await ctx.models.Block.destroy({ where: { id, blockerId }, transaction });
    if (deletedCount === 0) throw notFound();
    await consumeDailyQuota(ctx, UNBLOCK_QUOTA, blockerId, transaction);
  });

export async function listBlocks({ models }, blockerId, cursor) {
  const { rows, next } = await findNewestFirstPage(models.Block, { where: { blockerId }, cursor });
  return { items: rows.map(presentBlock), next };
}

export async function exportBlocks({ models }, blockerId) {
  const rows = await models.Block.findAll({ where: { blockerId }, order: ['createdAt'] });
  return { blocks: rows.map(presentBlock) };
}
