import { MINUTE } from '@pinfolk/common/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';

export const INBOX_COUNTS_KEY = ['inboxCounts'];

const ZERO_COUNTS = { unreadMessages: 0, incomingRequests: 0 };

/** @returns {typeof ZERO_COUNTS} */
export function useInboxCounts() {
  const api = useApi();
  const { data } = useQuery({
    queryKey: INBOX_COUNTS_KEY,
    queryFn: () => api.get('/me/inbox-counts'),
    // A block emits events for one face only, so the counts of the other face change by polling.
    refetchInterval: MINUTE,
  });
  return data ?? ZERO_COUNTS;
}

/** Returns the count on the Chats tab: unread messages plus incoming requests. */
export function useChatBadge() {
  const { unreadMessages, incomingRequests } = useInboxCounts();
  return unreadMessages + incomingRequests;
}
