import { HOUR } from '@pinfolk/common/time';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';

/** What this installation offers: `phoneSignIn`, `supportEmail`, `termsUrl`, `privacyUrl`. Empty until it has loaded. */
export function useServiceInfo() {
  const api = useApi();
  return useQuery({ queryKey: ['service'], queryFn: () => api.get('/service'), staleTime: HOUR }).data ?? {};
}
