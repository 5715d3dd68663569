import { literal, Op } from 'sequelize';
import { notBlockedSql } from '../blocks/blocks.js';

/** @typedef {{ memberIds: string[], source: 'map' | 'dating' }} Pair Two members, on one face. */

function getPairKey({ memberIds, source }) {
  const [lowId, highId] = memberIds.toSorted();
  return { lowId, highId, source };
}

const whereMember = (memberId) => ({ [Op.or]: [{ lowId: memberId }, { highId: memberId }] });

function notifyParticipants({ db, live }, event, { id, lowId, highId }, transaction) {
  db.afterCommit(transaction, () => {
    for (const memberId of [lowId, highId]) live.send(memberId, event, { conversationId: id });
  });
}

/** Sends `conversation:end`, which carries no reason, to both participants after `transaction` commits. */
export const notifyConversationEnded = (ctx, conversation, transaction) =>
  notifyParticipants(ctx, 'conversation:end', conversation, transaction);

/**
 * Returns the pair's conversation unless it has ended, or null. Does not check blocks.
 * @param {Pair} pair
 */
export const findConversationBetween = ({ models }, pair, transaction) =>
  models.Conversation.findOne({ where: { ...getPairKey(pair), endedAt: null }, transaction });

const UPSERT_CONVERSATION = `
  insert into conversations (id, source, low_id, high_id, active_at)
  values (gen_random_uuid(), $source, $lowId, $highId, $now)
  on conflict (low_id, high_id, source) do update set ended_at = null
  returning id`;

/**
 * Returns the id of the pair's conversation, creating it when there is none.
 * @param {Pair & { notes?: Record<string, Buffer | null> }} pair `notes` holds encrypted request notes by sender id.
 */
export async function openConversation(ctx, { notes = {}, ...pair }, transaction) {
  const { lowId, highId, source } = getPairKey(pair);
  const [{ id }] = await ctx.db.rows(UPSERT_CONVERSATION, { source, lowId, highId, now: ctx.clock.now() }, transaction);
  const participants = [
    { conversationId: id, memberId: lowId, peerId: highId, note: notes[lowId], reveal: {} },
    { conversationId: id, memberId: highId, peerId: lowId, note: notes[highId], reveal: {} },
  ];
  await ctx.models.Participant.bulkCreate(participants, { ignoreDuplicates: true, transaction });
  notifyParticipants(ctx, 'conversation:update', { id, lowId, highId }, transaction);
  return id;
}

/** Closes a conversation for both participants, and retains its messages for reports. */
export async function endConversation(ctx, id, transaction) {
  const [, [conversation]] = await ctx.models.Conversation.update(
    { endedAt: ctx.clock.now() },
    { where: { id, endedAt: null }, returning: true, transaction },
  );
  if (conversation) notifyConversationEnded(ctx, conversation, transaction);
}

const lockConversations = ({ models }, where, transaction) =>
  models.Conversation.findAll({ where, attributes: ['id'], order: ['id'], lock: true, transaction });

/** Skips blocked pairs, because an event would disclose activity across the block. */
async function notifyAllEnded(ctx, where, transaction) {
  const conversations = await ctx.models.Conversation.findAll({
    where: { [Op.and]: [where, { endedAt: null }, literal(notBlockedSql('low_id', 'high_id'))] },
    transaction,
  });
  for (const conversation of conversations) notifyConversationEnded(ctx, conversation, transaction);
}

async function deleteConversations(ctx, where, transaction) {
  await lockConversations(ctx, where, transaction);
  await notifyAllEnded(ctx, where, transaction);
  await ctx.models.Conversation.destroy({ where, transaction });
}

export const deleteConversation = (ctx, id, transaction) => deleteConversations(ctx, { id }, transaction);

/** Deletes every conversation of one of a member's faces. */
export const deleteMemberConversations = (ctx, memberId, source, transaction) =>
  deleteConversations(ctx, { ...whereMember(memberId), source }, transaction);

/**
 * Runs on deletion and suspension. Notifies map chats only: simultaneous events on both faces would link them, so
 * dating chats disappear at the next refresh.
 */
export async function withdrawFromConversations(ctx, memberId, transaction) {
  // A cascading delete would lock these rows in arbitrary order, and could deadlock with a batch of messages.
  await lockConversations(ctx, whereMember(memberId), transaction);
  await notifyAllEnded(ctx, { ...whereMember(memberId), source: 'map' }, transaction);
}
