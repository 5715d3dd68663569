import { SECOND } from '@pinfolk/common/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { useRefresh } from './useRefresh';

const POLL_INTERVAL_MS = 3 * SECOND;

// These requests wait for PayPal, so they need longer than the API client's default timeout.
const PAYPAL_REQUEST_OPTIONS = { timeout: 30 * SECOND };

const getOrderKey = (orderId) => ['orders', 'detail', orderId];

const isInProgress = (order) => order.status === 'held' || order.payment === 'processing' || order.refund === 'pending';

export const fetchActiveHolds = async (api) => (await api.get('/me/holds')).items;

/** Queries the member's order that holds seats at `eventId`. Its data is null when there is none. */
export function useActiveHold(eventId) {
  const api = useApi();
  return useQuery({
    queryKey: ['orders', 'hold', eventId],
    queryFn: async () => (await fetchActiveHolds(api)).find((order) => order.eventId === eventId) ?? null,
    // A cached hold would reopen Checkout on an order that has since ended.
    gcTime: 0,
  });
}

/** Returns the latest state of `initialOrder`, which it polls while the order is in progress. */
export function useLiveOrder(initialOrder) {
  const api = useApi();
  return useQuery({
    queryKey: getOrderKey(initialOrder.id),
    queryFn: () => api.get(`/orders/${initialOrder.id}`),
    initialData: initialOrder,
    refetchInterval: ({ state }) => isInProgress(state.data) && POLL_INTERVAL_MS,
  }).data;
}

/** Returns a function that holds seats and returns the order. */
export function useCreateOrder() {
  const api = useApi();
  const refresh = useRefresh();
  return async (body) => {
    try {
      return await api.post('/orders', body, PAYPAL_REQUEST_OPTIONS);
    } finally {
      // A refusal such as "Sold out" also means that the cached seat counts are stale.
      refresh('events', 'orders');
    }
  };
}

/** Returns the mutation that captures an order by id, unless its hold has ended. It waits while the app is offline. */
export function useCaptureOrder() {
  const api = useApi();
  const refresh = useRefresh();
  return useMutation({
    async mutationFn(orderId) {
      const order = await api.get(`/orders/${orderId}`);
      // Capturing after the hold has ended would charge the buyer only to refund them.
      if (order.status === 'held') await api.post(`/orders/${orderId}/capture`, undefined, PAYPAL_REQUEST_OPTIONS);
    },
    retry: (failureCount, error) => error.status === 0 && failureCount < 3,
    onSettled: () => refresh('orders'),
  });
}
