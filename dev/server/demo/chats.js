import { setTimeout as sleep } from 'node:timers/promises';
import { after, before, MINUTE, SECOND } from '@pinfolk/common/time';
import { openConversation } from '@pinfolk/server/chat/conversations';
import { encryptText } from '@pinfolk/server/chat/encryption';
import { markRead } from '@pinfolk/server/chat/receipts';
import { isReachable } from '@pinfolk/server/people/grounds';
import { whereBetween } from '@pinfolk/server/requests/filters';
import { sendRequest } from '@pinfolk/server/requests/sending';
import { respondAsResidents, sendDemoMessage } from './chatReplies.js';
import { CHAT_SCRIPTS, REQUEST_SCRIPTS } from './chatScripts.js';

const POLL_INTERVAL_MS = SECOND;

/** Returns false when the two already have a chat or a request, or when a developer blocked or suspended either. */
async function canSeedPair(ctx, { login, resident }) {
  const { ChatRequest, Participant } = ctx.models;
  const chatCount = await Participant.count({ where: { memberId: login, peerId: resident } });
  const requestCount = await ChatRequest.count({ where: whereBetween([login, resident]) });
  if (chatCount + requestCount > 0) return false;
  return (await isReachable(ctx, login, resident)) && isReachable(ctx, resident, login);
}

async function seedConversation(ctx, memberIds, { lines, note, minutesAgo, unreadCount }) {
  const pair = {
    memberIds: Object.values(memberIds),
    source: 'map',
    notes: { [memberIds.resident]: encryptText(ctx, note) },
  };
  const conversationId = await ctx.db.transaction((transaction) => openConversation(ctx, pair, transaction));
  const activeAt = before(ctx.clock.now(), minutesAgo * MINUTE);

  for (const [sender, body] of lines) {
    const { message } = await sendDemoMessage(ctx, memberIds[sender], conversationId, body);
    const sentAt = before(activeAt, (lines.length - message.seq) * MINUTE);
    await ctx.models.Message.update({ sentAt }, { where: { conversationId, seq: message.seq } });
  }
  await ctx.models.Conversation.update({ activeAt }, { where: { id: conversationId } });
  await markRead(ctx, memberIds.resident, { conversationId, seq: lines.length });
  await markRead(ctx, memberIds.login, { conversationId, seq: lines.length - unreadCount });
}

async function seedRequest(ctx, { login: toId, resident: fromId }, { note }) {
  // A demo login has no pin until it signs in, so an introduction provides the ground for the request.
  await ctx.models.Introduction.upsert({ viewerId: fromId, personId: toId, expiresAt: after(ctx.clock.now(), MINUTE) });
  await sendRequest(ctx, fromId, { toId, source: 'map', note });
}

async function seedScripts(ctx, { logins, residents }, scripts, seedScript) {
  for (const script of scripts) {
    const memberIds = { login: logins[script.login], resident: residents[script.residentIndex] };
    if (await canSeedPair(ctx, memberIds)) await seedScript(ctx, memberIds, script);
  }
}

/** Returns a function that stops the polling. */
function startResponding(ctx, residentIds) {
  let isRunning = true;

  async function pollUntilStopped() {
    while (isRunning) {
      await respondAsResidents(ctx, residentIds).catch((error) => ctx.log.warn({ error }, 'demo response failed'));
      await sleep(POLL_INTERVAL_MS);
    }
  }

  const polling = pollUntilStopped();
  return () => {
    isRunning = false;
    return polling;
  };
}

/** @type {import('./index.js').Seeder} */
export async function seedChats(ctx, town) {
  await seedScripts(ctx, town, CHAT_SCRIPTS, seedConversation);
  await seedScripts(ctx, town, REQUEST_SCRIPTS, seedRequest);
  return startResponding(ctx, town.residents);
}
