import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../components/contexts/ServicesContext';

const QUERY_KEY = ['alertPermission'];

/** Returns the notification `permission`, undefined until it has been read, and `requestPermission`. */
export function useAlertPermission() {
  const { alerts } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => alerts.getPermission(),
    networkMode: 'always',
    // The member may have changed it in the system settings while the app was in the background.
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission() {
    queryClient.setQueryData(QUERY_KEY, await alerts.requestPermission());
  }

  return { permission, requestPermission };
}
