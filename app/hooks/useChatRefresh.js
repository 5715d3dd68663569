import { useQueryClient } from '@tanstack/react-query';
import { invalidateAfterFetch } from '../services/queryUpdates';

export const REQUEST_RESOURCES = ['requests', 'relationships', 'inboxCounts'];

const CHAT_RESOURCES = [...REQUEST_RESOURCES, 'conversations', 'threads'];

/** Returns a function that refetches `resources`, by default all of chat's, and resolves when the active ones finish. */
export function useChatRefresh() {
  const queryClient = useQueryClient();
  return (resources = CHAT_RESOURCES) =>
    Promise.all(resources.map((resource) => invalidateAfterFetch(queryClient, [resource])));
}
