import { useQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { REQUEST_RESOURCES, useChatRefresh } from './useChatRefresh';
import { usePagedQuery } from './usePagedQuery';

/** @param {{ direction: 'incoming' | 'outgoing', enabled: boolean }} options */
export const useRequests = ({ direction, enabled }) =>
  usePagedQuery({ queryKey: ['requests', direction], path: '/requests', params: { direction }, enabled });

/** Returns the query of `{ conversationId?, request? }` between the member and the face `faceId`. */
export function useRelationship(faceId, source) {
  const api = useApi();
  return useQuery({
    queryKey: ['relationships', faceId],
    queryFn: () => api.get(`/relationships/${faceId}`, { source }),
  });
}

function useRequestChange() {
  const api = useApi();
  const refreshChats = useChatRefresh();
  // Refreshes after a failure too: a 404 or a 409 means that the cached request is stale.
  return (path, body) => api.post(path, body).finally(() => refreshChats(REQUEST_RESOURCES));
}

/** @returns {(request: { toId: string, source: string, note?: string }) => Promise<object>} */
export function useSendRequest() {
  const postChange = useRequestChange();
  return (request) => postChange('/requests', request);
}

/** @returns {(requestId: string, action: 'accept' | 'decline' | 'cancel') => Promise<object>} */
export function useRespondToRequest() {
  const postChange = useRequestChange();
  return (requestId, action) => postChange(`/requests/${requestId}/${action}`);
}
