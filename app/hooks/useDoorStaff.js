import { useQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { KEPT_OFFLINE } from '../services/queryCache';
import { useRefresh } from './useRefresh';

const STAFF_POLL_INTERVAL_MS = 5000;

const selectItems = (response) => response.items;

/** Queries an event's door staff and open invitations. */
export function useDoorStaff(eventId) {
  const api = useApi();
  return useQuery({
    queryKey: ['doorStaff', 'ofEvent', eventId],
    queryFn: () => api.get(`/events/${eventId}/staff`),
    select: selectItems,
    refetchInterval: STAFF_POLL_INTERVAL_MS,
  });
}

/** Returns `createInvitation`, which resolves to `{ url }`, and `removeStaff(staffId)`. */
export function useStaffChanges(eventId) {
  const api = useApi();
  const refresh = useRefresh();
  return {
    async createInvitation() {
      const invitation = await api.post(`/events/${eventId}/staff/invitations`);
      refresh('doorStaff');
      return invitation;
    },
    async removeStaff(staffId) {
      await api.delete(`/events/${eventId}/staff/${staffId}`);
      await refresh('doorStaff');
    },
  };
}

/** Queries the events that the member is door staff of. They are kept offline, since they lead to the scanner. */
export function useStaffedEvents() {
  const api = useApi();
  return useQuery({
    queryKey: ['doorStaff', 'mine'],
    queryFn: () => api.get('/me/staffed-events'),
    select: selectItems,
    ...KEPT_OFFLINE,
  });
}

export function useInvitation(token) {
  const api = useApi();
  return useQuery({ queryKey: ['doorInvitation', token], queryFn: () => api.get(`/door-invitations/${token}`) });
}

export function useAcceptInvitation() {
  const api = useApi();
  // Loaded now, so that the way to the scanner is on the phone before the signal goes.
  const staffedEvents = useStaffedEvents();
  return async (token) => {
    await api.post(`/door-invitations/${token}/accept`);
    await staffedEvents.refetch();
  };
}
