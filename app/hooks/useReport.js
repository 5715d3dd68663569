import { useApi } from '../components/contexts/SessionContext';

export function useReport() {
  const api = useApi();
  return (report) => api.post('/reports', report);
}
