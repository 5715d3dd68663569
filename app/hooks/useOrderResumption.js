import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRealtimeEvent } from '../components/contexts/RealtimeContext';
import { useApi } from '../components/contexts/SessionContext';
import { openTab } from '../utils/openTab';
import { showToast } from '../utils/toast';
import { fetchActiveHolds } from './useOrders';
import { useRefresh } from './useRefresh';

/**
 * At launch, captures any order that was approved before the app was killed, and offers to finish an unpaid one.
 * Afterwards it reloads orders and tickets whenever the server settles a payment or a refund.
 */
export function useOrderResumption() {
  const api = useApi();
  const navigation = useNavigation();
  const refresh = useRefresh();

  async function resumeOrder({ id, eventId }) {
    const order = await api.post(`/orders/${id}/capture`);
    if (order.status === 'paid') {
      refresh('tickets', 'events');
      showToast('Your payment went through', {
        detail: 'Tap to see your tickets',
        onPress: () => openTab(navigation, 'Events', { section: 'tickets' }),
      });
    } else if (order.status === 'held' && order.payment !== 'processing') {
      showToast('Your seats are still held', {
        icon: 'time',
        detail: 'Tap to finish paying',
        onPress: () => navigation.navigate('Checkout', { eventId }),
      });
    }
  }

  // A mutation waits for a connection, so an offline launch resumes once the server is reachable. A failure is not
  // shown, because the server's reconciliation settles the order too.
  const { mutate: resumeOrders } = useMutation({
    mutationFn: async () => Promise.all((await fetchActiveHolds(api)).map(resumeOrder)),
  });

  useEffect(() => resumeOrders(), [resumeOrders]);
  useRealtimeEvent('order:update', () => refresh('orders', 'tickets', 'events'));
}
