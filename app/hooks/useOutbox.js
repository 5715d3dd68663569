import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useRealtime } from '../components/contexts/RealtimeContext';
import { useAccount } from '../components/contexts/SessionContext';
import { serverNow } from '../services/serverTime';
import { showError } from '../utils/toast';
import { useChatRefresh } from './useChatRefresh';
import { cacheMessage } from './useChatUpdates';

/**
 * A message that the server has not acknowledged. Entries are persisted, so they survive a restart.
 * @typedef {object} OutboxEntry
 * @property {string} conversationId
 * @property {string} clientId
 * @property {string} body
 * @property {string} sentAt
 * @property {true} mine
 * @property {'sending' | 'failed'} outboxStatus
 */

const STORAGE_KEY = 'outbox';
const OUTBOX_KEY = ['outbox'];

async function loadOutbox(storage) {
  const entries = JSON.parse(await storage.getItem(STORAGE_KEY)) ?? [];
  return entries.map((entry) => ({ ...entry, outboxStatus: 'failed' }));
}

const getOutboxOptions = (storage) => ({
  queryKey: OUTBOX_KEY,
  queryFn: () => loadOutbox(storage),
  networkMode: 'always',
  staleTime: 'static',
  gcTime: Infinity,
});

/** @returns {OutboxEntry[]} The entries of every conversation, oldest first. */
export const useOutbox = () => useQuery(getOutboxOptions(useAccount().storage)).data ?? [];

export function useOutboxActions() {
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  const realtime = useRealtime();
  const refreshChats = useChatRefresh();

  /** Removes the entry `clientId`, and appends `replacements`. */
  async function replaceEntry(clientId, replacements) {
    await queryClient.ensureQueryData(getOutboxOptions(storage));
    const otherEntries = queryClient.getQueryData(OUTBOX_KEY).filter((entry) => entry.clientId !== clientId);
    const entries = queryClient.setQueryData(OUTBOX_KEY, [...otherEntries, ...replacements]);
    await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
  }

  const discardMessage = (clientId) => replaceEntry(clientId, []);

  /** Sends a new message, or retries an entry when given its `clientId`. A failure is shown, not thrown. */
  async function sendMessage({ conversationId, body, clientId = randomUUID() }) {
    const entry = { conversationId, clientId, body, mine: true, sentAt: serverNow().toISOString() };
    try {
      await replaceEntry(clientId, [{ ...entry, outboxStatus: 'sending' }]);
      const { message } = await realtime.send('message:send', { conversationId, clientId, body });
      cacheMessage(queryClient, message);
      await discardMessage(clientId);
    } catch (error) {
      // The offline banner already explains a connection failure.
      if (error.code !== 'unreachable') showError(error);
      if (error.code === 'not_found') refreshChats();
      await replaceEntry(clientId, [{ ...entry, outboxStatus: 'failed' }]);
    }
  }

  return { sendMessage, discardMessage };
}

/** Returns a conversation's entries. Discards those in `storedMessages`, whose acknowledgement was lost. */
export function useUnsentMessages(conversationId, storedMessages) {
  const { discardMessage } = useOutboxActions();
  const entries = useOutbox().filter((entry) => entry.conversationId === conversationId);
  const isStored = (entry) => storedMessages.some((message) => message.clientId === entry.clientId);
  const storedClientId = entries.find(isStored)?.clientId;
  const discardStored = useEffectEvent(discardMessage);

  useEffect(() => {
    if (storedClientId) discardStored(storedClientId);
  }, [storedClientId]);

  return entries.filter((entry) => !isStored(entry));
}
