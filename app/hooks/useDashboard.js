import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRealtimeEvent } from '../components/contexts/RealtimeContext';
import { useServices } from '../components/contexts/ServicesContext';
import { useApi } from '../components/contexts/SessionContext';
import { usePagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

const EXPORT_TIMEOUT_MS = 120_000;

// A refund waits for PayPal.
const REFUND_OPTIONS = { timeout: 45_000 };

// Refetching requests every loaded page in turn, so a list that was scrolled further updates on pull to refresh.
const MAX_LIVE_ATTENDEES = 100;

// A response and a socket event can arrive out of order.
const keepNewerStats = (cached, received) => (cached?.generatedAt > received.generatedAt ? cached : received);

/** Queries an event's figures, which `event:stats` keeps current. */
export function useEventStats(eventId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['dashboard', eventId, 'stats'];
  const query = useQuery({
    queryKey,
    queryFn: () => api.get(`/events/${eventId}/stats`),
    staleTime: 0,
    structuralSharing: keepNewerStats,
  });

  useRealtimeEvent('event:stats', (stats) => {
    if (stats.eventId === eventId) queryClient.setQueryData(queryKey, stats);
  });
  useRealtimeEvent('connect', () => query.refetch());
  return query;
}

/** @param {{ q?: string, status?: string }} filters */
export function useAttendees(eventId, filters) {
  const query = usePagedQuery({
    queryKey: ['dashboard', eventId, 'attendees', filters],
    path: `/events/${eventId}/attendees`,
    params: filters,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  useRealtimeEvent('event:stats', (stats) => {
    if (stats.eventId === eventId && query.data?.length <= MAX_LIVE_ATTENDEES) query.refetch({ cancelRefetch: false });
  });
  return query;
}

/** Returns a function that opens the share sheet with the event's attendees as a CSV file. */
export function useExportAttendees(eventId) {
  const api = useApi();
  const { share } = useServices();
  return async () => {
    const options = { responseType: 'text', timeout: EXPORT_TIMEOUT_MS };
    const csv = await api.get(`/events/${eventId}/attendees.csv`, undefined, options);
    // Decoding the response can drop the byte-order mark, which Excel needs to read the file as UTF-8.
    const content = csv.replace(/^\uFEFF?/, '\uFEFF');
    await share.shareFile({ fileName: 'attendees.csv', mimeType: 'text/csv', content });
  };
}

/** Returns `refundOrder(orderId)`, which resolves to `{ refund }`, and `retryOwedRefunds(eventId)`. */
export function useRefunds() {
  const api = useApi();
  const refresh = useRefresh();

  async function postRefund(path) {
    const response = await api.post(path, undefined, REFUND_OPTIONS);
    await refresh('dashboard', 'events');
    return response;
  }

  return {
    refundOrder: (orderId) => postRefund(`/orders/${orderId}/refund`),
    retryOwedRefunds: (eventId) => postRefund(`/events/${eventId}/refunds/retry`),
  };
}

export const useAnnouncements = (eventId) =>
  usePagedQuery({ queryKey: ['announcements', eventId], path: `/events/${eventId}/announcements` });

export function useSendAnnouncement(eventId) {
  const api = useApi();
  const refresh = useRefresh();
  return async (values) => {
    const announcement = await api.post(`/events/${eventId}/announcements`, values);
    await refresh('announcements');
    return announcement;
  };
}
