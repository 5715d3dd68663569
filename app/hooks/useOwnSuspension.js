import { useQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';

/** The `reference`, `reason` and `createdAt` of the signed-in member's suspension. */
export function useOwnSuspension() {
  const api = useApi();
  return useQuery({ queryKey: ['suspension'], queryFn: () => api.get('/me/suspension'), gcTime: 0 });
}
