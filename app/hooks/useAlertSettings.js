import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../components/contexts/SessionContext';
import { KEPT_OFFLINE } from '../services/queryCache';
import { showError } from '../utils/toast';

const QUERY_KEY = ['alertSettings'];

/** The member's `messages`, `requests`, `matches`, `reminders` and `unreadEmail` switches. */
export function useAlertSettings() {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => api.get('/me/alerts'), ...KEPT_OFFLINE });
}

/** Returns a function that applies changes optimistically. After a failure it shows the error and refetches. */
export function useUpdateAlertSettings() {
  const api = useApi();
  const queryClient = useQueryClient();

  const { mutate } = useMutation({
    // Mutations in one scope run in order, so the last tap on a switch wins.
    scope: { id: 'alertSettings' },
    mutationFn: (changes) => api.patch('/me/alerts', changes),
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, (settings) => ({ ...settings, ...changes }));
    },
    onError(error) {
      showError(error);
      queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
  });
  return mutate;
}
