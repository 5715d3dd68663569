import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { fetchAllPages } from '../services/apiReads';
import { patchQuery } from '../services/queryUpdates';
import { addMessages, getCatchUpSeq } from '../utils/thread';

export const getThreadKey = (conversationId) => ['threads', conversationId];

const getMessagesPath = (conversationId) => `/conversations/${conversationId}/messages`;

/** Returns the query of a `Thread`. The first fetch loads the latest page, and each refetch catches up by `since`. */
export function useThread(conversationId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getThreadKey(conversationId);

  async function fetchThread() {
    const cachedThread = queryClient.getQueryData(queryKey);
    if (!cachedThread) {
      const { items, next } = await api.get(getMessagesPath(conversationId));
      return { messages: items, olderCursor: next };
    }
    const messages = await fetchAllPages(api, getMessagesPath(conversationId), { since: getCatchUpSeq(cachedThread) });
    // Reads the cache again, because socket events may have updated it during the fetch.
    return addMessages(queryClient.getQueryData(queryKey), messages);
  }

  // The functions of utils/thread already preserve the identity of unchanged messages.
  return useQuery({ queryKey, queryFn: fetchThread, staleTime: 0, structuralSharing: false });
}

/** Returns a mutation that prepends the page at a `Thread`'s `olderCursor`. */
export function useLoadOlderMessages(conversationId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cursor) => api.get(getMessagesPath(conversationId), { cursor }),
    onSuccess({ items, next }) {
      const prependPage = (thread) => ({ ...addMessages(thread, items), olderCursor: next });
      patchQuery(queryClient, getThreadKey(conversationId), prependPage);
    },
  });
}
