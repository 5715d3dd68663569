import { SECOND } from '@pinfolk/common/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';

const PAYEE_KEY = ['payee'];

// Connecting keys makes up to three PayPal calls.
const CONNECT_TIMEOUT_MS = 30 * SECOND;

/** Returns the query for who receives the member's ticket sales: `{ payee }`. */
export function usePayee() {
  const api = useApi();
  return useQuery({ queryKey: PAYEE_KEY, queryFn: () => api.get('/me/paypal') });
}

export function useConnectPayPal() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (keys) => {
    queryClient.setQueryData(PAYEE_KEY, await api.put('/me/paypal', keys, { timeout: CONNECT_TIMEOUT_MS }));
  };
}

export function useDisconnectPayPal() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async () => {
    queryClient.setQueryData(PAYEE_KEY, await api.delete('/me/paypal'));
  };
}
