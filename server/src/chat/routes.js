import { messageSchema, messagesQuery, receiptSchema, revealSchema } from '@pinfolk/common/schemas/chat';
import { pageQuery } from '@pinfolk/common/schemas/paging';
import { route } from '../http/route.js';
import { listConversations, listEndedConversations, readConversation } from './inbox.js';
import { markDelivered, markRead } from './receipts.js';
import { setReveal } from './reveal.js';
import { sendMessage } from './sending.js';
import { readThread } from './thread.js';

export const routes = [
  route('GET /conversations', { query: pageQuery }, (ctx, { memberId, query }) =>
    listConversations(ctx, memberId, query.cursor),
  ),

  route('GET /conversations/ended', { query: pageQuery }, (ctx, { memberId, query }) =>
    listEndedConversations(ctx, memberId, query.cursor),
  ),

  route('GET /conversations/:id', {}, (ctx, { memberId, params }) => readConversation(ctx, memberId, params.id)),

  route('GET /conversations/:id/messages', { query: messagesQuery }, (ctx, { memberId, params, query }) =>
    readThread(ctx, memberId, params.id, query),
  ),

  route('PUT /conversations/:id/reveal', { body: revealSchema }, (ctx, { memberId, params, body }) =>
    setReveal(ctx, memberId, params.id, body),
  ),
];

export const socketEvents = {
  'message:send': {
    body: messageSchema,
    handle: (ctx, { memberId, socket, body }) => sendMessage(ctx, { memberId, socketId: socket.id }, body),
  },
  'message:delivered': { body: receiptSchema, handle: (ctx, { memberId, body }) => markDelivered(ctx, memberId, body) },
  'message:read': { body: receiptSchema, handle: (ctx, { memberId, body }) => markRead(ctx, memberId, body) },
};
