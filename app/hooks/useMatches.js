import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRealtimeEvent } from '../components/contexts/RealtimeContext';
import { useApi } from '../components/contexts/SessionContext';

export const UNSEEN_MATCHES_KEY = ['unseenMatches'];

/** Returns the query for the matches that no phone of this member has displayed, as `{ items }`. */
export function useUnseenMatches() {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateMatches = () => queryClient.invalidateQueries({ queryKey: UNSEEN_MATCHES_KEY });
  useRealtimeEvent('match:new', invalidateMatches);
  useRealtimeEvent('connect', invalidateMatches);
  return useQuery({ queryKey: UNSEEN_MATCHES_KEY, queryFn: () => api.get('/me/unseen-matches') });
}

/** @returns {(conversationId: string) => void} A failure is not reported: the match is displayed again next launch. */
export function useMarkMatchSeen() {
  const api = useApi();
  return useMutation({ mutationFn: (conversationId) => api.post(`/dating/matches/${conversationId}/seen`) }).mutate;
}

/** @returns {(conversationId: string) => Promise<void>} */
export function useUnmatch() {
  const api = useApi();
  return (conversationId) => api.delete(`/dating/matches/${conversationId}`);
}
