import { randomUUID } from 'node:crypto';
import { before, SECOND } from '@pinfolk/common/time';
import { IS_OPEN_SQL } from '@pinfolk/server/chat/access';
import { markRead } from '@pinfolk/server/chat/receipts';
import { sendMessage } from '@pinfolk/server/chat/sending';
import { wherePending } from '@pinfolk/server/requests/filters';
import { respondToRequest } from '@pinfolk/server/requests/responding';

// Long enough to see a request as pending, or a message as sent, before the resident responds.
const RESPONSE_DELAY_MS = 2 * SECOND;

const REPLIES = [
  'Hello! Glad you said hi. What brings you round here?',
  'I am nearby for another hour or so, mostly avoiding my to-do list.',
  'Have you looked at the events this week? A couple of them seem good.',
  'Ha, fair enough.',
  'There is a decent coffee place on the corner, if you fancy it some time.',
  'Sounds good to me. Tell me more?',
];

const FIND_UNANSWERED = `
  select conversations.id as "conversationId", member_id as "memberId", seq,
    (select count(*)::int from messages sent
     where sent.conversation_id = conversations.id and sent.sender_id = member_id) as "sentCount"
  from participants
  join conversations on conversations.id = participants.conversation_id
  join messages on messages.conversation_id = conversations.id and seq = last_seq
  where member_id = any($residentIds) and sender_id <> all($residentIds)
    and read_at is null and sent_at <= $cutoff and ${IS_OPEN_SQL}`;

export const sendDemoMessage = (ctx, memberId, conversationId, body) =>
  sendMessage(ctx, { memberId }, { conversationId, body, clientId: randomUUID() });

async function acceptRequests(ctx, residentIds, cutoff) {
  const requests = await ctx.models.ChatRequest.findAll({ where: { toId: residentIds, ...wherePending(ctx) } });
  for (const { id, toId } of requests.filter((request) => request.createdAt <= cutoff)) {
    const { conversationId } = await respondToRequest(ctx, toId, id, 'accepted');
    await sendDemoMessage(ctx, toId, conversationId, REPLIES[0]);
  }
}

async function replyToMessages(ctx, residentIds, cutoff) {
  for (const { memberId, conversationId, seq, sentCount } of await ctx.db.rows(FIND_UNANSWERED, {
    residentIds,
    cutoff,
  })) {
    await markRead(ctx, memberId, { conversationId, seq });
    await sendDemoMessage(ctx, memberId, conversationId, REPLIES[sentCount % REPLIES.length]);
  }
}

/** Accepts the requests and answers the messages that have waited RESPONSE_DELAY_MS for one of `residentIds`. */
export async function respondAsResidents(ctx, residentIds) {
  const cutoff = before(ctx.clock.now(), RESPONSE_DELAY_MS);
  await acceptRequests(ctx, residentIds, cutoff);
  await replyToMessages(ctx, residentIds, cutoff);
}
