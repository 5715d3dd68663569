import { batched } from '../db/batched.js';
import { authoriseWrites, createChatNotFoundError } from './access.js';

// A read message is also delivered. An existing timestamp is never overwritten.
const APPLY_RECEIPTS = `
  with targets as (
    select conversation_id, seq, recipient_id, bool_or(is_read) as is_read
    from unnest(
      $conversationIds::uuid[], $senderIds::uuid[], $recipientIds::uuid[],
      $firstSeqs::int[], $lastSeqs::int[], $readFlags::boolean[]
    ) as receipts (conversation_id, sender_id, recipient_id, first_seq, last_seq, is_read)
    join messages using (conversation_id, sender_id)
    where seq between first_seq and last_seq and read_at is null and (is_read or delivered_at is null)
    group by conversation_id, seq, recipient_id
  ), updated as (
    update messages
    set delivered_at = coalesce(delivered_at, $now), read_at = case when is_read then $now::timestamptz end
    from targets
    where messages.conversation_id = targets.conversation_id and messages.seq = targets.seq
    returning targets.*, sender_id
  )
  select conversation_id as "conversationId", sender_id as "senderId", recipient_id as "recipientId",
    is_read as "isRead", max(seq) as seq, count(*)::int as "messageCount"
  from updated
  group by conversation_id, sender_id, recipient_id, is_read`;

function emitReceipt({ live }, { conversationId, senderId, recipientId, isRead, seq, messageCount }) {
  live.send(senderId, isRead ? 'message:read' : 'message:delivered', { conversationId, seq });
  if (isRead) live.send(recipientId, 'conversation:read', { conversationId, messageCount });
}

const storeReceipt = batched((ctx, writes) =>
  ctx.db.transaction(async (transaction) => {
    const authorised = await authoriseWrites(ctx, writes, transaction);
    const receipts = authorised.filter(Boolean);
    const columns = {
      conversationIds: receipts.map((receipt) => receipt.conversationId),
      senderIds: receipts.map((receipt) => receipt.peerId),
      recipientIds: receipts.map((receipt) => receipt.memberId),
      firstSeqs: receipts.map((receipt) => receipt.firstSeq),
      lastSeqs: receipts.map((receipt) => receipt.seq),
      readFlags: receipts.map((receipt) => receipt.isRead),
    };
    const changes = await ctx.db.rows(APPLY_RECEIPTS, { ...columns, now: ctx.clock.now() }, transaction);
    ctx.db.afterCommit(transaction, () => changes.forEach((change) => emitReceipt(ctx, change)));
    return authorised.map((receipt) => (receipt ? undefined : createChatNotFoundError()));
  }),
);

/** Marks the peer's messages from `firstSeq` to `seq` as delivered. `firstSeq` defaults to `seq`. */
export const markDelivered = (ctx, memberId, { conversationId, seq, firstSeq = seq }) =>
  storeReceipt(ctx, { conversationId, memberId, firstSeq, seq, isRead: false });

/** Marks all of the peer's messages up to `seq` as read. */
export const markRead = (ctx, memberId, { conversationId, seq }) =>
  storeReceipt(ctx, { conversationId, memberId, firstSeq: 1, seq, isRead: true });
