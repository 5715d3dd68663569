import { useRefresh } from './useRefresh';

export const REQUEST_RESOURCES = ['requests', 'relationships', 'inboxCounts'];

const CHAT_RESOURCES = [...REQUEST_RESOURCES, 'conversations', 'threads'];

/** Like `useRefresh`, with all of chat's resources as the default. */
export function useChatRefresh() {
  const refresh = useRefresh();
  return (resources = CHAT_RESOURCES) => refresh(...resources);
}
