import { notBlockedSql } from '../blocks/blocks.js';
import { notFound } from '../errors.js';

/** The same 404 for a conversation that is unknown, not the caller's, blocked, unmatched, suspended or deleted. */
export const createChatNotFoundError = () => notFound('This chat is no longer available');

/** An SQL condition on `conversations`: it has not ended, and neither member is blocked or suspended. */
export const IS_OPEN_SQL = `(
  conversations.ended_at is null
  and ${notBlockedSql('conversations.low_id', 'conversations.high_id')}
  and not exists (select from members where members.id = conversations.low_id and suspended_at is not null)
  and not exists (select from members where members.id = conversations.high_id and suspended_at is not null))`;

const FIND_OPEN = `
  select id, source, peer_id as "peerId"
  from participants join conversations on conversations.id = conversation_id
  where member_id = $memberId and conversation_id = $conversationId and ${IS_OPEN_SQL}`;

// Every writer of a conversation's messages holds this lock. Locking in id order prevents deadlocks.
const LOCK_OPEN = `
  select id, source, low_id as "lowId", high_id as "highId" from conversations
  where id = any($ids) and ${IS_OPEN_SQL}
  order by id for no key update`;

/** Returns `{ id, source, peerId }`. Throws 404 unless the conversation is open and `memberId` is a participant. */
export async function requireOpenConversation({ db }, memberId, conversationId, transaction) {
  const [conversation] = await db.rows(FIND_OPEN, { memberId, conversationId }, transaction);
  if (!conversation) throw createChatNotFoundError();
  return conversation;
}

/**
 * Locks the conversations of a batch of writes, and adds `peerId` and `source` to each write.
 * @template {{ conversationId: string, memberId: string }} Write
 * @param {Write[]} writes
 * @returns {Promise<(Write & { peerId: string, source: string } | null)[]>} Null at the index of an unauthorised write.
 */
export async function authoriseWrites({ db }, writes, transaction) {
  const rows = await db.rows(LOCK_OPEN, { ids: writes.map((write) => write.conversationId) }, transaction);
  const conversationsById = new Map(rows.map((row) => [row.id, row]));
  return writes.map((write) => {
    const { lowId, highId, source } = conversationsById.get(write.conversationId) ?? {};
    if (write.memberId === lowId) return { ...write, source, peerId: highId };
    if (write.memberId === highId) return { ...write, source, peerId: lowId };
    return null;
  });
}
