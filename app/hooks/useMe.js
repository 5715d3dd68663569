import { SECOND } from '@pinfolk/common/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRealtimeEvent } from '../components/contexts/RealtimeContext';
import { useApi } from '../components/contexts/SessionContext';
import { KEPT_OFFLINE } from '../services/queryCache';
import { serverNow } from '../services/serverTime';

const ME = ['me'];

function useMeQuery(options) {
  const api = useApi();
  return useQuery({ queryKey: ME, queryFn: () => api.get('/me'), ...KEPT_OFFLINE, ...options });
}

/** How long until the first of the profile's timed switches goes off. */
function untilNextTimer({ state: { data } }) {
  const ends = [data?.onMapUntil, data?.broadcastUntil].filter(Boolean).map(Date.parse);
  return ends.length > 0 && Math.max(SECOND, Math.min(...ends) - serverNow());
}

/** The query behind `useMe`. The navigator holds it, which keeps it fresh for every screen. */
export function useLiveMeQuery() {
  const query = useMeQuery({ refetchInterval: untilNextTimer });
  // Suspension and deletion both hang up on the socket, and this answer says which it was.
  useRealtimeEvent('disconnect', () => query.refetch());
  useRealtimeEvent('connect', () => query.isError && query.refetch());
  return query;
}

/** The member's own profile. It has loaded before any signed-in screen is drawn. */
export const useMe = () => useMeQuery({ refetchOnMount: false }).data;

export function useEditProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (change) => {
    const me = await api.patch('/me', change);
    await queryClient.cancelQueries({ queryKey: ME, exact: true });
    queryClient.setQueryData(ME, me);
  };
}
