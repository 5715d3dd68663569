import { notBlockedSql } from '../blocks/blocks.js';
import { notFound } from '../errors.js';

/** The one answer for a chat that is unknown, another's, blocked, unmatched, or whose other member has gone. */
export const chatUnavailable = () => notFound('This chat is no longer available');

/** An SQL condition on `conversations`: its two members may still use it. */
export const IS_OPEN = `
  conversations.ended_at is null
  and ${notBlockedSql('conversations.low_id', 'conversations.high_id')}
  and (select suspended_at from members where members.id = conversations.low_id) is null
  and (select suspended_at from members where members.id = conversations.high_id) is null`;

const PAIR = 'id, source, array[low_id, high_id]::text[] as "memberIds"';

const OPEN = `
  insert into conversations (id, source, low_id, high_id, active_at)
  values (gen_random_uuid(), $source, $lowId, $highId, $now)
  on conflict (low_id, high_id, source) do update set ended_at = null
  returning id`;

const JOIN = `
  insert into participants (conversation_id, member_id, peer_id, note)
  values ($id, $lowId, $highId, $lowNote), ($id, $highId, $lowId, $highNote)
  on conflict do nothing`;

function tellBoth({ db, live }, event, { id, memberIds }, transaction) {
  db.afterCommit(transaction, () =>
    memberIds.forEach((memberId) => live.send(memberId, event, { conversationId: id })),
  );
}

/** Takes a chat off both members' screens once `transaction` commits, giving no reason. */
export const announceEnd = (ctx, conversation, transaction) =>
  tellBoth(ctx, 'conversation:end', conversation, transaction);

/**
 * The id of the one conversation of a pair on one face, made if there is none.
 * @param {{ memberIds: string[], source: 'map' | 'dating', notes?: Record<string, Buffer | null> }} pair `notes` are
 *   the sealed notes of the requests that led here, by sender.
 */
export async function openConversation(ctx, { memberIds, source, notes = {} }, transaction) {
  const [lowId, highId] = memberIds.toSorted();
  const [{ id }] = await ctx.db.rows(OPEN, { source, lowId, highId, now: ctx.clock.now() }, transaction);
  const sides = { id, lowId, highId, lowNote: notes[lowId] ?? null, highNote: notes[highId] ?? null };
  await ctx.db.rows(JOIN, sides, transaction);
  tellBoth(ctx, 'conversation:update', { id, memberIds }, transaction);
  return id;
}

export async function endConversation(ctx, id, transaction) {
  const sql = `update conversations set ended_at = $now where id = $id and ended_at is null returning ${PAIR}`;
  const [ended] = await ctx.db.rows(sql, { id, now: ctx.clock.now() }, transaction);
  if (ended) announceEnd(ctx, ended, transaction);
}

// Whoever writes a chat's messages holds its lock. Taking locks in order of id keeps writers from deadlocking.
const lockWhere = ({ db }, condition, bind, transaction) =>
  db.rows(`select ${PAIR} from conversations where ${condition} order by id for no key update`, bind, transaction);

/**
 * Locks the chats that these calls name.
 * @template {{ conversationId: string, memberId: string }} Call
 * @param {Call[]} calls
 * @returns {Promise<(Call & { peerId: string, source: string } | null)[]>} Null for a chat that its caller cannot use.
 */
export async function admitCalls(ctx, calls, transaction) {
  const ids = calls.map((call) => call.conversationId);
  const locked = await lockWhere(ctx, `id = any($ids) and ${IS_OPEN}`, { ids }, transaction);
  const open = new Map(locked.map((conversation) => [conversation.id, conversation]));
  return calls.map((call) => {
    const { memberIds, source } = open.get(call.conversationId) ?? {};
    if (!memberIds?.includes(call.memberId)) return null;
    return { ...call, source, peerId: memberIds.find((id) => id !== call.memberId) };
  });
}

const OF_MEMBER = '$memberId in (low_id, high_id)';

async function announceEndOfAll(ctx, memberId, source, transaction) {
  const sql = `
    select ${PAIR} from conversations
    where ${OF_MEMBER} and source = $source and ended_at is null and ${notBlockedSql('low_id', 'high_id')}`;
  for (const ended of await ctx.db.rows(sql, { memberId, source }, transaction)) announceEnd(ctx, ended, transaction);
}

export async function deleteConversationsOf(ctx, memberId, source, transaction) {
  await lockWhere(ctx, OF_MEMBER, { memberId }, transaction);
  await announceEndOfAll(ctx, memberId, source, transaction);
  const sql = `delete from conversations where ${OF_MEMBER} and source = $source`;
  await ctx.db.rows(sql, { memberId, source }, transaction);
}

/**
 * For a member who is being deleted or suspended. Only their map chats are announced: two faces that vanished in the
 * same instant would be seen to be one member, so dating chats go at the next refresh.
 */
export async function withdrawFromChats(ctx, memberId, transaction) {
  await lockWhere(ctx, OF_MEMBER, { memberId }, transaction);
  await announceEndOfAll(ctx, memberId, 'map', transaction);
}
