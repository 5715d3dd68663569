import { batched } from '../db/batched.js';
import { authoriseWrites, createChatNotFoundError } from './access.js';
import { encryptText } from './encryption.js';
import { MESSAGE_COLUMNS } from './models.js';
import { presentMessage } from './presenter.js';

// Returns one row per distinct message in the batch, whether inserted now or by an earlier attempt.
const INSERT_MESSAGES = `
  with batch as (
    select distinct on (conversation_id, sender_id, client_id) *
    from unnest($conversationIds::uuid[], $senderIds::uuid[], $clientIds::uuid[], $bodies::bytea[])
      with ordinality as input (conversation_id, sender_id, client_id, ciphertext, batch_index)
    order by conversation_id, sender_id, client_id, batch_index
  ), existing as (
    select stored.* from batch, lateral (
      select * from messages
      where (conversation_id, sender_id, client_id) = (batch.conversation_id, batch.sender_id, batch.client_id) limit 1
    ) stored
  ), inserted as (
    insert into messages (conversation_id, seq, sender_id, client_id, body, sent_at)
    select conversation_id, last_seq + row_number() over (partition by conversation_id order by batch_index),
      sender_id, client_id, ciphertext, $now
    from batch join conversations on conversations.id = conversation_id
    where (conversation_id, sender_id, client_id) not in (select conversation_id, sender_id, client_id from existing)
    returning *
  ), updated_conversations as (
    update conversations set last_seq = latest.seq, active_at = $now
    from (select conversation_id, max(seq) as seq from inserted group by conversation_id) latest
    where id = latest.conversation_id
  )
  select ${MESSAGE_COLUMNS}, true as "isNew" from inserted messages
  union all
  select ${MESSAGE_COLUMNS}, false from existing messages`;

const getIdempotencyKey = ({ conversationId, clientId }, senderId) => `${conversationId}:${senderId}:${clientId}`;

// Group commit: messages that arrive during one transaction share the next.
const storeMessage = batched((ctx, writes) =>
  ctx.db.transaction(async (transaction) => {
    const authorised = await authoriseWrites(ctx, writes, transaction);
    const messages = authorised.filter(Boolean);
    const columns = {
      conversationIds: messages.map((message) => message.conversationId),
      senderIds: messages.map((message) => message.memberId),
      clientIds: messages.map((message) => message.clientId),
      bodies: messages.map((message) => message.body),
    };
    const rows = await ctx.db.rows(INSERT_MESSAGES, { ...columns, now: ctx.clock.now() }, transaction);
    const rowsByKey = new Map(rows.map((row) => [getIdempotencyKey(row, row.senderId), row]));

    return authorised.map((write) => {
      if (!write) return createChatNotFoundError();
      const row = rowsByKey.get(getIdempotencyKey(write, write.memberId));
      const result = { ...row, peerId: write.peerId, source: write.source };
      // A message and its resend can share a batch, and only the first counts as new.
      row.isNew = false;
      return result;
    });
  }),
);

/**
 * Stores a message once per `clientId`, and resolves after the commit.
 * @param {{ memberId: string, socketId?: string }} sender The socket `socketId` receives no `message:new`.
 */
export async function sendMessage(ctx, { memberId, socketId }, { conversationId, clientId, body }) {
  const row = await storeMessage(ctx, { memberId, conversationId, clientId, body: encryptText(ctx, body) });
  const message = { ...presentMessage(ctx, row, memberId), source: row.source };
  if (row.isNew) ctx.live.signal('messageStored', { message, senderId: memberId, peerId: row.peerId, socketId });
  return { message };
}

/** Emits `message:new` to this process's sockets of the recipient and of the sender's other devices. */
export function emitToLocalSockets({ live }, { message, senderId, peerId, socketId }) {
  for (const socket of live.socketsHere(peerId)) {
    socket.emit('message:new', { ...message, clientId: undefined, mine: false });
  }
  for (const socket of live.socketsHere(senderId)) {
    if (socket.id !== socketId) socket.emit('message:new', message);
  }
}
