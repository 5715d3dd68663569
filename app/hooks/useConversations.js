import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { patchQuery } from '../services/queryUpdates';
import { findConversation } from '../utils/conversationList';
import { usePagedQuery } from './usePagedQuery';

export const CONVERSATION_LIST_KEY = ['conversations', 'open'];

const getConversationKey = (conversationId) => ['conversations', 'detail', conversationId];

/** Returns the paged query of open conversations. It refetches each time `enabled` becomes true. */
export const useConversations = ({ enabled }) =>
  usePagedQuery({
    queryKey: CONVERSATION_LIST_KEY,
    path: '/conversations',
    enabled,
    staleTime: 0,
    // Structural sharing compares by index, so moving one item to the top would copy, and re-render, every other.
    structuralSharing: false,
  });

export const useEndedConversations = () =>
  usePagedQuery({ queryKey: ['conversations', 'ended'], path: '/conversations/ended' });

/** Returns the query of one conversation. It starts from the list's copy, so the screen renders with no spinner. */
export function useConversation(conversationId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: () => api.get(`/conversations/${conversationId}`),
    initialData: () => findConversation(queryClient.getQueryData(CONVERSATION_LIST_KEY), conversationId),
    staleTime: 0,
  });
}

/** @returns {(reveal: Record<string, boolean>) => Promise<void>} A flag that is omitted is revoked. */
export function useSetReveal(conversationId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (flags) => {
    const { reveal } = await api.put(`/conversations/${conversationId}/reveal`, flags);
    patchQuery(queryClient, getConversationKey(conversationId), (conversation) => ({ ...conversation, reveal }));
  };
}
