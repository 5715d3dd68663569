import { useQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';

/** Returns the query for the member's own `{ code, expiresAt }`. Only mounting or `refetch` issues a new code. */
export function useOwnCode() {
  const api = useApi();
  return useQuery({
    queryKey: ['introductionCode'],
    queryFn: () => api.post('/introductions/code'),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Returns the query for the map face of the member who issued `code`. */
export function useIntroduction(code) {
  const api = useApi();
  return useQuery({
    queryKey: ['introduction', code],
    queryFn: () => api.post('/introductions', { code }),
    staleTime: 'static',
    gcTime: 0,
  });
}
