import { useQueryClient } from '@tanstack/react-query';
import { useRealtime, useRealtimeEvent } from '../components/contexts/RealtimeContext';
import { invalidateAfterFetch, patchQuery } from '../services/queryUpdates';
import { serverNow } from '../services/serverTime';
import { applyNewMessage, findConversation, subtractUnread } from '../utils/conversationList';
import { addMessages, applyReceipt, hasGap } from '../utils/thread';
import { INBOX_COUNTS_KEY } from './useChatBadge';
import { REQUEST_RESOURCES, useChatRefresh } from './useChatRefresh';
import { CONVERSATION_LIST_KEY } from './useConversations';
import { sendReceipt } from './useReceipts';
import { getThreadKey } from './useThread';

function addToThread(queryClient, message) {
  const queryKey = getThreadKey(message.conversationId);
  patchQuery(queryClient, queryKey, (thread) => addMessages(thread, [message]));
  const thread = queryClient.getQueryData(queryKey);
  if (thread && hasGap(thread)) invalidateAfterFetch(queryClient, queryKey);
}

function addToConversationList(queryClient, message) {
  if (findConversation(queryClient.getQueryData(CONVERSATION_LIST_KEY), message.conversationId)) {
    patchQuery(queryClient, CONVERSATION_LIST_KEY, (list) => applyNewMessage(list, message));
  } else {
    invalidateAfterFetch(queryClient, CONVERSATION_LIST_KEY);
  }
}

function adjustUnreadCount(queryClient, delta) {
  const update = (counts) => ({ ...counts, unreadMessages: Math.max(0, counts.unreadMessages + delta) });
  patchQuery(queryClient, INBOX_COUNTS_KEY, update);
}

function cacheReceipt(queryClient, field, { conversationId, seq }) {
  const receipt = { field, seq, timestamp: serverNow().toISOString() };
  patchQuery(queryClient, getThreadKey(conversationId), (thread) => applyReceipt(thread, receipt));
}

/** Applies a stored message to the cached thread, conversation list and unread count, usually with no request. */
export function cacheMessage(queryClient, message) {
  addToThread(queryClient, message);
  addToConversationList(queryClient, message);
  if (!message.mine) adjustUnreadCount(queryClient, 1);
}

/** Keeps chat's queries current from socket events, and catches up after each connection. */
export function useChatUpdates() {
  const queryClient = useQueryClient();
  const realtime = useRealtime();
  const refreshChats = useChatRefresh();

  useRealtimeEvent('connect', () => refreshChats());
  useRealtimeEvent('request:update', () => refreshChats(REQUEST_RESOURCES));
  useRealtimeEvent('conversation:update', () => refreshChats(['conversations']));
  useRealtimeEvent('conversation:end', () => refreshChats());
  useRealtimeEvent('message:delivered', (receipt) => cacheReceipt(queryClient, 'deliveredAt', receipt));
  useRealtimeEvent('message:read', (receipt) => cacheReceipt(queryClient, 'readAt', receipt));

  useRealtimeEvent('message:new', (message) => {
    cacheMessage(queryClient, message);
    if (!message.mine) sendReceipt(realtime, 'message:delivered', message);
  });

  useRealtimeEvent('conversation:read', (event) => {
    patchQuery(queryClient, CONVERSATION_LIST_KEY, (list) => subtractUnread(list, event));
    adjustUnreadCount(queryClient, -event.messageCount);
  });
}
