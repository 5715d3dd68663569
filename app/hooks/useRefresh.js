import { useQueryClient } from '@tanstack/react-query';

/** Gives a function that reloads whole resources, such as `refresh('tickets', 'events')`, and waits for those on show. */
export function useRefresh() {
  const queryClient = useQueryClient();
  return (...resources) => Promise.all(resources.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
}
